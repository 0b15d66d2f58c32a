<?xml version="1.0" encoding="utf-8"?>
<credential-provider xmlns:android="http://schemas.android.com/apk/res/android"
  android:settingsActivity="app.fernkey.MainActivity"
  android:settingsSubtitle="@string/provider_description">
  <capabilities>
    <capability name="android.credentials.TYPE_PASSWORD_CREDENTIAL" />
    <capability name="androidx.credentials.TYPE_PUBLIC_KEY_CREDENTIAL" />
  </capabilities>
</credential-provider>

<?xml version="1.0" encoding="utf-8"?>
<!-- No browser runs in compatibility mode, which does not report the origin of an iframe. -->
<autofill-service xmlns:android="http://schemas.android.com/apk/res/android"
  android:settingsActivity="app.fernkey.MainActivity"
  android:supportsInlineSuggestions="true" />

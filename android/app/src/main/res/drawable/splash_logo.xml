<?xml version="1.0" encoding="utf-8"?>
<!-- The splash screen's icon area is 288 dp wide, which leaves 96 dp for the logo. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
  android:drawable="@drawable/logo"
  android:inset="33.33%" />

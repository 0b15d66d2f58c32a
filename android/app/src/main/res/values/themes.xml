<?xml version="1.0" encoding="utf-8"?>
<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/primary</item>
    <item name="android:windowBackground">@color/background</item>
    <!-- The app draws the border and the padding of its text fields. -->
    <item name="android:editTextBackground">@android:color/transparent</item>
  </style>

  <style name="SplashTheme" parent="Theme.BootSplash">
    <item name="bootSplashBackground">@color/background</item>
    <item name="bootSplashLogo">@drawable/splash_logo</item>
    <item name="postBootSplashTheme">@style/AppTheme</item>
  </style>

  <!-- The React root draws and animates the scrim and the sheet. -->
  <style name="SheetTheme" parent="@style/AppTheme">
    <item name="android:windowIsTranslucent">true</item>
    <item name="android:windowBackground">@android:color/transparent</item>
    <item name="android:windowAnimationStyle">@null</item>
  </style>
</resources>

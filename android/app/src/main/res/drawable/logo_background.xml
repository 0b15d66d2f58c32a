<?xml version="1.0" encoding="utf-8"?>
<!-- The rounded square of assets/logo.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="96dp"
  android:height="96dp"
  android:viewportWidth="96"
  android:viewportHeight="96">
  <path
    android:fillColor="@color/logo_green"
    android:pathData="M27,0 H69 A27,27 0 0 1 96,27 V69 A27,27 0 0 1 69,96 H27 A27,27 0 0 1 0,69 V27 A27,27 0 0 1 27,0 Z" />
</vector>

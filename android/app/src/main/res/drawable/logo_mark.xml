<?xml version="1.0" encoding="utf-8"?>
<!-- The fern key of assets/logo.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="96dp"
  android:height="96dp"
  android:viewportWidth="96"
  android:viewportHeight="96">
  <path
    android:pathData="M38,70 A10,10 0 0 1 58,70 A10,10 0 0 1 38,70 Z"
    android:strokeColor="@color/logo_white"
    android:strokeWidth="6" />
  <path
    android:pathData="M48,60 V28"
    android:strokeColor="@color/logo_white"
    android:strokeLineCap="round"
    android:strokeWidth="5" />
  <path
    android:fillColor="@color/logo_white"
    android:pathData="M48,30 c-6,-6 -5,-13 0,-18 c5,5 6,12 0,18 Z" />
  <group android:scaleX="1" android:scaleY="1" android:translateX="48" android:translateY="55">
    <path
      android:fillColor="@color/logo_white"
      android:pathData="M3,0 C5,-11 14,-16 26,-15 C24,-4 15,1 3,0 Z" />
  </group>
  <group android:scaleX="-1" android:scaleY="1" android:translateX="48" android:translateY="55">
    <path
      android:fillColor="@color/logo_pale_green"
      android:pathData="M3,0 C5,-11 14,-16 26,-15 C24,-4 15,1 3,0 Z" />
  </group>
  <group android:scaleX="0.76" android:scaleY="0.76" android:translateX="48" android:translateY="42">
    <path
      android:fillColor="@color/logo_white"
      android:pathData="M3,0 C5,-11 14,-16 26,-15 C24,-4 15,1 3,0 Z" />
  </group>
  <group android:scaleX="-0.76" android:scaleY="0.76" android:translateX="48" android:translateY="42">
    <path
      android:fillColor="@color/logo_pale_green"
      android:pathData="M3,0 C5,-11 14,-16 26,-15 C24,-4 15,1 3,0 Z" />
  </group>
</vector>

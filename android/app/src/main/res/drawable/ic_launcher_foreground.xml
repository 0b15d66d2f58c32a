<?xml version="1.0" encoding="utf-8"?>
<!-- A launcher shows the central 72 dp of this 108 dp layer, under a mask of any shape. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
  android:drawable="@drawable/logo_mark"
  android:inset="20%" />

<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="wrap_content"
  android:background="@color/surface"
  android:foreground="?android:attr/selectableItemBackground"
  android:gravity="center_vertical"
  android:minHeight="56dp"
  android:orientation="horizontal"
  android:paddingHorizontal="16dp"
  android:paddingVertical="8dp">

  <ImageView
    android:layout_width="28dp"
    android:layout_height="28dp"
    android:contentDescription="@string/app_name"
    android:src="@drawable/logo" />

  <LinearLayout
    android:layout_width="wrap_content"
    android:layout_height="wrap_content"
    android:layout_marginStart="12dp"
    android:orientation="vertical">

    <TextView
      android:id="@+id/suggestion_title"
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:ellipsize="end"
      android:maxLines="1"
      android:textColor="@color/text"
      android:textSize="16sp" />

    <TextView
      android:id="@+id/suggestion_subtitle"
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:ellipsize="end"
      android:maxLines="1"
      android:textColor="@color/text_secondary"
      android:textSize="14sp" />
  </LinearLayout>
</LinearLayout>

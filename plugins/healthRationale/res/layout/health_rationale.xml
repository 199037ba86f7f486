<?xml version="1.0" encoding="utf-8"?>
<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="wrap_content"
  android:fadeScrollbars="false">

  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="vertical"
    android:padding="24dp">

    <TextView
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:accessibilityHeading="true"
      android:text="@string/health_rationale_title"
      android:textAppearance="@style/TextAppearance.AppCompat.Headline" />

    <TextView
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:layout_marginVertical="16dp"
      android:lineSpacingMultiplier="1.2"
      android:text="@string/health_rationale_body"
      android:textColor="?android:attr/textColorPrimary"
      android:textSize="17sp" />

    <Button
      android:id="@+id/health_rationale_close"
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:minHeight="56dp"
      android:text="@string/health_rationale_close"
      android:textAllCaps="false"
      android:textSize="17sp" />
  </LinearLayout>
</ScrollView>

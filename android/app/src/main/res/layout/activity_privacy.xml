<?xml version="1.0" encoding="utf-8"?>
<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fitsSystemWindows="true">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical"
        android:paddingHorizontal="16dp"
        android:paddingVertical="24dp">

        <TextView
            style="@style/PrivacyHeading"
            android:text="@string/privacy_title"
            android:textSize="28sp" />

        <TextView
            style="@style/PrivacyBody"
            android:layout_marginBottom="8dp"
            android:text="@string/privacy_summary" />

        <LinearLayout style="@style/PrivacyCard">
            <TextView style="@style/PrivacyHeading" android:text="@string/privacy_health_heading" />
            <TextView style="@style/PrivacyBody" android:text="@string/privacy_health_body" />
        </LinearLayout>

        <LinearLayout style="@style/PrivacyCard">
            <TextView style="@style/PrivacyHeading" android:text="@string/privacy_media_heading" />
            <TextView style="@style/PrivacyBody" android:text="@string/privacy_media_body" />
        </LinearLayout>

        <LinearLayout style="@style/PrivacyCard">
            <TextView style="@style/PrivacyHeading" android:text="@string/privacy_sharing_heading" />
            <TextView style="@style/PrivacyBody" android:text="@string/privacy_sharing_body" />
        </LinearLayout>

        <LinearLayout style="@style/PrivacyCard">
            <TextView style="@style/PrivacyHeading" android:text="@string/privacy_control_heading" />
            <TextView style="@style/PrivacyBody" android:text="@string/privacy_control_body" />
        </LinearLayout>

        <Button
            android:id="@+id/done_button"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginTop="24dp"
            android:background="@drawable/button_background"
            android:minHeight="52dp"
            android:stateListAnimator="@null"
            android:text="@string/privacy_done"
            android:textAllCaps="false"
            android:textColor="@color/action_label"
            android:textSize="17sp"
            android:textStyle="bold" />
    </LinearLayout>
</ScrollView>

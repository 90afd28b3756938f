<resources>
    <!-- The launch screen is the window's background, with the app icon from Android 12 on. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="colorAccent">@color/brand</item>
    </style>
</resources>

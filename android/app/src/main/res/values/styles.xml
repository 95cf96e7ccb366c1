<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Colors the text cursor, the selection handles and the date and time dialogs. -->
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/palette_primary</item>
        <item name="colorPrimary">@color/palette_background</item>
        <item name="colorBackgroundFloating">@color/palette_surface</item>
        <item name="android:colorBackgroundFloating">@color/palette_surface</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/palette_background</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/palette_background</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>
</resources>

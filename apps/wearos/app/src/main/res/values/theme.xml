<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="launcher_background">#0B2239</color>

    <style name="Theme.Tackwake" parent="@android:style/Theme.DeviceDefault">
        <item name="android:windowBackground">@android:color/black</item>
        <!-- Compose handles the gesture instead, so that the touch lock can disable it. -->
        <item name="android:windowSwipeToDismiss">false</item>
    </style>

    <style name="Theme.Tackwake.Starting" parent="Theme.SplashScreen">
        <item name="android:windowSwipeToDismiss">false</item>
        <item name="postSplashScreenTheme">@style/Theme.Tackwake</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
        <item name="windowSplashScreenBackground">@android:color/black</item>
    </style>
</resources>

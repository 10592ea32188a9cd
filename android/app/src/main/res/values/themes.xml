<resources>
    <style name="Theme.Lapwing" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/brand</item>
        <item name="colorAccent">@color/brand</item>
        <item name="colorPrimary">@color/brand</item>
    </style>

    <style name="Theme.Lapwing.Launch" parent="Theme.SplashScreen">
        <item name="postSplashScreenTheme">@style/Theme.Lapwing</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
        <item name="windowSplashScreenBackground">@color/brand</item>
    </style>
</resources>

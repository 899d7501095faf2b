<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:windowBackground">@color/window_background</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="colorPrimary">@color/accent</item>
    <item name="colorAccent">@color/accent</item>
  </style>
  <style name="BootTheme" parent="Theme.BootSplash">
    <item name="postBootSplashTheme">@style/AppTheme</item>
    <item name="bootSplashBackground">@color/bootsplash_background</item>
    <item name="bootSplashLogo">@drawable/bootsplash_logo</item>
  </style>
</resources>

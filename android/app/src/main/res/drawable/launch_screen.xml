<?xml version="1.0" encoding="utf-8"?>
<!-- Matches the system splash screen of Android 12, and stays visible until React's first render. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/launch_background" />
    <item>
        <bitmap android:gravity="center" android:src="@drawable/launch_mark" />
    </item>
</layer-list>

<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <shortcut-fulfillment>
      <parameter android:name="feature" />
    </shortcut-fulfillment>
  </capability>
  <shortcut
    android:shortcutId="play_today"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/play_today">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="earleaf://play"
      android:targetPackage="{package}"
      android:targetClass="{package}.MainActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/play_today" />
    </capability-binding>
  </shortcut>
</shortcuts>

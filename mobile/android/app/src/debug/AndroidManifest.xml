<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- For the dev entry's local reminders. Android 14 denies SCHEDULE_EXACT_ALARM by default, which would
         make the end of a rest late; USE_EXACT_ALARM needs no asking, but Google Play restricts it. -->
    <uses-permission android:name="android.permission.USE_EXACT_ALARM" />
</manifest>

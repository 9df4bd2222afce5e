<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <uses-feature android:name="android.hardware.type.watch" />

    <uses-permission android:name="android.permission.ACTIVITY_RECOGNITION" />
    <uses-permission android:name="android.permission.VIBRATE" />

    <application
      android:label="Damson"
      android:icon="@mipmap/ic_launcher"
      android:allowBackup="false"
      android:theme="@android:style/Theme.DeviceDefault">
      <meta-data android:name="com.google.android.wearable.standalone" android:value="false" />

      <activity android:name=".MainActivity" android:taskAffinity="" android:exported="true">
        <intent-filter>
            <action android:name="android.intent.action.MAIN" />
            <category android:name="android.intent.category.LAUNCHER" />
        </intent-filter>
      </activity>

      <service android:name=".FaceService" android:exported="true">
        <intent-filter>
            <action android:name="com.google.android.gms.wearable.DATA_CHANGED" />
            <data android:scheme="wear" android:host="*" android:path="/damson/face" />
        </intent-filter>
      </service>

      <service
        android:name=".StepsService"
        android:permission="com.google.android.wearable.healthservices.permission.PASSIVE_DATA_BINDING"
        android:exported="true" />
    </application>
</manifest>

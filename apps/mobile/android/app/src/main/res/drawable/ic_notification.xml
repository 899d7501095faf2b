<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:translateX="54" android:translateY="54">
    <path android:pathData="M-43.4,-15.4 v30.8" android:strokeColor="#FFFFFF" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M-31.0,-30.4 v60.8" android:strokeColor="#FFFFFF" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M-18.6,-38.4 v17.8" android:strokeColor="#FFFFFF" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M-18.6,20.6 v17.8" android:strokeColor="#FFFFFF" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M-6.2,-42.4 v15.8" android:strokeColor="#FFFFFF" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M-6.2,26.6 v15.8" android:strokeColor="#FFFFFF" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M6.2,-42.4 v15.8" android:strokeColor="#FFFFFF" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M6.2,26.6 v15.8" android:strokeColor="#FFFFFF" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M18.6,-38.4 v17.8" android:strokeColor="#FFFFFF" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M18.6,20.6 v17.8" android:strokeColor="#FFFFFF" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M31.0,-30.4 v60.8" android:strokeColor="#FFFFFF" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M43.4,-15.4 v30.8" android:strokeColor="#FFFFFF" android:strokeWidth="9.2" android:strokeLineCap="round" />
  </group>
</vector>

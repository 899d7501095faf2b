<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="220"
  android:viewportHeight="220">
  <group android:translateX="110" android:translateY="110">
    <path android:pathData="M-43.4,-15.4 v30.8" android:strokeColor="#5EEAD4" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M-31.0,-30.4 v60.8" android:strokeColor="#7DD3FC" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M-18.6,-38.4 v17.8" android:strokeColor="#C4A7FF" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M-18.6,20.6 v17.8" android:strokeColor="#C4A7FF" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M-6.2,-42.4 v15.8" android:strokeColor="#F9A8D4" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M-6.2,26.6 v15.8" android:strokeColor="#F9A8D4" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M6.2,-42.4 v15.8" android:strokeColor="#FB7185" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M6.2,26.6 v15.8" android:strokeColor="#FB7185" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M18.6,-38.4 v17.8" android:strokeColor="#FDBA74" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M18.6,20.6 v17.8" android:strokeColor="#FDBA74" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M31.0,-30.4 v60.8" android:strokeColor="#FCD34D" android:strokeWidth="9.2" android:strokeLineCap="round" />
    <path android:pathData="M43.4,-15.4 v30.8" android:strokeColor="#A3E635" android:strokeWidth="9.2" android:strokeLineCap="round" />
  </group>
</vector>

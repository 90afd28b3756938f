<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="96" android:viewportHeight="96">
    <path
        android:pathData="M29,48 a19,19 0 1,0 38,0 a19,19 0 1,0 -38,0 M35,48 h6 l4,-9 l6,18 l4,-9 h6"
        android:strokeColor="#FFFFFF" android:strokeWidth="2.8"
        android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>

<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:pathData="M39,36h4a3,3 0 0 1 3,3v4a3,3 0 0 1 -3,3h-4a3,3 0 0 1 -3,-3v-4a3,3 0 0 1 3,-3z" />
    <path android:fillColor="#FFFFFF" android:pathData="M52,36h17a3,3 0 0 1 3,3v4a3,3 0 0 1 -3,3h-17a3,3 0 0 1 -3,-3v-4a3,3 0 0 1 3,-3z" />
    <path android:fillColor="#FFFFFF" android:pathData="M39,49h4a3,3 0 0 1 3,3v4a3,3 0 0 1 -3,3h-4a3,3 0 0 1 -3,-3v-4a3,3 0 0 1 3,-3z" />
    <path android:fillColor="#FFFFFF" android:pathData="M39,62h17a3,3 0 0 1 3,3v4a3,3 0 0 1 -3,3h-17a3,3 0 0 1 -3,-3v-4a3,3 0 0 1 3,-3z" />
    <path android:fillColor="#FBBF24" android:pathData="M65,62h4a3,3 0 0 1 3,3v4a3,3 0 0 1 -3,3h-4a3,3 0 0 1 -3,-3v-4a3,3 0 0 1 3,-3z" />
</vector>

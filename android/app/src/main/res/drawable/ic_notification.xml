<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path android:strokeColor="#FFFFFF" android:strokeWidth="2"
        android:pathData="M6,2h12a2,2 0 0 1 2,2v16a2,2 0 0 1 -2,2h-12a2,2 0 0 1 -2,-2v-16a2,2 0 0 1 2,-2z" />
    <path android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="1"
        android:pathData="M7.5,7a1.5,1.5 0 1 0 3.0,0a1.5,1.5 0 1 0 -3.0,0zM13.5,12a1.5,1.5 0 1 0 3.0,0a1.5,1.5 0 1 0 -3.0,0zM7.5,17a1.5,1.5 0 1 0 3.0,0a1.5,1.5 0 1 0 -3.0,0z" />
</vector>

<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="58" android:pivotY="54" android:scaleX="0.68" android:scaleY="0.68">
        <group android:pivotX="48" android:pivotY="55" android:rotation="-12">
            <path android:fillColor="#FFF9C4" android:strokeColor="#000000" android:strokeWidth="3"
                android:pathData="M30,24h36a6,6 0 0 1 6,6v50a6,6 0 0 1 -6,6h-36a6,6 0 0 1 -6,-6v-50a6,6 0 0 1 6,-6z" />
        </group>
        <path android:fillColor="#FFFFFF" android:strokeColor="#000000" android:strokeWidth="3"
            android:pathData="M41,21h38a6,6 0 0 1 6,6v54a6,6 0 0 1 -6,6h-38a6,6 0 0 1 -6,-6v-54a6,6 0 0 1 6,-6z" />
        <path android:fillColor="#000000" android:strokeColor="#000000" android:strokeWidth="3"
            android:pathData="M45.5,37a5.5,5.5 0 1 0 11.0,0a5.5,5.5 0 1 0 -11.0,0zM63.5,54a5.5,5.5 0 1 0 11.0,0a5.5,5.5 0 1 0 -11.0,0zM45.5,71a5.5,5.5 0 1 0 11.0,0a5.5,5.5 0 1 0 -11.0,0z" />
        <path android:strokeColor="#000000" android:strokeWidth="3"
            android:pathData="M63.5,37a5.5,5.5 0 1 0 11.0,0a5.5,5.5 0 1 0 -11.0,0zM45.5,54a5.5,5.5 0 1 0 11.0,0a5.5,5.5 0 1 0 -11.0,0zM63.5,71a5.5,5.5 0 1 0 11.0,0a5.5,5.5 0 1 0 -11.0,0z" />
    </group>
</vector>

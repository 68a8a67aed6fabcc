<!-- Drawn by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="36" android:viewportHeight="36">
    <group android:translateX="-6" android:translateY="-6">
        <path android:pathData="M24 8.5c5.6 6.6 11.5 12.9 11.5 19.5a11.5 11.5 0 0 1-23 0c0-6.6 5.9-12.9 11.5-19.5z" android:strokeColor="#FFFFFF" android:strokeWidth="2.6" android:strokeLineJoin="round" />
        <path android:pathData="M12.5 28c3.8-3 7.7-3 11.5 0s7.7 3 11.5 0a11.5 11.5 0 0 1-23 0z" android:fillColor="#FFFFFF" />
    </group>
</vector>

<!-- Drawn by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="12" android:translateY="12">
        <path android:pathData="M24 8.5c5.6 6.6 11.5 12.9 11.5 19.5a11.5 11.5 0 0 1-23 0c0-6.6 5.9-12.9 11.5-19.5z" android:strokeColor="#FFFFFF" android:strokeWidth="2.6" android:strokeLineJoin="round" />
        <path android:pathData="M12.5 28c3.8-3 7.7-3 11.5 0s7.7 3 11.5 0a11.5 11.5 0 0 1-23 0z" android:fillColor="#FFFFFF" />
    </group>
</vector>

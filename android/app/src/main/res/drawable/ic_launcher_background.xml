<!-- Drawn by npm run icons. -->
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#0092FF" android:endColor="#0066B2" />
</shape>

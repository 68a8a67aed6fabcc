<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:font="@font/lato_bold" app:fontStyle="normal" app:fontWeight="700" />
    <font app:font="@font/lato_black" app:fontStyle="normal" app:fontWeight="900" />
</font-family>

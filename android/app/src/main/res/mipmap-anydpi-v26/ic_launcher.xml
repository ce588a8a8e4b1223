<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand" />
    <foreground android:drawable="@drawable/lighthouse" />
    <monochrome android:drawable="@drawable/lighthouse" />
</adaptive-icon>

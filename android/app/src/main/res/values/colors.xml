<resources>
    <color name="brand">#0B4F6C</color>
    <color name="screen_background">#F2F6F8</color>
</resources>

<resources>
    <color name="screen_background">#0C151A</color>
</resources>

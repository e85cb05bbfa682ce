<resources>
    <color name="icon_background">#FFD700</color>
    <color name="launch_background">#FFF176</color>
</resources>

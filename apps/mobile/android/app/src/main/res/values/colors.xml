<resources>
    <color name="app_background">#f6f0e2</color>
    <color name="ic_launcher_background">#f6f0e2</color>
</resources>

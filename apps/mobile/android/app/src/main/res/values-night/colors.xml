<resources>
    <color name="app_background">#14110d</color>
</resources>

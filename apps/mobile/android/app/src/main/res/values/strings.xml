<resources>
    <string name="app_name">Tellpad</string>
</resources>

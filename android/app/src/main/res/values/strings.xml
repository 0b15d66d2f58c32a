<resources>
    <string name="app_name">Fernkey</string>
</resources>

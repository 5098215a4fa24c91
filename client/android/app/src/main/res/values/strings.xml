<resources>
    <string name="app_name">Unaga</string>
</resources>

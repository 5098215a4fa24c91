<resources>
    <string name="app_name">Унага</string>
</resources>

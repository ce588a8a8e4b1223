<resources>
    <string name="app_name">Vigie</string>
</resources>

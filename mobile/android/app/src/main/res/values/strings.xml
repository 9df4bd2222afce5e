<resources>
    <string name="app_name">Damson</string>
</resources>

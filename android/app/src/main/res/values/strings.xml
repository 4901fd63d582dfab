<resources>
    <string name="app_name">Chalkweek</string>
</resources>

<resources>
    <string name="app_name">Tinemark</string>
</resources>

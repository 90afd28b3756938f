<resources>
    <string name="app_name">Trunnion</string>
</resources>

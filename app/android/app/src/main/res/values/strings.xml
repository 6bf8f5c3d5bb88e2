<resources>
    <string name="app_name">Supply</string>
</resources>

<resources>
    <string name="app_name">Nilayam</string>
</resources>

<resources>
    <string name="app_name">Lapwing</string>
</resources>

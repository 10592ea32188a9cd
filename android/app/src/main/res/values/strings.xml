<resources>
    <string name="app_name">Lapwing</string>
    <string name="admin_description">Lets Lapwing know when someone enters a wrong unlock code. It cannot see your code, lock your phone or erase anything.</string>
</resources>

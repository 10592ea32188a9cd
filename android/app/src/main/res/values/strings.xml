<resources>
    <string name="app_name">Lapwing</string>
    <string name="admin_description">Makes Lapwing harder for a thief to stop, and lets it know when someone enters a wrong unlock code. It cannot see your code, lock your phone or erase anything.</string>
    <string name="service_channel_name">Armed detectors</string>
    <string name="service_starting">Lapwing is starting</string>
    <string name="restart_channel_name">Lapwing has stopped</string>
</resources>

<device-admin>
    <uses-policies>
        <watch-login />
    </uses-policies>
</device-admin>

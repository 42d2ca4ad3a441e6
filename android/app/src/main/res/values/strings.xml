<resources>
    <string name="app_name">Pacepin</string>
</resources>

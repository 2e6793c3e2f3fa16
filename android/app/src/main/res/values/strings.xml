<resources>
    <string name="app_name">Sceneway</string>
</resources>

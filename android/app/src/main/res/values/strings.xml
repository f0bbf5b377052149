<resources>
    <string name="app_name">Trailhail</string>
</resources>

<resources>
    <string name="app_name">Marksheaf</string>
</resources>

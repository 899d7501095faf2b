<resources>
  <string name="app_name">Octavo</string>
</resources>
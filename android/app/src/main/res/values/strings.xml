<resources>
  <string name="app_name">Masthead</string>
</resources>
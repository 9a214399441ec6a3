<resources>
  <string name="app_name">Shelfwyrm</string>
</resources>
<resources>
  <string name="app_name" translatable="false">Career Vault</string>
</resources>

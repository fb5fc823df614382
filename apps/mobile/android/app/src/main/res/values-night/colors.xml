<resources>
  <color name="accent">#6CCBDB</color>
  <color name="background">#0D161A</color>
</resources>

<resources>
  <color name="accent">#075E6E</color>
  <color name="background">#E9EFF2</color>
  <color name="icon_background">#075E6E</color>
</resources>

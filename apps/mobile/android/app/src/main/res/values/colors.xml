<resources>
  <color name="colorPrimary">#E8B44A</color>
  <color name="bootsplash_background">#0b0c10</color>
</resources>

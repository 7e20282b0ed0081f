<resources>
  <color name="accent">#3D6B00</color>
  <color name="bootsplash_background">#0d112b</color>
  <color name="window_background">#F6F7FB</color>
</resources>

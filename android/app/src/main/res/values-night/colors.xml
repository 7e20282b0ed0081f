<resources>
  <color name="accent">#94C23C</color>
  <color name="window_background">#090C1F</color>
</resources>

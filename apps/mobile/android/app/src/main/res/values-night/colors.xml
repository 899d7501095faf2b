<resources>
  <color name="accent">#7DD3FC</color>
  <color name="window_background">#101418</color>
</resources>

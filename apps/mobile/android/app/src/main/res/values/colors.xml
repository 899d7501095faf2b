<resources>
  <color name="accent">#0369A1</color>
  <color name="window_background">#F6F8FA</color>
  <color name="bootsplash_background">#101418</color>
  <color name="ic_launcher_background">#101418</color>
</resources>

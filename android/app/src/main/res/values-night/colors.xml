<resources>
  <color name="splashscreen_background">#131922</color>
</resources>
<resources>
  <color name="splashscreen_background">#F1F5F9</color>
  <color name="iconBackground">#0067DA</color>
  <color name="colorPrimary">#0067DA</color>
</resources>
<?xml version="1.0" encoding="utf-8"?>
<!-- The values of `darkColors` in assets/colors.ts. -->
<resources>
  <color name="background">#0E120F</color>
  <color name="surface">#1A201B</color>
  <color name="text">#EEF3EE</color>
  <color name="text_secondary">#9CA89E</color>
  <color name="primary">#6CCB7E</color>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<!-- The values of `lightColors` in assets/colors.ts. -->
<resources>
  <color name="background">#F4F6F4</color>
  <color name="surface">#FFFFFF</color>
  <color name="text">#171D18</color>
  <color name="text_secondary">#5B665D</color>
  <color name="primary">#1F7A33</color>
</resources>

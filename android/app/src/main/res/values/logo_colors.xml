<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="logo_green">#1F7A33</color>
  <color name="logo_pale_green">#BDE8C4</color>
  <color name="logo_white">#FFFFFF</color>
</resources>

@import "./layout.css";
@import "./controls.css";
@import "./fernkey.css";

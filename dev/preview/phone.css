@font-face {
  font-family: Inter-Regular;
  src: url(../../assets/fonts/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter-Medium;
  src: url(../../assets/fonts/Inter-Medium.ttf);
}
@font-face {
  font-family: Inter-SemiBold;
  src: url(../../assets/fonts/Inter-SemiBold.ttf);
}
@font-face {
  font-family: Inter-Bold;
  src: url(../../assets/fonts/Inter-Bold.ttf);
}
@font-face {
  font-family: JetBrainsMono-Medium;
  src: url(../../assets/fonts/JetBrainsMono-Medium.ttf);
}

html,
body {
  height: 100%;
  margin: 0;
  color-scheme: light dark;
  font-family: Inter-Regular, sans-serif;
}

.layer {
  position: fixed;
  inset: 0;
  display: flex;
}

/* The splash screen. */
#app-root:empty {
  background: url(../../assets/logo.svg) center / 88px no-repeat light-dark(#f4f6f4, #0e120f);
}

.in-background {
  visibility: hidden;
}

/* Under `display: none`, a covered screen's list measures its rows as empty and renders them all. */
#app-root [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* An iframe has no safe area, so give one to the element that safe-area-context measures. */
.framed > div[style*="safe-area-inset"] {
  padding-top: 48px !important;
  padding-bottom: 24px !important;
}

.framed * {
  scrollbar-width: none;
}

.system-prompt {
  position: fixed;
  z-index: 10000;
  inset: auto 12px 12px;
  padding: 28px;
  border-radius: 32px;
  background: light-dark(#ffffff, #2a2d2b);
  box-shadow: 0 0 0 100vmax rgb(0 0 0 / 45%);
  text-align: center;
}
.system-prompt svg {
  margin-bottom: 12px;
  color: light-dark(#1f7a33, #6ccb7e);
}
.system-prompt h2 {
  margin: 0 0 8px;
  font: 20px Inter-SemiBold;
}

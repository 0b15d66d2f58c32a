@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url("/assets/fonts/Inter-Regular.ttf");
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url("/assets/fonts/Inter-SemiBold.ttf");
}

/* The shop has its own palette, so that nobody mistakes it for a part of Fernkey. */
:root {
  color-scheme: light dark;
  --background: light-dark(#fbf7f1, #1b1613);
  --surface: light-dark(#ffffff, #26201c);
  --surface-variant: light-dark(#f2e7d9, #312823);
  --separator: light-dark(#e6dacb, #3d332c);
  --outline: light-dark(#998a7c, #82746a);
  --text: light-dark(#2b211b, #f6eee6);
  --text-secondary: light-dark(#69594d, #bcac9f);
  --accent: light-dark(#a8431f, #f0a07c);
  --on-accent: light-dark(#ffffff, #2e1206);
  --danger: light-dark(#a82318, #ff9b8e);
  --danger-container: light-dark(#fbe6e2, #41201b);
  --success: light-dark(#2c6539, #94d3a0);
  --success-container: light-dark(#e3f0e2, #1f3123);
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}

body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.4 Inter,
    sans-serif;
  overflow-wrap: anywhere;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 24px;
  padding: 12px 20px 20px;
}

.brand {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  color: var(--text);
  font-size: 14px;
  letter-spacing: 0.16em;
  text-decoration: none;
  text-transform: uppercase;
  svg {
    width: 26px;
    height: 26px;
    fill: var(--accent);
  }
}

main,
form {
  display: flex;
  flex-direction: column;
  gap: 14px;
}
main {
  width: 100%;
  max-width: 380px;
  margin: 0 auto auto;
}
h1 {
  font:
    400 32px/1.15 Georgia,
    "Times New Roman",
    serif;
  letter-spacing: -0.01em;
}
h2 {
  font-size: 17px;
  font-weight: 600;
}
hgroup {
  display: grid;
  gap: 6px;
  margin-bottom: 4px;
}
p,
dt {
  color: var(--text-secondary);
  font-size: 14px;
}
strong {
  color: var(--text);
  font-weight: 600;
}
footer p {
  font-size: 13px;
}
footer,
.centered {
  text-align: center;
}
aside {
  display: none;
}

@media (min-width: 900px) {
  body {
    grid-template-columns: minmax(0, 1fr) minmax(0, 1fr);
  }
  .page {
    padding: 24px 40px;
  }
  main {
    margin: auto;
  }
  h1 {
    font-size: 38px;
  }
  aside {
    position: sticky;
    top: 0;
    display: grid;
    place-content: center;
    gap: 32px;
    height: 100dvh;
    padding: 48px;
    background: var(--surface-variant);
    text-align: center;
    svg {
      width: min(36vw, 60vh);
    }
    p {
      color: var(--text);
      font:
        italic 26px/1.3 Georgia,
        "Times New Roman",
        serif;
    }
  }
}

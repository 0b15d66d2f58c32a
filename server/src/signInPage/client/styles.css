/* The build prepends the colour variables, from assets/colors.ts. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url("../../../../assets/fonts/Inter-Regular.ttf");
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url("../../../../assets/fonts/Inter-SemiBold.ttf");
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
[hidden] {
  display: none;
}
:root {
  color-scheme: light dark;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.375 Inter,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  align-self: start;
  gap: 10px;
  font-size: 1.125rem;
  font-weight: 600;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 24px;
  width: 100%;
  max-width: 420px;
}
p {
  color: var(--textSecondary);
}

h1 {
  font-size: 1.5rem;
  font-weight: 600;
  line-height: 1.25;
  letter-spacing: -0.02em;
  small,
  .scheme {
    color: var(--textSecondary);
    font-weight: 400;
  }
  small {
    display: block;
    margin-bottom: 4px;
    font-size: 0.875rem;
    letter-spacing: 0;
  }
}

.summary {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  margin-top: auto;
  text-align: center;
  &.state {
    margin-bottom: auto;
    padding: 24px 16px;
  }
}

.monogram {
  display: grid;
  place-items: center;
  width: 80px;
  height: 80px;
  border-radius: 24px;
  background: var(--primaryContainer);
  color: var(--primary);
  font-size: 2rem;
  font-weight: 600;
  text-transform: uppercase;
}

.icon {
  flex: none;
  box-sizing: content-box;
  width: 20px;
  height: 20px;
  overflow: visible;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.tile {
  padding: 10px;
  border-radius: 12px;
  background: var(--primaryContainer);
  color: var(--primary);
  &.info {
    background: var(--infoContainer);
    color: var(--info);
  }
}

.illustration {
  width: 52px;
  height: 52px;
  margin: 24px 0 36px;
  padding: 40px;
  border-radius: 50%;
  outline: 1px solid var(--separator);
  outline-offset: 24px;
  background: var(--warningContainer);
  color: var(--warning);
  stroke-width: 1.6;
}

.card {
  border-radius: 16px;
  background: var(--surface);
  li {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 66px;
    padding: 12px 14px;
  }
  li + li {
    border-top: 1px solid var(--separator);
  }
  p {
    font-size: 0.875rem;
  }
  strong {
    display: block;
    color: var(--text);
    font-size: 1rem;
    font-weight: 600;
  }
}

.actions {
  display: grid;
  gap: 8px;
  margin-top: auto;
}

#error:not(:empty) {
  margin-bottom: 4px;
  padding: 14px;
  border-radius: 14px;
  background: var(--dangerContainer);
  color: var(--danger);
  font-size: 0.875rem;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 12px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--surfaceVariant);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  &.primary {
    background: var(--primary);
    color: var(--onPrimary);
  }
  &:hover {
    filter: brightness(0.95);
  }
  &:active,
  &[aria-disabled="true"] {
    opacity: 0.7;
  }
}

@media (max-height: 640px) {
  body,
  main {
    gap: 16px;
  }
  .monogram {
    width: 56px;
    height: 56px;
    border-radius: 16px;
    font-size: 1.5rem;
  }
}

@media (min-width: 600px) {
  body {
    padding: 24px 32px 80px;
  }
  main {
    flex: none;
    margin-block: auto;
  }
}

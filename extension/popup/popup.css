/* The colour variables are the tokens of assets/colors.ts, which applyTheme defines. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url("../../assets/fonts/Inter-Regular.ttf");
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url("../../assets/fonts/Inter-SemiBold.ttf");
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url("../../assets/fonts/Inter-Bold.ttf");
}

:root {
  color-scheme: light dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

/* One height for every state, so that the popup does not jump when the state changes. */
body {
  display: flex;
  flex-direction: column;
  width: 344px;
  min-height: 532px;
  padding: 16px;
  gap: 12px;
  background: var(--background);
  color: var(--text);
  font:
    14px/20px Inter,
    sans-serif;
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
}

h1 {
  flex: 1;
  font-size: 16px;
  font-weight: 700;
  letter-spacing: -0.2px;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
}

button {
  min-height: 48px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--onPrimary);
  font:
    600 16px/22px Inter,
    sans-serif;
  cursor: pointer;
  transition:
    filter 200ms,
    scale 200ms;
}

button.secondary {
  background: var(--surfaceVariant);
  color: var(--text);
}

button:hover {
  filter: brightness(0.94);
}

button:active {
  scale: 0.98;
}

button:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.caption {
  color: var(--textSecondary);
  font-size: 13px;
  line-height: 18px;
}

.origin {
  color: var(--textSecondary);
  overflow-wrap: anywhere;
}

.origin strong {
  color: var(--text);
}

/* Tones */

.primary {
  background: var(--primaryContainer);
  color: var(--primary);
}

.info {
  background: var(--infoContainer);
  color: var(--info);
}

.warning {
  background: var(--warningContainer);
  color: var(--warning);
}

.danger {
  background: var(--dangerContainer);
  color: var(--danger);
}

/* Countdown */

.countdown {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--textSecondary);
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

.countdown .icon {
  rotate: -90deg;
  stroke-width: 3;
}

.countdown .track {
  stroke: var(--separator);
}

.countdown .arc {
  stroke: var(--primary);
  stroke-dasharray: 1;
  stroke-dashoffset: var(--elapsedFraction);
  transition: stroke-dashoffset 250ms;
}

.countdown.expiring {
  color: var(--warning);
}

.countdown.expiring .arc {
  stroke: var(--countdownWarning);
}

/* Code view */

.site {
  flex: 1;
  align-content: center;
  text-align: center;
}

.site .origin {
  font-size: 18px;
  line-height: 26px;
  letter-spacing: -0.3px;
}

.site .origin.long {
  font-size: 14px;
  line-height: 20px;
  letter-spacing: 0;
}

/* A scanner needs dark modules on white in both colour schemes. */
.code {
  width: 100%;
  aspect-ratio: 1;
  border-radius: 16px;
  background: white;
}

.code.placeholder {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  background: var(--surface);
  color: var(--textSecondary);
}

.spinner {
  width: 36px;
  height: 36px;
  border: 3px solid var(--separator);
  border-top-color: var(--primary);
  border-radius: 50%;
  animation: spin 900ms linear infinite;
}

.hint {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border-radius: 16px;
  background: var(--surface);
}

.hint h2 {
  font-size: 14px;
  font-weight: 600;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
}

.tile .icon {
  width: 20px;
}

/* Status view */

.status {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding-top: 32px;
  text-align: center;
}

.illustration {
  display: grid;
  place-items: center;
  width: 128px;
  height: 128px;
  margin: 24px 0 40px;
  border-radius: 50%;
  outline: 1px solid var(--separator);
  outline-offset: 23px;
  animation: appear 250ms ease-out;
}

.illustration .icon {
  width: 56px;
  height: 56px;
  stroke-width: 1.6;
}

.status h2 {
  font-size: 22px;
  line-height: 28px;
  letter-spacing: -0.4px;
}

.status .message {
  color: var(--textSecondary);
  text-wrap: balance;
}

.status .origin {
  margin-top: 8px;
  padding: 6px 12px;
  border-radius: 16px;
  background: var(--surface);
  font-size: 13px;
  line-height: 18px;
}

.status .origin strong {
  font-weight: 600;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@keyframes appear {
  from {
    opacity: 0;
    scale: 0.85;
  }
}

@media (prefers-reduced-motion: reduce) {
  .illustration,
  .spinner,
  .countdown .arc,
  button {
    animation: none;
    transition: none;
  }
}

.browser {
  --inset-top: env(safe-area-inset-top);
  --inset-bottom: env(safe-area-inset-bottom);
  --control-background: light-dark(#e8eaed, #3c4043);
  flex-direction: column;
  background: light-dark(#ffffff, #202124);
}
.framed .browser {
  --inset-top: 48px;
  --inset-bottom: 24px;
}

.browser header {
  display: flex;
  gap: 8px;
  padding: calc(var(--inset-top) + 8px) 12px 8px;
}
.browser header span {
  flex: 1;
  align-content: center;
  border-radius: 22px;
  background: var(--control-background);
  font-size: 14px;
  text-align: center;
}
.browser iframe {
  flex: 1;
  min-height: 0;
  border: 0;
}

.browser button {
  flex: none;
  min-height: 44px;
  padding: 4px 16px;
  border: 0;
  border-radius: 22px;
  background: var(--control-background);
  color: inherit;
  font: 14px Inter-Medium;
  cursor: pointer;
}
.browser button small {
  display: block;
  font: 12px Inter-Regular;
}
.browser .system-prompt button {
  width: 100%;
  min-height: 52px;
  margin-top: 8px;
}

.browser-suggestions {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  gap: 8px;
  padding: 8px 12px calc(var(--inset-bottom) + 8px);
  overflow-x: auto;
  border-top: 1px solid var(--control-background);
  background: inherit;
}

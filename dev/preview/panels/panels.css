.panels {
  --accent: light-dark(#1f7a33, #6ccb7e);
  --accent-container: light-dark(#e3f3e5, #1f3a25);
  --on-accent: light-dark(#ffffff, #06210c);
  --surface: light-dark(#ffffff, #1a201b);
  --text-secondary: light-dark(#4d574f, #9ca89e);
  color: light-dark(#171d18, #eef3ee);
  font-size: 14px;
  line-height: 20px;
}

.panel h2 {
  margin: 16px 4px 6px;
  color: var(--text-secondary);
  font: 13px Inter-SemiBold;
}
.panel :is(p, output) {
  margin: 0;
  color: var(--text-secondary);
}

.panels :is(a, button, select) {
  display: inline-block;
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: var(--accent-container);
  color: var(--accent);
  font: 13px/16px Inter-SemiBold;
  text-decoration: none;
  cursor: pointer;
}
.panels select {
  padding-block: 6px;
  border-right: 8px solid transparent;
}
.panels :is(a, button):hover {
  opacity: 0.85;
}
.panels :is(a, button):active {
  opacity: 0.6;
}
.panels .danger {
  background: light-dark(#fce9e5, #3a1c17);
  color: light-dark(#b92f1a, #ff8f7a);
}

.guide h1 {
  margin: 0 0 12px;
  padding-left: 52px;
  background: url(../../../assets/logo.svg) left / 40px no-repeat;
  font: 24px/40px Inter-Bold;
}
.guide ol {
  margin: 24px 0;
  padding: 0;
  list-style: none;
}
.guide li {
  position: relative;
  margin-top: 24px;
  padding-left: 52px;
}
.guide li::before {
  content: counter(list-item);
  position: absolute;
  left: 6px;
  width: 28px;
  border-radius: 50%;
  background: var(--surface);
  color: var(--accent);
  font: 14px/28px Inter-SemiBold;
  text-align: center;
}
.guide h2 {
  margin: 0;
  color: inherit;
  font: 16px/28px Inter-SemiBold;
}
.guide :is(a, button) {
  margin-top: 10px;
  padding: 10px 14px;
  background: var(--accent);
  color: var(--on-accent);
}

.controls {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--surface);
}
.controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  width: 100%;
  min-height: 24px;
}
.controls p {
  font-size: 12px;
  line-height: 16px;
}
.controls output {
  white-space: nowrap;
  overflow: hidden;
  text-overflow: ellipsis;
}
.controls [role="switch"] {
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  appearance: none;
  background: radial-gradient(circle, #ffffff 8px, transparent 9px) left / 22px no-repeat #848f86;
  cursor: pointer;
}
.controls [role="switch"]:checked {
  background-color: var(--accent);
  background-position: right;
}

.panels-tab {
  position: fixed;
  top: 45%;
  right: 0;
  padding: 12px 0;
  border: 0;
  border-radius: 7px 0 0 7px;
  background: light-dark(#e1e6e1, #2b342c);
  color: light-dark(#4d574f, #b4bfb6);
  font: 10px/14px Inter-Medium;
  writing-mode: vertical-rl;
  cursor: pointer;
}
.panels[popover] {
  inset: 0 0 0 auto;
  box-sizing: border-box;
  width: min(380px, 100% - 24px);
  height: 100%;
  padding: 12px 16px 24px;
  border: 0;
  background: light-dark(#eef2ee, #111612);
}
.panels::backdrop {
  background: rgb(0 0 0 / 45%);
}
.panels .panels-close {
  display: block;
  margin-left: auto;
}

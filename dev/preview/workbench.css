.workbench {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 56px;
  height: 100%;
  background: light-dark(#dde4dd, #1b211c);
  color: light-dark(#171d18, #eef3ee);
}

.phone-frame {
  position: relative;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #090b09;
  border-radius: 58px;
  box-shadow:
    0 0 0 2px #4a524b,
    0 30px 70px rgb(0 0 0 / 30%);
  overflow: hidden;
}

.phone-frame::after {
  content: "";
  position: absolute;
  top: 11px;
  left: calc(50% - 55px);
  width: 110px;
  height: 30px;
  border-radius: 15px;
  background: #090b09;
}

.phone-frame iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.workbench aside {
  width: 380px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  font-size: 14px;
}

.workbench h1 {
  margin: 0;
  font: 24px Inter-Bold;
}

.workbench h2 {
  margin: 16px 4px 6px;
  font: 13px Inter-SemiBold;
}

.workbench :is(h2, p, output) {
  color: light-dark(#4d574f, #9ca89e);
}

.workbench p {
  margin: 4px 0 0;
}

.controls {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 16px;
  background: light-dark(#ffffff, #252d26);
}

.controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  width: 100%;
  min-height: 26px;
}

.controls output {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.controls input {
  width: 18px;
  height: 18px;
  accent-color: #1f7a33;
}

.controls :is(a, button, select) {
  padding: 7px 12px;
  border: 0;
  border-radius: 10px;
  background: light-dark(#e3f3e5, #19301e);
  color: light-dark(#1f7a33, #6ccb7e);
  font: 13px Inter-SemiBold;
  text-decoration: none;
  cursor: pointer;
}

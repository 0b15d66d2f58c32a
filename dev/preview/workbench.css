.workbench {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100%;
  background: radial-gradient(
    circle,
    light-dark(#d6e6d8, #1c2b1f),
    light-dark(#eef2ee, #111612) 70%
  );
  color: light-dark(#171d18, #eef3ee);
}

.phone-frame {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #090b09;
  border-radius: 54px;
  box-shadow:
    0 0 0 2px #4a524b,
    0 30px 70px rgb(0 0 0 / 30%);
  overflow: hidden;
}
.phone-frame iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

/* The home indicator. */
.phone-frame::after {
  content: "";
  position: absolute;
  inset: auto 135px 8px;
  height: 4px;
  border-radius: 2px;
  background: #848f86;
}

/* White in difference mode stays legible on light and dark screens. */
.status-bar {
  position: absolute;
  inset: 16px 30px auto 38px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: #ffffff;
  font: 15px Inter-SemiBold;
  mix-blend-mode: difference;
  pointer-events: none;
}

.workbench .panels {
  box-sizing: border-box;
  width: 380px;
  max-height: 100%;
  padding: 24px 4px;
  overflow-y: auto;
}

/* With room for three columns, the guide moves to the other side of the phone. */
@media (min-width: 1260px) {
  .workbench .panels {
    display: contents;
  }
  .workbench .panel {
    width: 364px;
    max-height: calc(100% - 16px);
    overflow-y: auto;
  }
  .workbench .guide {
    order: -1;
  }
}

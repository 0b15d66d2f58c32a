.tabs {
  display: flex;
  border-bottom: 1px solid var(--separator);
  a {
    flex: 1;
    padding: 12px 4px;
    color: var(--text-secondary);
    font-size: 14px;
    text-align: center;
    text-decoration: none;
  }
  a[aria-current="true"] {
    box-shadow: 0 2px var(--accent);
    color: var(--text);
  }
}

/* A camera needs dark modules on white, also in dark mode. */
.qr-code svg {
  display: block;
  border-radius: 6px;
  background: #ffffff;
  shape-rendering: crispEdges;
}
#countdown {
  font-variant-numeric: tabular-nums;
}

.outcome {
  align-items: center;
  justify-content: center;
  min-height: 300px;
  padding: 24px;
  text-align: center;
  text-wrap: balance;
  > .icon {
    box-sizing: content-box;
    width: 32px;
    height: 32px;
    padding: 20px;
    overflow: visible;
    border-radius: 50%;
    background: var(--surface-variant);
    color: var(--accent);
  }
}

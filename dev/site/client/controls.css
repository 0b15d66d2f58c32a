a,
summary {
  color: var(--accent);
  font-weight: 600;
  text-underline-offset: 3px;
  cursor: pointer;
}
p a {
  display: inline-block;
  margin-block: -12px;
  padding-block: 12px;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.field {
  display: grid;
  gap: 6px;
}
label {
  font-size: 14px;
  font-weight: 600;
}

input,
.button {
  width: 100%;
  min-height: 48px;
  padding: 10px 14px;
  border: 1px solid var(--outline);
  border-radius: 6px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  &.primary {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--on-accent);
  }
  &:hover {
    filter: brightness(0.96);
  }
  &:active {
    filter: brightness(0.88);
  }
}

.divider {
  display: flex;
  align-items: center;
  gap: 12px;
  &::before,
  &::after {
    flex: 1;
    border-top: 1px solid var(--separator);
    content: "";
  }
}

.notice {
  padding: 12px 14px;
  border-radius: 6px;
  background: var(--surface-variant);
  &.danger {
    background: var(--danger-container);
    color: var(--danger);
  }
  &.success {
    background: var(--success-container);
    color: var(--success);
  }
}

.card {
  display: flex;
  flex-direction: column;
  gap: 14px;
  padding: 16px;
  border: 1px solid var(--separator);
  border-radius: 10px;
  background: var(--surface);
}

dd {
  font-weight: 600;
}
summary {
  padding-block: 12px;
  font-size: 14px;
  text-align: center;
}

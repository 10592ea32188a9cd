.system-overlay {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #020617a0;
}

.system-prompt {
  display: grid;
  gap: 8px;
  width: 240px;
  padding: 24px;
  border-radius: 28px;
  background: var(--card);
  text-align: center;

  p {
    margin: 0 0 8px;
    font-size: 16px;
    line-height: 22px;
  }
}

.launcher {
  background: linear-gradient(160deg, #334155, #0f172a);

  button {
    display: grid;
    justify-items: center;
    gap: 8px;
    border: 0;
    background: none;
    color: #ffffff;
    font: inherit;
    cursor: pointer;
  }
  svg {
    box-sizing: border-box;
    padding: 10px;
    border-radius: 18px;
    background: #1e3a8a;
  }
}

.lock-screen {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 64px 16px 32px;
  overflow-y: auto;
  background: linear-gradient(160deg, #1e293b, #020617);
  color: #ffffff;
  text-align: center;

  time {
    margin-bottom: 24px;
    font:
      48px/56px Inter-Medium,
      sans-serif;
  }
  .notification {
    --card: var(--control);

    align-self: stretch;
    padding-block: 12px;
  }
  .buttons {
    align-self: stretch;
    margin-top: auto;

    button {
      min-height: 48px;
      border: 0;
      border-radius: 24px;
      background: #334155;
      color: inherit;
      font: inherit;
      cursor: pointer;
    }
  }
}

.notification {
  display: grid;
  flex: none;
  align-content: center;
  padding: 0 14px;
  border: 0;
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font:
    13px/18px Inter-Regular,
    sans-serif;
  text-align: left;
  cursor: pointer;

  &[data-kind='alarm'] {
    background: var(--danger-tint);
    color: var(--danger);
  }
  &[data-kind='warning'] {
    background: var(--warning-tint);
    color: var(--warning);
  }
}

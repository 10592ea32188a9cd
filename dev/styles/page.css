body {
  margin: 0;
}

.page {
  --ground: light-dark(#dce3ee, #070c18);
  --card: light-dark(#ffffff, #172033);
  --control: light-dark(#eef2f7, #273449);
  --line: light-dark(#c3cedd, #334155);
  --text: light-dark(#0f172a, #f8fafc);
  --muted: light-dark(#4b5a70, #a3b1c6);
  --accent: #2563eb;
  --accent-tint: light-dark(#dbeafe, #1e3a66);
  --danger: light-dark(#b91c1c, #fca5a5);
  --danger-tint: light-dark(#fee2e2, #4c1d1d);
  --warning: light-dark(#92400e, #fcd34d);
  --warning-tint: light-dark(#fef3c7, #45300b);

  display: flex;
  align-items: center;
  justify-content: center;
  gap: 56px;
  box-sizing: border-box;
  height: 100dvh;
  padding: 16px 32px;
  overflow: clip;
  background: var(--ground);
  color: var(--text);
  color-scheme: light;
  font:
    14px/20px Inter-Regular,
    sans-serif;

  &[data-scheme='dark'] {
    color-scheme: dark;
  }

  strong {
    font-family: Inter-SemiBold, sans-serif;
    font-weight: normal;
  }
  small {
    color: var(--muted);
    font-size: 12px;
  }
}

.panel-toggle {
  display: none;
}

@media (width < 860px) {
  .page {
    padding: 0;
  }

  .panel-toggle {
    display: block;
    position: fixed;
    top: 0;
    z-index: 3;
    height: 24px;
    padding: 0 16px;
    border: 0;
    border-radius: 0 0 12px 12px;
    background: #020617;
    color: #ffffff;
    font:
      12px Inter-SemiBold,
      sans-serif;
    cursor: pointer;
  }
}

.panel {
  display: flex;
  flex: 0 1 700px;
  flex-direction: column;
  gap: 12px;
  box-sizing: border-box;
  min-width: 0;
  height: 100%;
  max-height: 864px;
  container-type: inline-size;

  header {
    display: flex;
    flex-direction: column;
    gap: 12px;
  }
  h1 {
    margin: 0;
    font:
      22px/32px Inter-Bold,
      sans-serif;
  }
  h2,
  summary {
    margin: 0;
    color: var(--muted);
    font:
      12px/16px Inter-SemiBold,
      sans-serif;
    letter-spacing: 0.6px;
    text-transform: uppercase;
  }
  p {
    margin: 0;
    color: var(--muted);
  }
  [role='alert'] {
    color: var(--danger);
  }
}

.title {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;

  p {
    width: 100%;
  }
  .field select {
    max-width: none;
    background: var(--card);
  }
}

.indicators {
  display: grid;
  grid-template-columns: 1.6fr 1fr;
  gap: 8px;
}

.indicator {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 8px 12px;
  border-radius: 14px;
  background: var(--card);
  white-space: nowrap;

  [role='status'] {
    font-family: Inter-SemiBold, sans-serif;
  }
  &[data-active='true'] {
    background: var(--danger-tint);
    color: var(--danger);
  }
}

.notifications {
  display: flex;
  gap: 6px;
  height: 52px;
  padding: 4px;
  overflow-x: auto;
  border: 1px dashed var(--line);
  border-radius: 16px;
  scrollbar-width: thin;

  p {
    margin: auto;
  }
  button ~ p {
    display: none;
  }
}

.groups {
  display: grid;
  gap: 12px;
  overflow-y: auto;
  border-radius: 16px;
  scrollbar-color: var(--line) transparent;
  scrollbar-width: thin;
}

.group {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);

  &:first-child {
    box-shadow: inset 0 0 0 2px var(--accent);
  }
}

.folded-groups {
  grid-column: 1 / -1;
  padding: 0 16px;
  border-radius: 16px;
  background: var(--card);

  details + details {
    border-top: 1px solid var(--control);
  }
  summary {
    padding: 12px 0;
    cursor: pointer;
  }
  details > div {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(250px, 1fr));
    gap: 8px 44px;
    padding-bottom: 16px;
  }
  .buttons {
    grid-column: 1 / -1;
  }
}

@container (width >= 620px) {
  .indicators {
    grid-template-columns: 1.6fr 1fr 1fr 1fr;
  }
  .groups {
    grid-template-columns: 1fr 1fr;
  }

  .group:first-child,
  .group:last-of-type {
    grid-column: span 2;
  }
}

@media (width < 860px) {
  .panel {
    position: fixed;
    inset: auto 0 0;
    z-index: 2;
    height: 60%;
    padding: 16px;
    overflow-y: auto;
    border-radius: 24px 24px 0 0;
    background: var(--ground);
    box-shadow: 0 -8px 32px #02061766;
  }

  .groups {
    overflow: visible;
  }
  [data-panel-open='false'] .panel {
    display: none;
  }
}

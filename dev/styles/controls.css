.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  button {
    flex: 1 1 120px;
  }
}

.groups button,
.system-prompt button {
  min-height: 40px;
  padding: 4px;
  border: 0;
  border-radius: 10px;
  background: var(--control);
  color: inherit;
  font:
    13px/16px Inter-Medium,
    sans-serif;
  cursor: pointer;

  &:hover {
    background: var(--accent-tint);
  }
  &:active,
  &[data-suggested='true'] {
    background: var(--accent);
    color: #ffffff;
  }
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 30px;

  select,
  input[type='text'] {
    box-sizing: border-box;
    max-width: 60%;
    height: 30px;
    padding: 0 8px;
    border: 0;
    border-radius: 8px;
    background: var(--control);
    color: inherit;
    font: inherit;
  }

  input[type='range'] {
    width: 45%;
    accent-color: var(--accent);
  }

  input[role='switch'] {
    flex: none;
    width: 40px;
    height: 24px;
    margin: 0;
    border-radius: 12px;
    background: radial-gradient(circle, #ffffff 8.5px, transparent 9.5px) left / 24px no-repeat
      #64748b;
    appearance: none;
    cursor: pointer;
    transition: background 0.15s;

    &:checked {
      background-color: var(--accent);
      background-position: right;
    }
  }
}

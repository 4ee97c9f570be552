.form {
  display: flex;
  flex-wrap: wrap;
  column-gap: 8px;
  padding: 12px 0 16px;

  & label {
    display: flex;
    flex: 1;
    align-items: center;
    justify-content: space-between;
    min-height: 44px;
    color: var(--text-muted);
    font-size: 13px;
  }

  & input {
    width: 80px;
    height: 36px;
    border: 2px solid transparent;
    border-radius: 10px;
    background: var(--inset);
    color: var(--text);
    font: 600 14px var(--font-family);
    font-variant-numeric: tabular-nums;
    text-align: center;
    outline-offset: -2px;
  }

  & input[aria-invalid='true'] {
    border-color: var(--red);
    outline-color: var(--red);
  }

  & button {
    padding: 0 8px;
    background: none;
    color: var(--blue);
  }

  & p {
    width: 100%;
    margin: 0;
    text-align: right;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  width: 360px;
  background: var(--background);
  color: var(--text);
  font: 14px/20px var(--font-family);
  -webkit-font-smoothing: antialiased;
}

main {
  padding: 0 16px;
}

button {
  height: 44px;
  border: none;
  border-radius: 10px;
  font: 700 14px var(--font-family);
  cursor: pointer;

  &:active {
    opacity: 0.75;
  }
}

:focus-visible {
  outline: 2px solid var(--blue);
  outline-offset: 2px;
}

[role='alert'] {
  margin-top: 8px;
  color: var(--red);
  font-size: 13px;
  font-weight: 600;
}

[data-tone] {
  --tone: var(--blue);
}

[data-tone='success'] {
  --tone: var(--green);
}

[data-tone='warning'] {
  --tone: var(--yellow);
}

[data-tone='error'] {
  --tone: var(--red);
}

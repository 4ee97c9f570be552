.card {
  overflow: hidden;
  border: 2px solid var(--border);
  border-radius: 12px;
  background: var(--card);

  & > * + * {
    border-top: 1px solid var(--divider);
  }
}

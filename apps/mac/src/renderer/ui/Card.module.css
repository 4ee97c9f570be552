.card {
  flex: none;
  overflow: clip;
  border: var(--border-width) solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);

  > * + * {
    border-top: 1px solid var(--divider);
  }
}

.code {
  padding: var(--space-2) var(--space-5);
  font: 800 36px/44px var(--font-family);
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.08em;
}

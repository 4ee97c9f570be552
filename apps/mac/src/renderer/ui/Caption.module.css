.caption {
  color: var(--text-muted);
  font: var(--font-caption);
}

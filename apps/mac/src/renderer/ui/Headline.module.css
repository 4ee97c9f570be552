.headline {
  display: flex;
  flex-direction: column;
  gap: var(--space-1);
}

.title {
  font: var(--font-display);
  letter-spacing: -0.03em;
}

.text {
  color: var(--text-muted);
}

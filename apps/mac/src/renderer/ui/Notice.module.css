.notice {
  display: flex;
  gap: var(--space-3);
  padding: 10px var(--space-3);
  border: var(--border-width) solid var(--yellow);
  border-radius: var(--radius-card);
  background: color-mix(in srgb, var(--yellow) 10%, var(--card));

  &[data-tone='error'] {
    border-color: var(--red);
    background: color-mix(in srgb, var(--red) 4%, var(--card));

    .icon {
      color: var(--red);
    }
  }
}

.title {
  font: var(--font-strong);
}

.nextStep {
  color: var(--text-muted);
  font: var(--font-detail);
}

.actions:not(:empty) {
  display: flex;
  gap: var(--space-4);
  margin-top: var(--space-1);
}

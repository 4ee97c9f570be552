.pairingCode {
  flex: 1;
  align-content: center;
  text-align: center;
}

.title {
  margin-block: var(--space-4) var(--space-1);
  font: var(--font-title);
  letter-spacing: -0.02em;
}

.warning {
  color: var(--text-muted);
  font: var(--font-detail);
  text-wrap: balance;
}

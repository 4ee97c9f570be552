.progress {
  display: flex;
  align-items: center;
  gap: var(--space-2);
  font: var(--font-strong);
  white-space: nowrap;
}

.spinner {
  color: var(--blue);
  animation: spin 900ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

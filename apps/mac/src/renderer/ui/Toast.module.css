.toast {
  position: fixed;
  inset: auto var(--space-3) var(--space-3);
  display: flex;
  gap: var(--space-3);
  padding: var(--space-3) var(--space-3) var(--space-3) var(--space-4);
  border-radius: var(--radius-card);
  background: var(--red);
  box-shadow: 0 8px 24px rgb(0 0 0 / 30%);
  color: var(--on-accent);

  :focus-visible {
    outline-color: currentColor;
  }

  /* Floating would cover the dialog's buttons. */
  dialog & {
    position: static;
    box-shadow: none;
  }
}

.text {
  flex: 1;
  font: var(--font-detail);
}

.title {
  display: block;
  font: var(--font-strong);
}

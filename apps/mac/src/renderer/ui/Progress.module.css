.progress {
  display: flex;
  align-items: center;
  gap: var(--space-3);
  height: var(--target-size);
  padding-inline: 14px;
  border-radius: var(--radius-control);
  background: var(--inset);
}

.label {
  flex: 1;
  font: var(--font-strong);
}

.spinner {
  color: var(--blue);
  animation: spin var(--duration-loop) linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

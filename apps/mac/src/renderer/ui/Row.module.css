.row {
  display: flex;
  align-items: center;
  gap: var(--space-3);
  width: 100%;
  padding: 10px var(--space-3);
  text-align: start;
}

button.row,
label.row {
  transition: background-color var(--duration-transition);

  &:hover {
    background: color-mix(in srgb, var(--inset) 50%, transparent);
  }

  &:active {
    background: var(--inset);
  }

  &:focus-visible {
    border-radius: var(--radius-control);
    outline-offset: -4px;
  }
}

.icon > svg {
  width: 20px;
  height: 20px;
}

.text {
  display: grid;
  flex: 1;
}

.title {
  font: var(--font-strong);
}

.detail {
  color: var(--text-muted);
  font: var(--font-detail);
}

.actionLabel {
  color: var(--blue);
  font: var(--font-strong);
}

.chevron {
  margin-inline-start: calc(-1 * var(--space-2));
}

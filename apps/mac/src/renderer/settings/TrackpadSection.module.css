.list {
  padding: var(--space-1) var(--space-3);
  font: var(--font-detail);
}

.setting {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: var(--space-3);
  padding-block: 6px;
  text-align: end;

  & + & {
    border-top: 1px dotted var(--divider);
  }
}

.on {
  font-weight: 600;
}

.off {
  color: var(--text-muted);
}

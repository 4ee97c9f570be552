.field {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: var(--space-1);
}

.labelLine {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
}

.label {
  font: var(--font-strong);
}

.control {
  width: 100%;
  height: var(--space-8);
  padding-inline: 10px;
  border: 1px solid var(--control-outline);
  border-radius: 8px;
  background: var(--background);
  text-overflow: ellipsis;
  appearance: none;

  &::placeholder {
    color: var(--text-muted);
  }

  &:focus-visible {
    outline-offset: -1px;
  }

  &[aria-invalid='true'] {
    border-color: var(--red);
    outline-color: var(--red);
  }
}

select.control {
  padding-inline-end: var(--space-8);
}

.selectIcon {
  position: absolute;
  right: 10px;
  bottom: var(--space-2);
  pointer-events: none;
}

.error {
  color: var(--red);
  font: var(--font-caption);
  font-weight: 500;
}

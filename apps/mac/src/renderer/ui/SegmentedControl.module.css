.track {
  display: flex;
  padding: var(--space-1);
  border-radius: var(--radius-control);
  background: var(--inset);
}

.segment {
  position: relative;
  flex: 1;
  padding-block: 6px;
  border-radius: 7px;
  font: var(--font-strong);
  text-align: center;
  transition: background-color var(--duration-transition);

  &:hover {
    background: var(--divider);
  }

  &:has(:checked) {
    background: var(--text);
    color: var(--background);
  }
}

.input {
  position: absolute;
  inset: 0;
  border-radius: inherit;
  appearance: none;
}

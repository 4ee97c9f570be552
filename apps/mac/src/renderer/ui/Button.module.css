.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-2);
  min-height: var(--target-size);
  padding-inline: var(--space-3);
  border-radius: var(--radius-control);
  font: var(--font-strong);
  font-weight: 700;
  white-space: nowrap;
  transition: background-color var(--duration-transition);

  &[data-variant='primary'],
  &[data-variant='link'] {
    --accent: var(--blue);
  }

  &[data-variant='danger'],
  &[data-variant='dangerLink'] {
    --accent: var(--red);
  }

  &[data-variant='primary'],
  &[data-variant='danger'] {
    background: var(--accent);
    color: var(--on-accent);

    &:hover {
      background: color-mix(in srgb, var(--accent) 86%, var(--text));
    }
  }

  &[data-variant='secondary'] {
    border: var(--border-width) solid var(--border);

    &:hover {
      background: var(--inset);
    }
  }

  &[data-variant='link'],
  &[data-variant='dangerLink'] {
    position: relative;
    gap: var(--space-1);
    min-height: 0;
    padding: 0;
    border-radius: 2px;
    color: var(--accent);
    font-size: 13px;
    font-weight: 600;

    &:hover {
      text-decoration: underline;
      text-underline-offset: 3px;
    }

    /* Enlarges the target without moving the text. */
    &::after {
      content: '';
      position: absolute;
      inset: -6px -8px;
    }
  }

  &:active {
    opacity: 0.8;
  }
}

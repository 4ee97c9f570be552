.headline {
  display: flex;
  flex-direction: column;
  gap: var(--space-1) var(--space-2);

  &:not([data-compact='true']) {
    flex: 1 0 auto;
  }

  > svg {
    flex: 1 1 auto;
    width: 100%;
    height: 76px;
    max-height: 320px;
    margin-bottom: var(--space-3);
  }

  /* `data-tone` identifies a Notice. */
  &[data-compact='true'],
  &:has(~ [data-tone]) {
    display: grid;
    grid-template: 'heading artwork' auto 'text text' auto / minmax(0, 1fr) 136px;
    align-content: center;
    align-items: end;
    row-gap: var(--space-2);

    > svg {
      grid-area: artwork;
      margin: 0;
    }
  }
}

.heading {
  display: flex;
  flex-direction: column;
  grid-area: heading;
  gap: var(--space-1);
}

.title {
  font: var(--font-display);
  letter-spacing: -0.03em;
}

.text {
  grid-area: text;
  color: var(--text-muted);
}

.panel {
  display: grid;
  padding: 8px 0 16px;

  & > :first-child {
    justify-self: center;
  }

  & h2 {
    margin: 20px 0 4px;
    font-size: 22px;
    font-weight: 800;
    line-height: 28px;
    letter-spacing: -0.03em;
  }

  & p {
    color: var(--text-muted);
  }
}

.code {
  position: relative;
  padding: 0 28px 0 32px;
  font-size: 40px;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
  line-height: 76px;
  letter-spacing: 0.1em;

  /* Corner brackets: a border that is masked except at its corners. */
  &::before {
    content: '';
    position: absolute;
    inset: 0;
    border: 3px solid var(--blue);
    mask:
      linear-gradient(to right, black 20px, transparent 0 calc(100% - 20px), black 0),
      linear-gradient(black 20px, transparent 0 calc(100% - 20px), black 0);
    mask-composite: intersect;
  }
}

.action {
  margin-top: 16px;
  background: var(--blue);
  color: var(--on-accent);
  font-size: 15px;
}

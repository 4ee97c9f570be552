.steps {
  font: var(--font-detail);

  > li {
    position: relative;
    padding: 10px var(--space-3) 10px 44px;
  }

  > li + li {
    border-top: 1px solid var(--divider);
  }

  > li::before {
    content: counter(list-item);
    position: absolute;
    top: 9px;
    left: var(--space-3);
    width: 20px;
    border-radius: 50%;
    background: var(--text);
    color: var(--card);
    font: 700 11px/20px var(--font-family);
    text-align: center;
  }

  b {
    font-weight: 600;
    user-select: text;
  }
}

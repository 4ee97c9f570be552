.header {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 16px;

  & h1 {
    flex: 1;
    margin-left: 6px;
    font-size: 17px;
    font-weight: 800;
    letter-spacing: -0.02em;
  }
}

.badge {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--text-muted);
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.1em;
  text-transform: uppercase;

  &::before {
    content: '';
    width: 8px;
    height: 8px;
    border-radius: 50%;
    background: var(--tone);
  }
}

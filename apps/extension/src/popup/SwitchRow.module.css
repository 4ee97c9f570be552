.row {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 12px;
  padding: 12px;
  cursor: pointer;

  &:active {
    background: var(--inset);
  }
}

.title {
  display: block;
  font-size: 15px;
  font-weight: 600;
  overflow-wrap: anywhere;
}

.description {
  display: block;
  color: var(--text-muted);
  font-size: 12px;
  line-height: 17px;
}

.switch {
  width: 40px;
  height: 24px;
  border-radius: 12px;
  background: radial-gradient(circle, var(--on-accent) 8.75px, transparent 9.25px) left / 24px
    no-repeat;
  background-color: color-mix(in srgb, var(--text-muted) 72%, var(--card));
  appearance: none;
  cursor: inherit;

  &:checked {
    background-color: var(--blue);
    background-position: right;
  }

  @media (prefers-reduced-motion: no-preference) {
    transition: background 150ms;
  }
}

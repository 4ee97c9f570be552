.switch {
  flex: none;
  width: 40px;
  height: 24px;
  padding: 3px;
  border-radius: 12px;
  background: color-mix(in srgb, var(--text-muted) 72%, var(--card));
  appearance: none;
  transition: background-color 150ms;

  &::before {
    content: '';
    display: block;
    width: 18px;
    height: 18px;
    border-radius: 50%;
    background: var(--on-accent);
    transition: translate 150ms;
  }

  &:checked {
    background: var(--blue);
  }

  &:checked::before {
    translate: 16px;
  }
}

.switch {
  flex: none;
  width: 40px;
  height: 24px;
  padding: 3px;
  border-radius: 12px;
  background: var(--control-outline);
  appearance: none;
  transition: background-color var(--duration-transition);

  &::before {
    content: '';
    display: block;
    width: 18px;
    height: 18px;
    border-radius: 50%;
    background: var(--card);
    transition: translate var(--duration-transition);

    @media (prefers-color-scheme: dark) {
      background: var(--text);
    }
  }

  &:checked {
    background: var(--blue);
  }

  &:checked::before {
    translate: 16px;
  }
}

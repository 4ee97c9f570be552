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
    background: light-dark(var(--card), var(--text));
    transition: translate var(--duration-transition);
  }

  &:checked {
    background: var(--blue);
  }

  &:checked::before {
    translate: 16px;
  }
}

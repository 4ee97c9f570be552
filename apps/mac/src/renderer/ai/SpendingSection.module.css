.meter {
  width: 100%;
  height: 8px;

  &::-webkit-meter-bar {
    height: 8px;
    border: 0;
    border-radius: 0;
    background: var(--divider);
  }

  &::-webkit-meter-optimum-value {
    background: var(--blue);
  }

  &[data-full='true']::-webkit-meter-optimum-value {
    background: var(--red);
  }
}

/* The mask cuts the bar into a row of squares. */
.meter {
  display: block;
  width: 100%;
  height: 8px;
  margin-top: var(--space-1);
  mask: repeating-linear-gradient(to right, black 0 8px, transparent 8px 12px);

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

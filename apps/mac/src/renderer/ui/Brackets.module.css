.brackets {
  position: relative;
  width: fit-content;
  margin-inline: auto;
  padding: var(--space-3);

  /* A full border, masked down to its four corners. */
  &::before {
    --corner: 26px 26px no-repeat linear-gradient(black, black);

    content: '';
    position: absolute;
    inset: 0;
    border: 4px solid var(--blue);
    mask:
      top left / var(--corner),
      top right / var(--corner),
      bottom left / var(--corner),
      bottom right / var(--corner);
  }
}

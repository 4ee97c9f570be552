/* The negative margin aligns the icon, not its larger target, with the content beside it. */
.button {
  display: grid;
  flex: none;
  place-content: center;
  width: var(--target-size);
  height: var(--target-size);
  margin: calc(-1 * var(--space-3));
  border: 6px solid transparent;
  border-radius: 14px;
  background-clip: padding-box;
  transition: background-color var(--duration-transition);

  &:hover {
    background-color: color-mix(in srgb, currentColor 10%, transparent);
  }

  &:active {
    background-color: color-mix(in srgb, currentColor 18%, transparent);
  }

  &:focus-visible {
    outline-offset: -6px;
  }
}

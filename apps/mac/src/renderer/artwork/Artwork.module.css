/* The negative margin cancels the view's gap, so that a collapsed frame takes no space. */
.frame {
  flex: 1 1 0;
  max-height: 260px;
  margin-bottom: calc(-1 * var(--space-4));
  container-type: size;
}

.drawing {
  width: 100%;
  height: calc(100cqh - var(--space-4));

  @container (height < 88px) {
    display: none;
  }
}

.eyebrow {
  display: block;
  overflow: hidden;
  color: var(--text-muted);
  font: 700 11px/16px var(--font-family);
  letter-spacing: 0.1em;
  text-overflow: ellipsis;
  text-transform: uppercase;
  white-space: nowrap;
}

.actions {
  display: flex;
  justify-content: space-between;
  padding: 10px var(--space-3);
}

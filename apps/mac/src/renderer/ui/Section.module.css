.section {
  display: flex;
  flex-direction: column;
  gap: var(--space-2);
}

.phone {
  display: flex;
  align-items: baseline;
  gap: var(--space-2);

  &::before {
    content: '';
    flex: none;
    width: 10px;
    height: 10px;
    border-radius: 50%;
    background: var(--green);
  }
}

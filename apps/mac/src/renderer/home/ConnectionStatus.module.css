.phone {
  position: relative;
  padding-inline-start: 18px;

  &::before {
    content: '';
    position: absolute;
    top: 5px;
    left: 0;
    width: 10px;
    height: 10px;
    border-radius: 50%;
    background: var(--green);
  }
}

.alerts {
  white-space: nowrap;
}

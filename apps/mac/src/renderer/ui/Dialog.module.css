.dialog[open] {
  display: grid;
  gap: var(--space-4);
  width: auto;
  max-width: none;
  margin: auto var(--space-3) var(--space-3);
  padding: var(--space-5) var(--space-4) var(--space-4);
  border: var(--border-width) solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
  color: inherit;
  text-align: start;
  animation: slide-in var(--duration-transition) ease-out;

  &::backdrop {
    background: rgb(0 0 0 / 55%);
  }
}

@keyframes slide-in {
  from {
    opacity: 0;
    translate: 0 var(--space-4);
  }
}

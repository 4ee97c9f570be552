.dottedLine {
  stroke-dasharray: 0 8;

  &[data-status='starting'] {
    animation: move-dots var(--duration-loop) linear infinite;
  }
}

@keyframes move-dots {
  to {
    stroke-dashoffset: -8;
  }
}

.dottedLine {
  stroke-dasharray: 0 8;

  &[data-status='starting'] {
    animation: move-dots 500ms linear infinite;
  }
}

@keyframes move-dots {
  to {
    stroke-dashoffset: -8;
  }
}

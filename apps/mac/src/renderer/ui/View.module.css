.view {
  display: flex;
  flex-direction: column;
  height: 100vh;
  timeline-scope: --content-scroll;
}

.header {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-3);
  height: 52px;
  padding-inline: var(--screen-margin);
  border-bottom: 1px solid transparent;
  animation: show-divider 1ms linear both;
  animation-timeline: --content-scroll;
  animation-range: 0 8px;
}

.title {
  flex: 1;
  font: var(--font-title);
  letter-spacing: -0.02em;
}

.content {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-4);
  padding: var(--space-1) 0 var(--space-4) var(--screen-margin);
  overflow-y: auto;
  outline-offset: -2px;
  scroll-padding-block: var(--space-4);
  scroll-timeline: --content-scroll;
  scrollbar-color: var(--control-outline) transparent;
  scrollbar-width: thin;

  /* A permanent scroll bar takes its width from the margin, not from the content. */
  > * {
    width: calc(100vw - 2 * var(--screen-margin));
  }

  &:has(+ .footer) {
    padding-bottom: var(--space-1);
  }
}

.footer {
  display: grid;
  gap: var(--space-2);
  padding: var(--space-3) var(--screen-margin) var(--space-4);
  border-top: 1px solid transparent;
  animation: show-divider 1ms linear both reverse;
  animation-timeline: --content-scroll;
  animation-range: calc(100% - 8px) 100%;

  > p {
    text-align: center;
  }
}

/* The header and the footer each show a divider only while content is scrolled under them. */
@keyframes show-divider {
  to {
    border-color: var(--divider);
  }
}

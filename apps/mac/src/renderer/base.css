:root {
  --font-display: 800 24px/28px var(--font-family);
  --font-title: 800 17px/22px var(--font-family);
  --font-strong: 600 14px/20px var(--font-family);
  --font-body: 400 14px/20px var(--font-family);
  --font-detail: 400 13px/18px var(--font-family);
  --font-caption: 400 12px/16px var(--font-family);
  /* Keeps a contrast of 3:1 on a card, in both themes. */
  --control-outline: color-mix(in srgb, var(--text-muted) 72%, var(--card));
  --duration-transition: 140ms;
  --duration-loop: 800ms;

  @media (prefers-reduced-motion: reduce) {
    --duration-transition: 0s;
    --duration-loop: 0s;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  overflow: hidden;
  background: var(--background);
  color: var(--text);
  font: var(--font-body);
  overflow-wrap: anywhere;
  text-wrap: pretty;
  cursor: default;
  user-select: none;
  -webkit-font-smoothing: antialiased;
}

button,
input,
select {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

ol,
ul {
  list-style: none;
}

svg {
  display: block;
  flex: none;
}

:focus-visible {
  outline: var(--border-width) solid var(--blue);
  outline-offset: 2px;
}

/* A heading takes the focus only so that a screen reader announces it. */
[tabindex='-1']:focus-visible {
  outline: none;
}

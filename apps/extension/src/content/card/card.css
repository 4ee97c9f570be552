/* An important declaration in a shadow root overrides the page's, important or not. */
:host {
  all: initial !important;
  display: contents !important;
  direction: ltr !important;
}

:host::before,
:host::after {
  content: none !important;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[popover] {
  display: flex;
  inset: auto;
  max-width: calc(100% - 16px);
  background: var(--card);
  color: var(--text);
  font: 14px/20px var(--font-family);
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}

.icon,
.shape {
  flex: none;
  width: 18px;
  height: 18px;
}

.shape {
  width: 16px;
  height: 16px;
}

:focus-visible {
  outline: 2px solid var(--blue);
  outline-offset: -4px;
}

.card {
  flex-direction: column;
  width: 380px;
  max-height: min(520px, 100% - 16px);
  overflow: hidden;
  border: 2px solid var(--border);
  border-radius: 12px;
  box-shadow: 0 12px 28px rgb(0 0 0 / 20%);
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 2px 2px 0 16px;
}

h2 {
  flex: 1;
  font-size: 12px;
  font-weight: 800;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.false h2 {
  color: var(--red);
}

.error header {
  color: var(--text-muted);
}

button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 6px solid transparent;
  border-radius: 14px;
  background: padding-box transparent;
  color: var(--text);
  cursor: pointer;
}

.content {
  overflow-y: auto;
  overscroll-behavior: contain;
  scrollbar-width: thin;
  /* A shadow shows that there is more to scroll to. The first layer covers it at the end. */
  background:
    linear-gradient(var(--card) 0 0) bottom / 100% 24px no-repeat local,
    linear-gradient(transparent, var(--divider)) bottom / 100% 24px no-repeat;
}

.quote {
  display: -webkit-box;
  margin: 0 16px 8px;
  overflow: hidden;
  color: var(--text-muted);
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.summary {
  margin: 0 16px 16px;
  font-size: 16px;
  font-weight: 650;
  line-height: 23px;
  letter-spacing: -0.01em;
}

.next-step {
  margin: -12px 16px 16px;
  color: var(--text-muted);
}

.source {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 15px 10px 16px;
  border-top: 1px solid var(--divider);
  color: inherit;
  text-decoration: none;
}

.source:hover,
button:hover {
  background-color: var(--inset);
}

.source:active,
button:active {
  background-color: var(--divider);
}

.source-number {
  flex: none;
  width: 24px;
  border-radius: 50%;
  background: var(--text);
  color: var(--card);
  font-size: 12px;
  font-weight: 700;
  line-height: 24px;
  text-align: center;
}

.source-text {
  flex: 1;
  min-width: 0;
}

.source-text p {
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.source-title {
  font-weight: 600;
}

.source-domain {
  color: var(--text-muted);
  font-size: 13px;
  line-height: 18px;
}

footer {
  padding: 10px 16px;
  border-top: 1px solid var(--divider);
  background: var(--background);
  color: var(--text-muted);
  font-size: 12px;
  line-height: 16px;
}

.indicator {
  right: 16px;
  bottom: 16px;
  align-items: center;
  gap: 3px;
  padding: 6px 12px;
  border: 1px solid var(--divider);
  border-radius: 10px;
  box-shadow: 0 2px 8px rgb(0 0 0 / 12%);
  color: var(--text-muted);
  font-size: 12px;
  font-weight: 600;
  pointer-events: none;
}

.indicator p {
  margin-left: 5px;
}

.indicator .shape {
  width: 10px;
  height: 10px;
}

@media (prefers-reduced-motion: no-preference) {
  [popover] {
    animation: fade 120ms ease-out;
  }

  .indicator .shape {
    animation: fade 600ms ease-in-out infinite alternate-reverse;
  }

  .indicator .shape:nth-child(2) {
    animation-delay: 200ms;
  }

  .indicator .shape:nth-child(3) {
    animation-delay: 400ms;
  }
}

/* In a small frame, the correction needs the room. */
@media (max-height: 240px) {
  .quote {
    display: none;
  }
}

@media print {
  [popover] {
    display: none;
  }
}

@keyframes fade {
  from {
    opacity: 0.25;
  }
}

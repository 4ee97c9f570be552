body {
  margin: 0;
  background: var(--inset);
  color: var(--text);
  font: 14px/1.45 var(--font-family);
}
main {
  display: grid;
  grid-template: minmax(0, 1fr) 17% / auto 1fr 1fr 256px;
  gap: 16px;
  box-sizing: border-box;
  min-width: 1200px;
  max-width: 1700px;
  height: clamp(700px, 100vh, 900px);
  margin: auto;
  padding: 20px;
}
iframe {
  border: 0;
}
h1 {
  margin: 0;
  font-size: 24px;
  font-weight: 800;
  letter-spacing: -0.03em;
  line-height: 1;
}
h2 {
  margin: 0;
  color: var(--text-muted);
  font-size: 11px;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
p {
  margin: 0;
  color: var(--text-muted);
  font-size: 13px;
}
button {
  padding: 6px 10px;
  border: 2px solid var(--border);
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.6;
}
button:disabled {
  opacity: 0.4;
  cursor: not-allowed;
}
.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  font-size: 13px;
}
.button-row button {
  flex: auto;
  padding-inline: 4px;
}
button.primary,
button[aria-expanded='true'] {
  border-color: var(--blue);
  background: var(--blue);
  color: var(--on-accent);
}
label {
  display: flex;
  justify-content: space-between;
  accent-color: var(--blue);
  cursor: pointer;
}
aside {
  display: flex;
  flex-direction: column;
  grid-area: 1 / 4 / 3;
  gap: 12px;
}
.panel,
.mac {
  display: flex;
  flex-direction: column;
  border: 2px solid var(--border);
  border-radius: 12px;
  background: var(--card);
}
.panel {
  gap: 8px;
  padding: 12px;
}
.phone {
  grid-row: 1 / 3;
  width: 390px;
  height: calc(100% - 16px);
  border: 8px solid var(--border);
  border-radius: 28px;
}
.mac {
  grid-column: 2 / 4;
  overflow: hidden;
}
.mac header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 4px 12px;
  border-bottom: 2px solid var(--border);
}
.mac header button {
  padding-block: 0;
}
.desktop {
  position: relative;
  flex: 1;
}
.desktop > * {
  position: absolute;
}
.article {
  width: 100%;
  height: 100%;
  background: Canvas;
}
.cursor {
  width: 16px;
  fill: #000;
  stroke: #fff;
  stroke-linejoin: round;
  pointer-events: none;
}
.cursor.pressed {
  fill: var(--blue);
}
.menu-window {
  top: 6px;
  right: 8px;
  width: 360px;
  height: min(620px, 100% - 12px);
  border-radius: 12px;
  outline: 1px solid var(--border);
  box-shadow: 0 8px 32px rgb(0 0 0 / 35%);
}
.log {
  grid-row: 2;
}
.log ol {
  margin: 0;
  padding: 0;
  overflow-y: auto;
  overflow-wrap: anywhere;
  list-style: none;
}
.log li:first-child {
  font-weight: 700;
  animation: highlight 600ms;
}
@keyframes highlight {
  from {
    color: var(--red);
  }
}

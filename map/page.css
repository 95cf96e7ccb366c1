/* page.js sets the custom properties. The page uses no MapLibre control, so it needs only these rules. */
body,
#map {
  position: fixed;
  inset: 0;
  margin: 0;
  overflow: hidden;
}

body {
  background: var(--ground-color);
  color: var(--text-color);
  font: 13px/16px var(--font-family);
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

canvas {
  position: absolute;
  outline: none;
  touch-action: none;
}

/* Keeps the status bar legible over labels. */
body::after {
  content: '';
  position: fixed;
  inset: 0 0 auto;
  height: var(--top-inset);
  background: linear-gradient(var(--shade-color) 35%, transparent);
  pointer-events: none;
}

footer {
  position: fixed;
  inset: auto 0 0;
  display: flex;
  align-items: flex-end;
  justify-content: space-between;
  gap: 12px;
  padding: 28px 16px 12px;
  background: linear-gradient(transparent, var(--shade-color));
  pointer-events: none;
}

small {
  color: var(--caption-color);
  font-size: 11px;
  line-height: 12px;
  text-align: right;
}

small span {
  white-space: nowrap;
}

#scale-bar {
  box-sizing: border-box;
  height: 7px;
  margin-top: 3px;
  border: 1px solid;
  background: repeating-linear-gradient(to right, currentColor 0 25%, transparent 25% 50%);
}

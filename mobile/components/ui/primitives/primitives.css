/* `:where` gives these no weight, so that every style of a component wins. */
:where(.box) {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  box-sizing: border-box;
  min-width: 0;
  min-height: 0;
  border: 0 solid;
}

:where(.text) {
  position: relative;
  box-sizing: border-box;
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  text-align: start;
  overflow-wrap: break-word;
}
:where(.text:not(.text > *)) {
  white-space: pre-wrap;
}
:where(.one-line) {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
:where(.clamped) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  max-width: 100%;
  overflow: clip;
}
:where(.selectable) {
  -webkit-user-select: text;
  user-select: text;
}

:where(.tappable) {
  margin: 0;
  padding: 0;
  background: none;
  touch-action: manipulation;
}
:where(.tappable:enabled, .link) {
  cursor: pointer;
}
.tappable:active {
  opacity: 0.75;
}
.shrinks:active {
  transform: scale(0.98);
}
.tappable:disabled {
  opacity: 0.5;
}

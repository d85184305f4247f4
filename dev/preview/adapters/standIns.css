.preview-fill {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
}

/* An iframe is transparent only if its color scheme matches that of its page. */
iframe.preview-fill {
  color-scheme: light;
}

.preview-camera {
  display: flex;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  background: #000;
}
.preview-camera img {
  object-fit: cover;
}
.preview-camera[data-torch='true'] img {
  filter: brightness(1.2);
}
.preview-photo-chooser {
  position: absolute;
  top: 70%;
  padding: 8px 16px;
  border-radius: 20px;
  background: #0009;
  color: #fff;
  font: 13px/18px var(--font-regular);
  cursor: pointer;
}

.preview-scanner img {
  opacity: 0.3;
}
.preview-scanner[data-torch='true'] img {
  opacity: 0.6;
}
.preview-labels {
  position: relative;
  display: flex;
  gap: 48px;
  box-sizing: border-box;
  width: 100%;
  padding: 0 calc(50% - 96px);
  overflow-x: auto;
  scrollbar-width: none;
}
.preview-label {
  display: flex;
  flex: 0 0 192px;
  flex-direction: column;
  box-sizing: border-box;
  min-width: 0;
  padding: 12px 12px 8px;
  border: 0;
  border-radius: 8px;
  background: #fff;
  color: #0c2a3a;
  text-align: center;
}
button.preview-label {
  cursor: pointer;
}
button.preview-label:active {
  opacity: 0.8;
}
.preview-label::before {
  content: '';
  width: 100%;
  height: 36px;
  margin-bottom: 6px;
  background:
    repeating-linear-gradient(90deg, #111 0 2px, #0000 2px 7px),
    repeating-linear-gradient(90deg, #111 0 1px, #0000 1px 11px),
    repeating-linear-gradient(90deg, #111 0 3px, #0000 3px 23px);
}
.preview-label > * {
  width: 100%;
  padding: 0;
  overflow: hidden;
  border: 0;
  text-align: center;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.preview-label :is(strong, input) {
  color: inherit;
  font: 14px/24px var(--font-semibold);
}
.preview-label input {
  border-radius: 6px;
  background: #eceff0;
}
.preview-label small {
  color: #526672;
  font: 12px/18px var(--font-regular);
}
.preview-label [data-text]::before {
  content: attr(data-text);
}

.preview-date-picker {
  display: flex;
  gap: 8px;
  margin-top: 8px;
}
.preview-date-picker input {
  flex: 1;
  min-width: 0;
  padding: 0 16px;
  border: 2px solid var(--accent);
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
  font: 15px var(--font-regular);
  outline: 0;
}

.preview-map {
  overflow: clip;
  isolation: isolate;
  background: light-dark(#ece8dd, #16262f);
  cursor: grab;
  touch-action: none;
  user-select: none;
}
.preview-map[data-interactive='false'] {
  pointer-events: none;
}
.preview-map-park {
  fill: light-dark(#d3e5c5, #17352d);
}
.preview-map-building {
  fill: light-dark(#ddd7c8, #203440);
}
.preview-map-tank {
  fill: light-dark(#c2dcea, #1a3f57);
}
.preview-map-road {
  fill: none;
  stroke: light-dark(#fff, #304855);
}
.preview-map-river {
  fill: none;
  stroke: light-dark(#aed3e8, #123650);
  stroke-width: 130;
}
.preview-map-marker {
  position: absolute;
  padding: 0;
  border: 0;
  background: none;
  transform: translate(-50%, -50%);
  cursor: pointer;
}
.preview-map-marker[aria-pressed='true'] {
  z-index: 1;
}
.preview-map-zoom {
  position: absolute;
  top: calc(50% - 48px);
  right: 12px;
  z-index: 2;
  display: grid;
  gap: 1px;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--border);
}
.preview-map-zoom button {
  width: 48px;
  height: 48px;
  border: 0;
  background: var(--surface);
  color: var(--text);
  font: 22px var(--font-regular);
  cursor: pointer;
}

/* On a device only the keyboard focuses a button. In a browser a click does too. */
:not(:focus-visible) {
  outline: none !important;
}

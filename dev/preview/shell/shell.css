:root {
  color-scheme: light dark;
}

.preview-shell {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  background: var(--background);
}
.preview-app {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.preview-button {
  min-height: 48px;
  padding: 0 24px;
  border: 0;
  border-radius: 26px;
  background: var(--accent);
  color: var(--onAccent);
  font: 15px var(--font-semibold);
  cursor: pointer;
}
.preview-button:active {
  opacity: 0.8;
}

.preview-field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 28px;
}
.preview-field :is(select, input[type='text']) {
  box-sizing: border-box;
  width: 176px;
  height: 36px;
  padding: 0 8px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
  color: var(--text);
  font: 13px var(--font-regular);
}
.preview-field input[type='checkbox'] {
  width: 20px;
  height: 20px;
  accent-color: var(--accent);
}

:is(.preview-menu, .preview-dialog) h3 {
  margin: 0;
  color: var(--accent);
  font: 12px/16px var(--font-semibold);
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
:is(.preview-dialog, .preview-second-tab) h2 {
  margin: 0;
  font: 24px/30px var(--font-semibold);
}

.preview-menu {
  color: var(--text);
  font: 13px/18px var(--font-regular);
}
.preview-toolbar {
  display: flex;
  align-items: center;
  padding-left: 16px;
  background: #000;
  color: #a9bfcb;
  font-size: 12px;
  white-space: nowrap;
}
.preview-toolbar span {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
}
.preview-toolbar button {
  height: 32px;
  padding: 0 16px;
  border: 0;
  background: none;
  color: #fff;
  font: 12px var(--font-semibold);
  cursor: pointer;
}
.preview-toolbar button[data-active='true'] {
  background: #ffa35c;
  color: #1f1204;
}
.preview-panel {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 12px;
  max-height: 40vh;
  padding: 12px;
  overflow-y: auto;
  background: var(--background);
}
.preview-panel > * {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.preview-panel .preview-button {
  min-height: 40px;
  font-size: 13px;
}
.preview-panel output {
  color: var(--muted);
}

.preview-dialog {
  box-sizing: border-box;
  width: 480px;
  padding: 24px;
  border: 0;
  border-radius: 28px;
  background: var(--background);
  color: var(--text);
  font: 15px/22px var(--font-regular);
  overflow-wrap: anywhere;
}
.preview-dialog::backdrop {
  background: #061821b3;
}
.preview-dialog form {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.preview-dialog :is(dl, pre, .preview-file) {
  margin: 0;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  text-decoration: none;
  white-space: pre-wrap;
}
.preview-dialog dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 8px 16px;
}
.preview-dialog dd {
  margin: 0;
}
.preview-dialog :is(dt, small) {
  display: block;
  color: var(--muted);
}
.preview-dialog img {
  max-height: 50vh;
  object-fit: contain;
}
.preview-document {
  position: relative;
  height: 50vh;
  margin: 0 -12px;
}

/* The delay hides the message during a reload, when the old page still holds the lock. */
.preview-second-tab {
  max-width: 360px;
  margin: auto;
  padding: 24px;
  color: var(--text);
  font: 15px/22px var(--font-regular);
  text-align: center;
  animation: preview-appear 0s 0.7s backwards;
}
@keyframes preview-appear {
  from {
    visibility: hidden;
  }
}

/* A covered screen keeps its layout, as on a phone. Otherwise its list loses the scroll position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

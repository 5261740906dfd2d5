.workbench {
  --accent: #f5b800;
  --border: #d9d1c4;
  --muted-background: #f5f2ed;
  --secondary-text: #5c564e;

  flex: 1;
  display: flex;
  justify-content: safe center;
  gap: 40px;
  padding: 0 24px;
  overflow-x: auto;
  background: #ebe6dd;
  color: #2a2520;
  font:
    13px/18px system-ui,
    sans-serif;
}

.phone-frame {
  --screen-radius: 48px;

  position: relative;
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #17140f;
  border-radius: calc(var(--screen-radius) + 10px);
  background: #17140f;
  box-shadow: 0 24px 60px #2a252040;
}

.phone-frame[data-size='small'] {
  --screen-radius: 14px;

  width: 320px;
  height: 568px;
}

.phone-frame iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: var(--screen-radius);
}

/* Covers the antialiased corners, where the page's white canvas shows through. */
.phone-frame::after {
  content: '';
  position: absolute;
  inset: -2px;
  border: 3px solid #17140f;
  border-radius: calc(var(--screen-radius) + 2px);
  pointer-events: none;
}

.workbench aside {
  flex: 0 1 700px;
  min-width: 320px;
  padding: 32px 4px;
  overflow-y: auto;
}

.workbench :is(h1, h2, p) {
  width: 100%;
  margin: 0;
}

.workbench h1 {
  font-size: 22px;
  line-height: 28px;
}

.workbench h2 {
  font-size: 15px;
}

.workbench .note {
  color: var(--secondary-text);
  font-size: 12px;
  font-weight: 400;
}

.workbench [role='alert'] {
  order: 1;
  color: #d32b2b;
}

.workbench .sections {
  margin-top: 18px;
  columns: 310px;
  column-gap: 12px;
}

.workbench section {
  display: flex;
  flex-wrap: wrap;
  gap: 10px 8px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 18px;
  background: #fff;
  break-inside: avoid;
}

.workbench section[data-highlighted='true'] {
  animation: highlight 3s ease-in;
}

@keyframes highlight {
  from {
    box-shadow: inset 0 0 0 3px var(--accent);
  }
}

.workbench button {
  flex: auto;
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.workbench button:hover {
  background: var(--muted-background);
}

.workbench button:disabled {
  opacity: 0.45;
  cursor: progress;
}

.workbench fieldset {
  width: 100%;
  margin: 0;
  padding: 0;
  border: 0;
}

.workbench legend {
  padding: 0 0 4px;
  color: var(--secondary-text);
  font-size: 12px;
}

.workbench .options {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: var(--muted-background);
}

.workbench .options label {
  position: relative;
  flex: auto;
  padding: 6px 4px;
  border-radius: 8px;
  text-align: center;
}

.workbench .options label:has(:checked) {
  background: var(--accent);
}

.workbench .options input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  appearance: none;
  cursor: pointer;
}

.workbench .messages {
  width: 100%;
  height: 164px;
  padding: 4px 12px;
  overflow-y: auto;
  border-radius: 10px;
  background: var(--muted-background);
}

.workbench .messages summary {
  padding: 6px 0;
  font-weight: 600;
  cursor: pointer;
}

.workbench .messages p {
  padding-bottom: 8px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

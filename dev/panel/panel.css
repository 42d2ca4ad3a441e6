:root {
  --accent: #8dc28a;
  --card: #1e2024;
  --control: #2b2e34;
  --muted: #a3a8af;
}

body {
  margin: 0;
  background: #0b0c0d;
  color: #fff;
  font: 13px/1.4 Roboto, sans-serif;
}

.page {
  display: flex;
  height: 100vh;
}

.stage {
  position: relative;
  flex: 1;
  overflow: hidden;
  background: radial-gradient(closest-side, #17211c, transparent);
}

.stage iframe {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  border: 0;
  background: #151718;
  box-shadow: 0 0 0 9px #000, 0 0 0 11px #34383d, 0 30px 80px rgb(0 0 0 / 60%);
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 280px;
  padding: 20px;
  overflow-y: auto;
  border-left: 1px solid var(--card);
  background: #131516;
}

.panel h1 {
  margin: 0;
  font-size: 18px;
  font-weight: 800;
}

.panel p {
  margin: 2px 0 0;
  color: var(--muted);
}

.panel h2 {
  margin: 0 0 4px;
  color: var(--accent);
  font-size: 11px;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}

.panel section {
  padding: 10px 12px 8px;
  border-radius: 12px;
  background: var(--card);
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 30px;
  color: #d9dde2;
  overflow-wrap: anywhere;
}

.panel button,
.panel select {
  border: 0;
  border-radius: 8px;
  background: var(--control);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.panel select {
  width: 156px;
  padding: 4px 6px;
}

.panel select[data-changed='true'] {
  background: #1a3326;
  color: var(--accent);
}

.panel button {
  flex: auto;
  padding: 8px;
  font-weight: 600;
}

.panel button:hover {
  filter: brightness(1.2);
}

.actions,
.segments {
  display: flex;
  gap: 8px;
}

.actions button {
  flex: 1;
}

.segments {
  gap: 2px;
  padding: 3px;
  border-radius: 10px;
  background: var(--card);
}

.segments button {
  background: none;
}

.segments button[aria-pressed='true'] {
  background: var(--accent);
  color: #1a1a1a;
}

/* The panels beside the phone. */

.panel {
  display: grid;
  gap: 14px;
  color: #ececec;
  font:
    15px/1.35 AtkinsonHyperlegibleNext_500Medium,
    sans-serif;
  accent-color: #ffb000;
}

.panel :is(h1, h2, strong) {
  margin: 0;
  font-family: AtkinsonHyperlegibleNext_800ExtraBold, sans-serif;
  font-weight: normal;
}

.panel h1 {
  font-size: 24px;
}

.panel h2 {
  color: #ffb000;
  font-size: 13px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.panel p {
  margin: 0;
  overflow-wrap: anywhere;
}

.panel a,
.panel [role='alert'] {
  color: #ffb000;
}

.panel .hint {
  color: #a8a8a8;
}

.panel section {
  display: grid;
  gap: 10px;
  padding: 14px 16px;
  border: 1px solid #2e2e2e;
  border-radius: 16px;
  background: #1d1d1d;
}

.panel article {
  display: grid;
  gap: 2px;
  padding-top: 10px;
  border-top: 1px solid #2e2e2e;
}

.panel label {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  min-height: 26px;
}

.panel .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.panel :is(button, select, input[type='datetime-local']) {
  padding: 6px 10px;
  border: 1px solid #4a4a4a;
  border-radius: 10px;
  background: #292929;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.panel button {
  flex: 1 1 auto;
}

.panel :is(button, select):hover {
  border-color: #ffb000;
}

.panel button:is(.primary, [aria-pressed='true']) {
  border-color: #ffb000;
  background: #ffb000;
  color: #000;
}

.panel input[type='checkbox'] {
  width: 20px;
  height: 20px;
  margin: 0;
  cursor: pointer;
}

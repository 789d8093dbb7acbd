/* What the operating system draws over the app. */

.phone-overlay {
  color: #fff;
  font:
    16px/1.2 system-ui,
    sans-serif;
  pointer-events: none;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.6);
  font-size: clamp(13px, var(--inset-top) * 0.3, 17px);
  font-weight: 600;
}

.island,
.home-indicator {
  position: absolute;
  left: 50%;
  border-radius: 99px;
  translate: -50%;
}

.island {
  top: 11px;
  width: 122px;
  height: 34px;
  border: 1px solid #1f1f1f;
  background: #000;
}

.home-indicator {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #fff;
}

.lock-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: calc(var(--inset-top) + 40px) 12px calc(var(--inset-bottom) + 12%);
  background: #000;
  pointer-events: auto;
}

.lock-screen header {
  margin-bottom: auto;
  font-size: 20px;
  text-align: center;
}

.lock-screen time {
  display: block;
  font-size: 92px;
}

.lock-card {
  display: grid;
  gap: 10px;
  padding: 14px 16px;
  border: 2px solid #6b6b6b;
  border-radius: 24px;
  font:
    20px/1.15 AtkinsonHyperlegibleNext_500Medium,
    sans-serif;
}

.lock-card strong {
  font-family: AtkinsonHyperlegibleNext_800ExtraBold, sans-serif;
  font-weight: normal;
}

.lock-card .row {
  display: flex;
  flex-wrap: wrap;
  gap: 0 12px;
  align-items: center;
  justify-content: space-between;
}

.lock-card .accent {
  color: #ffb000;
}

.lock-card .progress {
  height: 10px;
  border-radius: 99px;
  background: #2b2b2b;
}

.lock-card .progress div {
  height: 100%;
  border-radius: inherit;
  background: #ffb000;
}

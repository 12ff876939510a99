.preview,
.phone {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: hidden;
}

.phone {
  flex-direction: column;
  /* On a phone, a double tap or a swipe selects no text. */
  user-select: none;
}

/* A multiline input grows with its text, as on a phone. */
.phone textarea {
  field-sizing: content;
}

/*
 * A covered screen keeps its layout, as on a phone. The browser's stack navigator sets
 * `display: none`, under which FlashList measures every row as 0 high and mounts them all.
 */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.with-panel {
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #e4e1dc;
}

.with-panel .phone,
.dev-panel {
  flex: none;
  height: min(844px, 100vh - 32px);
}

.with-panel .phone {
  width: 390px;
  border-radius: 28px;
  box-shadow: 0 12px 40px #0003;
}

.dev-panel,
.system-message {
  font:
    13px/18px Inter_400Regular,
    system-ui,
    sans-serif;
}

.dev-panel {
  width: 440px;
  overflow-y: auto;
  color: #1b1e24;
  accent-color: #c2410c;
}

.dev-panel h1,
.dev-panel h2 {
  margin: 0;
  font:
    15px/20px Inter_700Bold,
    system-ui,
    sans-serif;
}

.dev-panel p {
  margin: 0;
  color: #555b66;
}

.dev-panel section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin-top: 12px;
  padding: 14px 16px;
  border-radius: 14px;
  background: #faf9f7;
}

.dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.dev-panel .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.dev-panel button,
.dev-panel select,
.system-message button {
  max-width: 240px;
  padding: 6px 10px;
  border: 1px solid #d5d3cf;
  border-radius: 8px;
  background: #fff;
  color: #1b1e24;
  font: inherit;
  cursor: pointer;
}

.system-message {
  position: absolute;
  inset: auto 12px 12px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 14px;
  background: #1b1e24;
  color: #fff;
  white-space: pre-line;
}

.system-message span {
  overflow-wrap: anywhere;
}

.tab-notice {
  position: fixed;
  inset: 40% 20px auto;
  max-width: 420px;
  margin: auto;
  font:
    16px/24px system-ui,
    sans-serif;
  text-align: center;
  /* A single tab gets the lock before the notice appears. */
  animation: stay-hidden 1s;
}

@keyframes stay-hidden {
  from,
  to {
    visibility: hidden;
  }
}

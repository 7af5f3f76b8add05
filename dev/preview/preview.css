html,
body,
#app {
  height: 100%;
}

#app {
  display: flex;
  overflow: hidden;
}

body * {
  font-family: Roboto, 'Noto Sans Telugu', 'Noto Sans Devanagari', sans-serif !important;
  scrollbar-width: none;
}

/* On a phone, text in a row does not shrink unless its style says so. */
:where(div[dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

input,
textarea {
  outline: none;
}

#demo-panel {
  display: none;
}

.date-input {
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  color: var(--foreground);
  color-scheme: light dark;
}

@media (min-width: 900px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    padding-right: 360px;
    background: var(--border);
  }

  /* The transform makes the body the containing block of modals, which are fixed-position. */
  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 24px;
    box-shadow: 0 20px 50px #0f172a33;
    transform: translateZ(0);
  }

  #app,
  [aria-modal][role='dialog'] > div {
    border-radius: 24px;
    overflow: hidden;
  }

  #demo-panel {
    position: absolute;
    top: 0;
    left: calc(100% + 40px);
    display: grid;
    gap: 12px;
    width: 320px;
    max-height: 100%;
    overflow-y: auto;
    color: var(--foreground);
  }

  #demo-panel section {
    display: grid;
    gap: 10px;
    padding: 16px 20px;
    border-radius: 16px;
    background: var(--card);
  }

  #demo-panel h2,
  #demo-panel small {
    display: block;
    color: var(--muted-foreground);
    font-size: 13px;
  }

  #demo-panel strong {
    user-select: all;
  }

  #demo-panel .sms-code {
    font-size: 32px;
    letter-spacing: 4px;
  }
}

/* See emulateFontScale.ts. */
[style*='--scaled-font-size'] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

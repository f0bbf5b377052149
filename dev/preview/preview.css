@font-face {
  font-family: 'Comfortaa-Bold';
  src: url('../../src/assets/fonts/Comfortaa-Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  color-scheme: light dark;
  background: light-dark(#dce4e3, #2a3334);
  font:
    14px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
}

/* The body is the phone's screen. Its transform confines fixed-position modals to it. */
body {
  position: relative;
  height: 100dvh;
  margin: 0;
  transform: translateZ(0);
}

body > :not(#tools, script) {
  position: absolute;
  inset: 0;
  display: flex;
  overflow: clip;
  border-radius: inherit;
  transform: translateZ(0);
  pointer-events: none;

  > * {
    pointer-events: auto;
  }

  * {
    scrollbar-width: none;
  }
}

/* A covered screen keeps its layout and scroll offsets, as on a phone. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

.status-bar,
.home-indicator {
  position: absolute;
  z-index: 1;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 8%;
  font-size: 15px;
  font-weight: 600;
}

.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.system-banner {
  position: absolute;
  inset: 6px 12px auto;
  z-index: 2;
  overflow: hidden;
  padding: 8px 16px;
  border-radius: 20px;
  background: #000;
  color: #fff;
  text-align: center;
  text-overflow: ellipsis;
  white-space: nowrap;
  pointer-events: none;
  animation: hide-banner 0.2s 3s forwards;

  &::before {
    content: attr(data-text);
  }
}

@keyframes hide-banner {
  to {
    opacity: 0;
  }
}

.controls {
  position: absolute;
  inset: 100% 0 auto;
  display: grid;
  align-content: start;
  gap: 12px;
  padding: 16px;

  fieldset {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px 12px;
    min-width: 0;
    margin: 0;
    border: 1px solid #718583;
    border-radius: 12px;
  }

  legend {
    font-weight: 600;
  }

  button,
  select,
  input {
    padding: 4px 8px;
    font: inherit;
  }

  [role='log'] {
    display: grid;
    gap: 4px;
    overflow-wrap: anywhere;
    white-space: pre-line;
  }
}

@media (min-width: 760px) {
  body {
    width: var(--screen-width);
    height: min(var(--screen-height), 100dvh - 32px);
    margin: 16px 0 0 calc(50% - 370px);
    border-radius: var(--screen-radius);
    box-shadow: 0 0 0 8px #0b0f10;
  }

  .controls {
    inset: 0 auto 0 100%;
    width: 320px;
    padding: 0 0 0 32px;
    overflow-y: auto;
  }
}

body {
  margin: 0;
  /* A pinch belongs to the app, as on a phone. */
  touch-action: pan-x pan-y;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  overflow: hidden;
}

.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: light-dark(#dce5e9, #22333b);
  color: light-dark(#10232b, #e8f0f3);
  font:
    15px/22px system-ui,
    sans-serif;

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100dvh - 48px);
    border: 8px solid #04090b;
    border-radius: 20px;
  }

  aside {
    width: 280px;
  }

  h1 {
    font-size: 20px;
  }

  button {
    min-height: 44px;
    padding: 0 16px;
    font: inherit;
  }
}

.date-picker {
  min-height: 48px;
  padding: 0 12px;
  font:
    16px system-ui,
    sans-serif;
}

.pdf-view {
  flex: 1 1 0;
  overflow-y: auto;

  canvas {
    display: block;
    width: 100%;
    margin-bottom: 8px;
  }
}

/* A native multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* The app draws its own focus outline around an input. */
input[dir],
textarea {
  outline: none;
}

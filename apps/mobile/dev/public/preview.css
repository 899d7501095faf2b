html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: #101418;
}
#root {
  display: flex;
}

/* A phone draws no focus ring around a text input; the app's fields show focus themselves. */
#root input:not([type='checkbox']),
#root textarea {
  outline: none;
}

/*
 * A phone matches the weight of a fallback font (Arabic, Chinese, ...) to the weight in the font
 * file. A browser needs it declared, and must not embolden the bold Inter files a second time.
 */
[style*='Inter_600'],
[style*='Inter_700'],
[style*='Inter_800'] {
  font-weight: 700 !important;
  font-synthesis-weight: none;
}

/*
 * On a phone, a screen keeps its layout below the next screen of the stack. With `display: none`,
 * a FlashList measures its rows as empty and mounts all of them.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body.framed > div[style*='safe-area-inset'] {
  padding: 54px 0 26px !important;
}

.workbench,
.mail-banner {
  color: #f7fafc;
  font:
    14px/1.4 system-ui,
    sans-serif;
  color-scheme: dark;
}
.workbench {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: safe center;
  justify-content: center;
  padding: 12px;
  overflow: auto;
  background: #0a0d10;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  overflow: hidden;
  border: 10px solid #2b343d;
  border-radius: 56px;
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
  color-scheme: normal;
}
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  border-radius: 20px;
  translate: -50%;
  pointer-events: none;
}
.phone::before {
  top: 11px;
  width: 120px;
  height: 34px;
  background: #000;
}
.phone::after {
  bottom: 8px;
  width: 136px;
  height: 5px;
  background: #8d9aa5;
}

.panel {
  display: grid;
  flex: none;
  gap: 12px;
  width: 320px;
}
.panel section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border: 1px solid #26313a;
  border-radius: 14px;
  background: #151c22;
}
.panel h2 {
  margin: 0;
  color: #8d9aa5;
  font-size: 11px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.panel p {
  margin: 0;
  color: #b8c4cc;
}
.panel label,
.panel .row {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}
.panel button,
.panel select,
.mail-banner button {
  padding: 6px 10px;
  border: 1px solid #26313a;
  border-radius: 8px;
  color: inherit;
  background: #1e2830;
  font: inherit;
  cursor: pointer;
}
.panel button {
  flex: 1;
}
.panel select {
  width: 150px;
}

.mail-banner {
  position: fixed;
  z-index: 10000;
  inset: 8px 8px auto;
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding: 10px 14px;
  border: 1px solid #26313a;
  border-radius: 14px;
  background: #151c22;
}

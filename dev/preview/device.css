/* Insets by window size: a small phone, a phone with a camera cutout, its landscape, a tablet. */
:root {
  --inset-top: 20px;
  --inset-side: 0px;
  --inset-bottom: 0px;
}

@media (min-height: 700px) {
  :root {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }
}

@media (max-height: 500px) {
  :root {
    --inset-top: 0px;
    --inset-side: 47px;
    --inset-bottom: 21px;
  }
}

@media (min-width: 700px) and (min-height: 700px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 20px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #151718;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

#root * {
  font-family: Roboto, sans-serif !important;
  scrollbar-width: none;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) var(--inset-side) var(--inset-bottom) !important;
}

/* native-stack hides a covered screen with `display: none`, where FlashList mounts every row. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The status bar's clock and the home indicator. */
body::before,
body::after {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

body::before {
  content: '9:41';
  top: 0;
  left: calc(var(--inset-top) * 0.8);
  height: var(--inset-top);
  overflow: hidden;
  color: #fff;
  font: 600 clamp(12px, var(--inset-top) / 3, 16px) / calc(var(--inset-top) * 1.1) Roboto;
}

body::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: rgb(255 255 255 / 70%);
}

/* The page, and the phone in its middle. #root holds the app. */

html body {
  display: grid;
  grid-template: 'controls phone outputs' auto / minmax(300px, 400px) auto minmax(220px, 320px);
  gap: 40px;
  align-items: start;
  justify-content: center;
  box-sizing: border-box;
  height: auto;
  min-height: 100%;
  margin: 0;
  padding: 28px;
  overflow: auto;
  background: #141414;
  color-scheme: dark;
}

html #root,
.phone-overlay {
  position: sticky;
  top: 28px;
  grid-area: phone;
  width: var(--phone-width);
  height: var(--phone-height);
  border-radius: calc(var(--inset-top) * 0.8);
  overflow: clip;
}

html #root {
  background: #000;
  box-shadow:
    0 0 0 8px #050505,
    0 0 0 10px #3d3d3d;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures it. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/*
 * React Native Web marks text with dir="auto" and ignores maxFontSizeMultiplier. As on a phone,
 * icons, tab labels, figures and screen titles keep their size.
 */
.large-text
  #root
  [dir='auto']:not(
    input,
    textarea,
    [style*='material-community'],
    [role='tab'] *,
    [style*='font-size: 28px'],
    [style*='font-size: 36px'],
    [style*='font-size: 64px']
  ) {
  zoom: 1.3;
}

.large-text #root :is(input, textarea) {
  font-size: 26px;
}

/* A phone's scroll indicators take no room. */
#root * {
  scrollbar-width: none;
}

/* In a window of phone size, only the phone shows. */
@media (width < 600px) {
  html body {
    grid-template: 'phone' auto / auto;
    padding: 0;
    overflow: hidden;
    background: #000;
  }

  html #root,
  .phone-overlay {
    top: 0;
    border-radius: 0;
    box-shadow: none;
  }

  body .panel {
    display: none;
  }
}

@font-face {
  font-family: 'Metropolis-Regular';
  src: url('../src/assets/fonts/Metropolis-Regular.otf');
  font-display: swap;
}

@font-face {
  font-family: 'Metropolis-SemiBold';
  src: url('../src/assets/fonts/Metropolis-SemiBold.otf');
  font-display: swap;
}

@font-face {
  font-family: 'Metropolis-Bold';
  src: url('../src/assets/fonts/Metropolis-Bold.otf');
  font-display: swap;
}

@font-face {
  font-family: 'Metropolis-ExtraBold';
  src: url('../src/assets/fonts/Metropolis-ExtraBold.otf');
  font-display: swap;
}

@font-face {
  font-family: 'DejaVuSans';
  src: url('../src/assets/fonts/DejaVuSans.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'DejaVuSans-Bold';
  src: url('../src/assets/fonts/DejaVuSans-Bold.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'DejaVuSans-Oblique';
  src: url('../src/assets/fonts/DejaVuSans-Oblique.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'DejaVuSans-BoldOblique';
  src: url('../src/assets/fonts/DejaVuSans-BoldOblique.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'DejaVuSansMono';
  src: url('../src/assets/fonts/DejaVuSansMono.ttf');
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background: #fff176;
  -webkit-font-smoothing: antialiased;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #121212;
  }
}

#root {
  display: flex;
}

* {
  scrollbar-color: var(--outline) transparent;
  scrollbar-width: thin;
}

div:has(> .list-cell) {
  reading-flow: source-order;
}

/* Without a gap, the focus ring disappears into a black button. */
:is(button, [role='tab'], [role='radio']):focus-visible {
  outline-offset: 2px;
  z-index: 1;
}

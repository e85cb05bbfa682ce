const { light } = require('./src/theme/palettes.json');
const fontFamilies = require('./src/theme/fontFamilies.json');

// Metropolis has no Greek or Cyrillic, and a browser's fallback for these would not be bold.
const BOLD_FONT_NAMES = ['strong', 'heading', 'display'];

const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value, key)]));

module.exports = {
  content: ['./App.tsx', './{src,web,dev}/**/*.{ts,tsx}'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    // Each colour is a variable that ColorScope sets from the light or dark palette.
    colors: { transparent: 'transparent', ...mapValues(light, (_, name) => `var(--${name})`) },
    fontFamily: mapValues(fontFamilies, (family, name) =>
      BOLD_FONT_NAMES.includes(name)
        ? [family, fontFamilies['question-bold'], 'sans-serif']
        : [family, 'sans-serif'],
    ),
  },
};

const { light } = require('./src/theme/palettes.json');
const fontFamilies = require('./src/theme/fontFamilies.json');

const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value, key)]));

module.exports = {
  content: ['./App.tsx', './{src,web,dev}/**/*.{ts,tsx}'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    // Each colour is a variable that ColorScope sets from the light or dark palette.
    colors: { transparent: 'transparent', ...mapValues(light, (_, name) => `var(--${name})`) },
    fontFamily: mapValues(fontFamilies, family => [family, 'sans-serif']),
  },
};

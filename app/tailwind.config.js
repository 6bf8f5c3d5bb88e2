const {borderRadius, spacing} = require('tailwindcss/defaultTheme');
const palette = require('./src/theme/palette.json');

const mapValues = (scale, change) =>
  Object.fromEntries(Object.entries(scale).map(([name, value]) => [name, change(value, name)]));

// Only text is left in rem, so that a browser's text size works as a phone's does.
const inPixels = scale =>
  mapValues(scale, size => size.replace(/^(.+)rem$/, (_size, rem) => `${rem * 16}px`));

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    // Replacing the colours, not extending them, leaves tokens as the only ones that screens can name.
    colors: {
      transparent: 'transparent',
      ...mapValues(palette.light, (_value, token) => `var(--${token})`),
    },
    spacing: inPixels(spacing),
    borderRadius: inPixels(borderRadius),
  },
};

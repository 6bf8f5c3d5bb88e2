const palette = require('./src/theme/palette.json');

const tokens = Object.keys(palette.light).map(token => [token, `var(--${token})`]);

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  // Replacing the colours, not extending them, leaves tokens as the only ones that screens can name.
  theme: {colors: {transparent: 'transparent', ...Object.fromEntries(tokens)}},
};

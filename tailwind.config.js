const { DARK_COLORS, LIGHT_COLORS } = require('./src/shared/ui/theme/tokens');

function buildColorVariables(colors) {
  return Object.fromEntries(Object.entries(colors).map(([token, value]) => [`--${token}`, value]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  presets: [require('nativewind/preset')],
  content: { relative: true, files: ['./App.tsx', './src/**/*.tsx'] },
  // Identifiers in the source that Tailwind reads as classes without a native style.
  blocklist: ['!block', 'block', 'contents', 'filter', 'inline', 'static'],
  corePlugins: { accentColor: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(LIGHT_COLORS).map(token => [token, `var(--${token})`])),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': buildColorVariables(LIGHT_COLORS),
        '@media (prefers-color-scheme: dark)': { ':root': buildColorVariables(DARK_COLORS) },
      }),
  ],
};

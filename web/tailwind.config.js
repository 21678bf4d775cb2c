/** @type {import('tailwindcss').Config} */
module.exports = {
  presets: [require('@oriole/client/tailwind-preset')],
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', '../dev/web/*.tsx'] },
  // A `dark` class on a charcoal surface switches the controls inside it.
  darkMode: 'selector',
  plugins: [({ addVariant }) => addVariant('starting', '@starting-style')],
  theme: {
    extend: {
      fontFamily: { sans: ['"Inter Variable"', 'system-ui', 'sans-serif'] },
    },
  },
};

const path = require('node:path');

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the dev entry points run Metro from their own directories.
  content: [path.join(__dirname, '{app,src}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset'), require('@oriole/client/tailwind-preset')],
  darkMode: 'class',
};

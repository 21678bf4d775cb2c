const { color, radius, shadow, size, spacing, typography } = require('./src/design/tokens.json');

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const toPixels = (value) => `${value}px`;

function mapTokens(group, toValue = (value) => value) {
  return Object.fromEntries(Object.entries(group).map(([name, value]) => [toKebabCase(name), toValue(value)]));
}

function toFontSize({ fontSize, lineHeight, fontWeight, letterSpacing }) {
  return [
    toPixels(fontSize),
    { lineHeight: toPixels(lineHeight), fontWeight, letterSpacing: letterSpacing && toPixels(letterSpacing) },
  ];
}

const { light, dark, ...brandColors } = color;
const scalarSizes = Object.fromEntries(Object.entries(size).filter(([, value]) => typeof value === 'number'));

/** @type {import('tailwindcss').Config} */
module.exports = {
  theme: {
    // Replaces Tailwind's palette, so that a class can only name a token.
    colors: {
      transparent: 'transparent',
      current: 'currentColor',
      ...mapTokens(brandColors),
      ...mapTokens(light),
      dark: mapTokens(dark),
    },
    extend: {
      textColor: {
        secondary: light.textSecondary,
        muted: light.textMuted,
        accent: light.textAccent,
        inverse: dark.text,
        'dark-muted': dark.textMuted,
      },
      borderColor: { DEFAULT: light.hairline },
      fontSize: mapTokens(typography.scale, toFontSize),
      borderRadius: mapTokens(radius, toPixels),
      boxShadow: mapTokens(shadow),
      spacing: {
        gutter: toPixels(spacing.gutter),
        section: toPixels(spacing.section),
        'desktop-gutter': toPixels(spacing.desktopGutter),
        ...mapTokens(scalarSizes, toPixels),
        ...mapTokens(size.desktop, toPixels),
      },
    },
  },
};

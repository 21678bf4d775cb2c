import { colors } from '.';

const { light, dark } = colors;

/** WCAG 2's relative luminance of `#RRGGBB`. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getMinContrast(foreground: string, backgrounds: string[]): number {
  return Math.min(...backgrounds.map((background) => getContrast(foreground, background)));
}

test.each(['text', 'textSecondary', 'textMuted', 'textAccent', 'error'])('%s is AA on the light surfaces', (name) => {
  const { background, surface, surfaceMuted, surfaceSelected, banner, secondary, errorBackground } = light;
  const backgrounds = [background, surface, surfaceMuted, surfaceSelected, banner, secondary, errorBackground];

  expect(getMinContrast(light[name], backgrounds)).toBeGreaterThanOrEqual(4.5);
});

test('success is AA on white and on its own tint', () => {
  expect(getMinContrast(light.success, [light.background, light.successBackground])).toBeGreaterThanOrEqual(4.5);
});

test.each(['text', 'textMuted', 'textAccent', 'error', 'success'])('%s is AA on the charcoal surfaces', (name) => {
  const { background, surface, secondary, banner, errorBackground, successBackground } = dark;
  const backgrounds = [background, surface, secondary, banner, errorBackground, successBackground];

  expect(getMinContrast(dark[name], backgrounds)).toBeGreaterThanOrEqual(4.5);
});

test("a control's outline has a contrast of 3", () => {
  const backgrounds = [light.background, light.surface, dark.background, dark.surface];

  expect(getMinContrast(light.controlBorder, backgrounds)).toBeGreaterThanOrEqual(3);
});

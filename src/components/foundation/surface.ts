import { colors } from '@oriole/client/design';
import { createContext, useContext } from 'react';

export type Surface = 'light' | 'dark';
export type Tone = 'default' | 'secondary' | 'muted' | 'accent' | 'error' | 'success' | 'brand' | 'onBrand' | 'inverse';

const SurfaceContext = createContext<Surface>('light');

/** Tells the components below it which background they stand on. */
export const SurfaceProvider = SurfaceContext.Provider;

export function useSurface(): Surface {
  return useContext(SurfaceContext);
}

const FIXED_TONE_COLORS = { brand: colors.brand, onBrand: colors.onBrand, inverse: colors.dark.text };

const TONE_COLORS: Record<Surface, Record<Tone, string>> = {
  light: {
    ...FIXED_TONE_COLORS,
    default: colors.light.text,
    secondary: colors.light.textSecondary,
    muted: colors.light.textMuted,
    accent: colors.light.textAccent,
    error: colors.light.error,
    success: colors.light.success,
  },
  dark: {
    ...FIXED_TONE_COLORS,
    default: colors.dark.text,
    secondary: colors.dark.textMuted,
    muted: colors.dark.textMuted,
    accent: colors.dark.textAccent,
    error: colors.dark.error,
    success: colors.dark.success,
  },
};

export function useToneColor(tone: Tone): string {
  return TONE_COLORS[useSurface()][tone];
}

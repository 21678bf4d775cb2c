import { useSurface, type Surface, type Tone } from './surface';

export type StatusTone = 'neutral' | 'brand' | 'warning' | 'success' | 'error' | 'inverse';

interface StatusStyle {
  backgroundClass: string;
  contentTone: Tone;
}

const STATUS_STYLES: Record<Surface, Record<StatusTone, StatusStyle>> = {
  light: {
    neutral: { backgroundClass: 'bg-surface-muted', contentTone: 'secondary' },
    brand: { backgroundClass: 'bg-brand', contentTone: 'onBrand' },
    warning: { backgroundClass: 'bg-banner', contentTone: 'accent' },
    success: { backgroundClass: 'bg-success-background', contentTone: 'success' },
    error: { backgroundClass: 'bg-error-background', contentTone: 'error' },
    inverse: { backgroundClass: 'bg-foreground', contentTone: 'inverse' },
  },
  dark: {
    neutral: { backgroundClass: 'bg-dark-secondary', contentTone: 'default' },
    brand: { backgroundClass: 'bg-brand', contentTone: 'onBrand' },
    warning: { backgroundClass: 'bg-dark-banner', contentTone: 'accent' },
    success: { backgroundClass: 'bg-dark-success-background', contentTone: 'success' },
    error: { backgroundClass: 'bg-dark-error-background', contentTone: 'error' },
    inverse: { backgroundClass: 'bg-background', contentTone: 'onBrand' },
  },
};

/** A tinted background with a content tone that keeps AA contrast on it. */
export function useStatusStyle(tone: StatusTone): StatusStyle {
  return STATUS_STYLES[useSurface()][tone];
}

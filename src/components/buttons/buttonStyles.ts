import { useSurface, type Surface, type Tone } from '../foundation/surface';

export type ButtonVariant = 'primary' | 'inverse' | 'secondary' | 'muted' | 'destructive' | 'ghost';

interface ButtonStyle {
  backgroundClass: string;
  contentTone: Tone;
}

const BUTTON_STYLES: Record<Surface, Record<ButtonVariant | 'disabled', ButtonStyle>> = {
  light: {
    primary: { backgroundClass: 'bg-brand', contentTone: 'onBrand' },
    inverse: { backgroundClass: 'bg-foreground', contentTone: 'inverse' },
    secondary: { backgroundClass: 'bg-secondary', contentTone: 'default' },
    muted: { backgroundClass: 'bg-surface-muted', contentTone: 'default' },
    destructive: { backgroundClass: 'bg-error-background', contentTone: 'error' },
    ghost: { backgroundClass: 'bg-transparent', contentTone: 'default' },
    disabled: { backgroundClass: 'bg-surface-muted', contentTone: 'muted' },
  },
  dark: {
    primary: { backgroundClass: 'bg-brand', contentTone: 'onBrand' },
    inverse: { backgroundClass: 'bg-background', contentTone: 'onBrand' },
    secondary: { backgroundClass: 'bg-dark-secondary', contentTone: 'default' },
    muted: { backgroundClass: 'bg-dark-input-background', contentTone: 'default' },
    destructive: { backgroundClass: 'bg-dark-error-background', contentTone: 'error' },
    ghost: { backgroundClass: 'bg-transparent', contentTone: 'default' },
    disabled: { backgroundClass: 'bg-dark-input-background', contentTone: 'muted' },
  },
};

export function useButtonStyle(variant: ButtonVariant, isDisabled: boolean): ButtonStyle {
  const styles = BUTTON_STYLES[useSurface()];
  if (!isDisabled) {
    return styles[variant];
  }
  return variant === 'ghost' ? { ...styles.ghost, contentTone: 'muted' } : styles.disabled;
}

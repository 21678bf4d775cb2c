import { tokens } from '@oriole/client/design';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useToneColor, type Tone } from './surface';

export type TextVariant = keyof typeof tokens.typography.scale;
type TextWeight = keyof typeof tokens.typography.fontWeight;

// Text that is already large scales less, as it does in the system's own type ramps.
const VARIANTS: Record<TextVariant, { className: string; maxScale: number }> = {
  caption: { className: 'text-caption', maxScale: 2 },
  bodySmall: { className: 'text-body-small', maxScale: 2 },
  body: { className: 'text-body', maxScale: 2 },
  heading: { className: 'text-heading', maxScale: 1.8 },
  titleSmall: { className: 'text-title-small', maxScale: 1.7 },
  title: { className: 'text-title', maxScale: 1.5 },
  display: { className: 'text-display', maxScale: 1.3 },
};

const WEIGHT_CLASSES: Record<TextWeight, string> = {
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  heavy: 'font-extrabold',
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: TextWeight;
  /** Equal-width digits, for amounts and countdowns. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'default',
  weight,
  isTabular = false,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const color = useToneColor(tone);
  return (
    <NativeText
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      className={clsx(VARIANTS[variant].className, weight && WEIGHT_CLASSES[weight], className)}
      style={[{ color }, isTabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}

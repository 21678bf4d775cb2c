import { tokens } from '@oriole/client/design';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../buttons/Touchable';
import { SurfaceProvider, useSurface, type Surface } from '../foundation/surface';

type CardVariant = 'outlined' | 'raised' | 'tinted' | 'selected' | 'dashed';

const VARIANT_CLASSES: Record<Surface, Record<CardVariant, string>> = {
  light: {
    outlined: 'border border-hairline bg-background',
    raised: 'border border-hairline bg-background',
    tinted: 'bg-surface',
    selected: 'border-2 border-brand bg-surface-selected',
    dashed: 'border-[1.5px] border-dashed border-control-border bg-surface',
  },
  dark: {
    outlined: 'border border-dark-hairline bg-dark-surface',
    raised: 'border border-dark-hairline bg-dark-surface',
    tinted: 'bg-dark-surface',
    selected: 'border-2 border-brand bg-surface-selected',
    dashed: 'border-[1.5px] border-dashed border-brand bg-dark-surface',
  },
};

interface CardProps {
  children: ReactNode;
  variant?: CardVariant;
  isPadded?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function Card({
  children,
  variant = 'outlined',
  isPadded = true,
  onPress,
  accessibilityLabel,
  className,
  testID,
}: CardProps): ReactElement {
  const surface = useSurface();
  const props = {
    testID,
    'aria-label': accessibilityLabel,
    className: clsx('rounded-card', VARIANT_CLASSES[surface][variant], isPadded && 'p-4', className),
    style: variant === 'raised' ? { boxShadow: tokens.shadow.card } : undefined,
    children: <SurfaceProvider value={variant === 'selected' ? 'light' : surface}>{children}</SurfaceProvider>,
  };
  return onPress ? <Touchable onPress={() => onPress()} {...props} /> : <View {...props} />;
}

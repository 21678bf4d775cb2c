import { tokens } from '@oriole/client/design';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../buttons/Touchable';

const PILL_CLASS =
  'min-h-map-button min-w-map-button flex-row items-center justify-center gap-2 rounded-pill bg-background px-3.5';
const PILL_STYLE = { boxShadow: tokens.shadow.floating };

interface MapPillProps {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
}

/** A white pill that floats above a map. */
export function MapPill({ children, onPress, accessibilityLabel, className }: MapPillProps): ReactElement {
  const props = {
    children,
    'aria-label': accessibilityLabel,
    className: clsx(PILL_CLASS, className),
    style: PILL_STYLE,
  };
  return onPress ? <Touchable onPress={() => onPress()} {...props} /> : <View {...props} />;
}

import Ionicons from '@expo/vector-icons/Ionicons';
import { tokens } from '@oriole/client/design';
import type { ReactElement } from 'react';
import { useToneColor, type Tone } from './surface';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: keyof typeof tokens.size.icon | number;
  tone?: Tone;
  /** A token colour that no tone covers. */
  color?: string;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 'md', tone = 'default', color }: IconProps): ReactElement {
  const toneColor = useToneColor(tone);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={typeof size === 'number' ? size : tokens.size.icon[size]}
      color={color ?? toneColor}
    />
  );
}

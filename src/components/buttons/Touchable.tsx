import { tokens } from '@oriole/client/design';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The `hitSlop` that extends a control drawn at `size` to the minimum touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (tokens.size.touchTarget - size) / 2);
}

export function Touchable({ className, ...props }: PressableProps): ReactElement {
  return <Pressable role="button" className={clsx('active:opacity-60', className)} {...props} />;
}

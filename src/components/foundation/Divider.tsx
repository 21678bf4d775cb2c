import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSurface } from './surface';

export function Divider({ className }: { className?: string }): ReactElement {
  const isDark = useSurface() === 'dark';
  return <View className={clsx('h-px', isDark ? 'bg-dark-hairline' : 'bg-hairline', className)} />;
}

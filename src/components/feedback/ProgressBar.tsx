import { colors, tokens } from '@oriole/client/design';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useSurface } from '../foundation/surface';

const FILL_STYLE = { height: '100%', borderRadius: tokens.radius.pill, backgroundColor: colors.brand } as const;

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  transitionMs?: number;
  className?: string;
}

export function ProgressBar({ progress, label, transitionMs = 300, className }: ProgressBarProps): ReactElement {
  const isDark = useSurface() === 'dark';
  const percent = Math.min(100, Math.max(0, progress * 100));
  const displayedPercent = useDerivedValue(() =>
    withTiming(percent, { duration: transitionMs, easing: Easing.linear }),
  );
  const widthStyle = useAnimatedStyle(() => ({ width: `${displayedPercent.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={clsx(
        'h-progress-bar overflow-hidden rounded-pill',
        isDark ? 'bg-dark-track' : 'bg-hairline',
        className,
      )}
    >
      <Animated.View style={[FILL_STYLE, widthStyle]} />
    </View>
  );
}

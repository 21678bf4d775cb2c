import { clsx } from 'clsx';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useSurface } from '../foundation/surface';
import { Card } from '../layout/Card';

/** One placeholder block, sized by `className`. A `rounded-*` class replaces the default radius. */
export function Skeleton({ className }: { className: string }): ReactElement {
  const isDark = useSurface() === 'dark';
  return (
    <View
      className={clsx(
        isDark ? 'bg-dark-secondary' : 'bg-hairline',
        !className.includes('rounded') && 'rounded-plate',
        className,
      )}
    />
  );
}

/** Pulses the blocks inside it, and presents them to screen readers as one "Loading" element. */
export function SkeletonGroup({ children, className }: { children: ReactNode; className?: string }): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
    }
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-busy aria-label={t('common.loading')} style={pulseStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

function RowSkeleton(): ReactElement {
  return (
    <View className="min-h-list-row flex-row items-center gap-3">
      <Skeleton className="h-10 w-10 rounded-pill" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-3.5 w-3/5" />
        <Skeleton className="h-3 w-2/5" />
      </View>
      <Skeleton className="h-3.5 w-12" />
    </View>
  );
}

function CardSkeleton(): ReactElement {
  return (
    <Card className="gap-3">
      <RowSkeleton />
      <Skeleton className="h-3.5 w-4/5" />
      <Skeleton className="h-3.5 w-3/5" />
    </Card>
  );
}

interface SkeletonListProps {
  rowCount?: number;
  variant?: 'row' | 'card';
  className?: string;
}

export function SkeletonList({ rowCount = 4, variant = 'row', className }: SkeletonListProps): ReactElement {
  const Row = variant === 'card' ? CardSkeleton : RowSkeleton;
  return (
    <SkeletonGroup className={clsx('gap-3', className)}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} />
      ))}
    </SkeletonGroup>
  );
}

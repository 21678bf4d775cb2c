import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../foundation/Text';
import { StopBadge, type StopBadgeProps } from './StopBadge';

interface StopRowProps {
  stop: StopBadgeProps;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  isFirst?: boolean;
  isLast?: boolean;
  /** A smaller row for cards. */
  isCompact?: boolean;
  /** 1 by default in a compact row, otherwise 2. The subtitle gets one more. */
  titleLineCount?: number;
  /** Greys the title, for a prompt that stands in for an address. */
  isPlaceholder?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function StopRow({
  stop,
  title,
  subtitle,
  trailing,
  isFirst = false,
  isLast = false,
  isCompact = false,
  titleLineCount = isCompact ? 1 : 2,
  isPlaceholder = false,
  onPress,
  accessibilityLabel,
}: StopRowProps): ReactElement {
  const connectorClass = stop.status === 'done' ? 'bg-success' : 'bg-connector';
  const textClass = clsx('flex-1 justify-center self-stretch', isCompact ? 'py-1' : 'py-1.5');
  const text = (
    <>
      <Text
        variant={isCompact ? 'bodySmall' : 'body'}
        weight={isCompact ? 'medium' : 'semibold'}
        tone={isPlaceholder ? 'muted' : 'default'}
        numberOfLines={titleLineCount}
      >
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant={isCompact ? 'caption' : 'bodySmall'} tone="muted" numberOfLines={titleLineCount + 1}>
          {subtitle}
        </Text>
      )}
    </>
  );

  return (
    <View className={clsx('flex-row items-center gap-3', isCompact ? 'min-h-[34px]' : 'min-h-list-row')}>
      <View className="items-center gap-0.5 self-stretch">
        <View className={clsx('w-0.5 flex-1', !isFirst && connectorClass)} />
        <StopBadge {...stop} />
        <View className={clsx('w-0.5 flex-1', !isLast && connectorClass)} />
      </View>
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} className={textClass}>
          {text}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} className={textClass}>
          {text}
        </View>
      )}
      {trailing}
    </View>
  );
}

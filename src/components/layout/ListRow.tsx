import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../foundation/Icon';
import { Text } from '../foundation/Text';
import { useIsTextLarge } from '../foundation/useIsTextLarge';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  className?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive = false,
  className,
}: ListRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const tone = isDestructive ? 'error' : 'default';
  const rowClass = clsx('min-h-list-row flex-row items-center gap-3 py-2', className);
  const valueText = Boolean(value) && (
    <Text variant="bodySmall" tone="muted" className={clsx(!isTextLarge && 'max-w-[50%] text-right')}>
      {value}
    </Text>
  );
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} tone={tone} /> : leading}
      <View className="flex-1">
        <Text weight="medium" tone={tone}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="bodySmall" tone="muted" numberOfLines={isTextLarge ? undefined : 3}>
            {subtitle}
          </Text>
        )}
        {isTextLarge && valueText}
      </View>
      {!isTextLarge && valueText}
      {trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} tone="muted" /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} className={rowClass}>
      {content}
    </Touchable>
  ) : (
    <View className={rowClass}>{content}</View>
  );
}

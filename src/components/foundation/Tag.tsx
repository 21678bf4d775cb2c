import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { useStatusStyle, type StatusTone } from './statusStyles';
import { Text } from './Text';

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: StatusTone;
  className?: string;
}

export function Tag({ label, icon, tone = 'neutral', className }: TagProps): ReactElement {
  const { backgroundClass, contentTone } = useStatusStyle(tone);
  return (
    <View
      className={clsx(
        'min-h-tag max-w-full flex-row items-center gap-1 rounded-pill px-2.5 py-1',
        backgroundClass,
        className,
      )}
    >
      {icon && <Icon name={icon} size={13} tone={contentTone} />}
      <Text variant="caption" weight="semibold" tone={contentTone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

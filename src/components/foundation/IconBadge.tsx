import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { useStatusStyle, type StatusTone } from './statusStyles';

interface IconBadgeProps {
  name: IconName;
  tone?: StatusTone;
  size?: number;
}

export function IconBadge({ name, tone = 'neutral', size = 40 }: IconBadgeProps): ReactElement {
  const { backgroundClass, contentTone } = useStatusStyle(tone);
  return (
    <View
      className={clsx('items-center justify-center rounded-pill', backgroundClass)}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={size / 2} tone={tone === 'neutral' ? 'default' : contentTone} />
    </View>
  );
}

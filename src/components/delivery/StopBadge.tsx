import { tokens } from '@oriole/client/design';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../foundation/Icon';
import type { Tone } from '../foundation/surface';
import { Text } from '../foundation/Text';

export interface StopBadgeProps {
  kind: 'pickup' | 'dropoff' | 'return';
  /** The drop-off's number, from 1. */
  number?: number;
  status?: 'pending' | 'done' | 'failed';
  size?: number;
}

const APPEARANCES: Record<
  StopBadgeProps['kind'] | 'done' | 'failed',
  { className: string; tone: Tone; icon?: IconName }
> = {
  pickup: { className: 'bg-foreground', tone: 'brand', icon: 'arrow-up' },
  dropoff: { className: 'bg-brand', tone: 'onBrand' },
  return: { className: 'bg-foreground', tone: 'brand', icon: 'return-down-back' },
  done: { className: 'bg-success', tone: 'inverse', icon: 'checkmark' },
  failed: { className: 'bg-error', tone: 'inverse', icon: 'close' },
};

export function StopBadge({
  kind,
  number,
  status = 'pending',
  size = tokens.size.stopBadge,
}: StopBadgeProps): ReactElement {
  const { className, tone, icon } = APPEARANCES[status === 'pending' ? kind : status];
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center rounded-pill', className)}
      style={{ width: size, height: size }}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.62)} tone={tone} />
      ) : (
        <Text weight="bold" tone={tone} allowFontScaling={false} style={{ fontSize: size / 2, lineHeight: size * 0.7 }}>
          {number}
        </Text>
      )}
    </View>
  );
}

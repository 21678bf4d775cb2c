import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../foundation/Icon';
import { useSurface } from '../foundation/surface';

/** The indicator only. The card or row around it is the control. */
export function Radio({ isSelected }: { isSelected: boolean }): ReactElement {
  const isDark = useSurface() === 'dark';
  const selectedClass = isDark ? 'bg-brand' : 'bg-foreground';
  return (
    <View
      className={clsx(
        'h-radio w-radio items-center justify-center rounded-pill',
        isSelected ? selectedClass : 'border-[1.5px] border-control-border',
      )}
    >
      {isSelected && <Icon name="checkmark" size="sm" tone={isDark ? 'onBrand' : 'inverse'} />}
    </View>
  );
}

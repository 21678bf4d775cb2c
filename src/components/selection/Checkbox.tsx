import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../foundation/Icon';
import { useSurface } from '../foundation/surface';
import { Text } from '../foundation/Text';
import { Selectable } from './Selectable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  className?: string;
}

export function Checkbox({ label, isChecked, onChange, className }: CheckboxProps): ReactElement {
  const isDark = useSurface() === 'dark';
  const checkedClass = isDark ? 'bg-brand' : 'bg-foreground';
  return (
    <Selectable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className={clsx('min-h-touch-target flex-row items-center gap-3', className)}
    >
      <View
        className={clsx(
          'h-radio w-radio items-center justify-center rounded-plate',
          isChecked ? checkedClass : 'border-[1.5px] border-control-border',
        )}
      >
        {isChecked && <Icon name="checkmark" size="sm" tone={isDark ? 'onBrand' : 'inverse'} />}
      </View>
      <Text weight="medium" className="flex-1">
        {label}
      </Text>
    </Selectable>
  );
}

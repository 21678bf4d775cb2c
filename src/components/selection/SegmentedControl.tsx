import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../foundation/Text';
import { Selectable } from './Selectable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="tablist"
      className={clsx('min-h-segmented-control flex-row rounded-pill bg-surface-muted p-1', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Selectable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            className={clsx('flex-1 items-center justify-center rounded-pill px-2', isSelected && 'bg-foreground')}
          >
            <Text
              variant="bodySmall"
              weight="semibold"
              tone={isSelected ? 'inverse' : 'secondary'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Selectable>
        );
      })}
    </View>
  );
}

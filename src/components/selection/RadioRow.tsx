import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../foundation/Text';
import { Radio } from './Radio';
import { Selectable } from './Selectable';

interface RadioRowProps {
  label: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ label, subtitle, isSelected, onPress }: RadioRowProps): ReactElement {
  return (
    <Selectable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-list-row flex-row items-center gap-3 py-2"
    >
      <View className="flex-1">
        <Text weight={isSelected ? 'semibold' : 'medium'}>{label}</Text>
        {Boolean(subtitle) && (
          <Text variant="bodySmall" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      <Radio isSelected={isSelected} />
    </Selectable>
  );
}

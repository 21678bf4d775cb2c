import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components';

interface AmountRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

export function AmountRow({ label, value, isTotal = false }: AmountRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center justify-between gap-4">
      <Text tone={isTotal ? 'default' : 'secondary'} weight={isTotal ? 'bold' : 'regular'} className="shrink">
        {label}
      </Text>
      <Text isTabular weight={isTotal ? 'bold' : 'medium'}>
        {value}
      </Text>
    </View>
  );
}

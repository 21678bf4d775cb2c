import { listFareRows, useFormatters, type DescribedFare } from '@oriole/client/formatting';
import type { Market } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../foundation/Text';

interface AmountRowProps {
  label: string;
  value: string;
  kind?: 'line' | 'subtotal' | 'discount';
}

export function AmountRow({ label, value, kind = 'line' }: AmountRowProps): ReactElement {
  const isDiscount = kind === 'discount';
  const labelTone = kind === 'line' ? 'secondary' : 'default';
  return (
    <View accessible className="flex-row justify-between gap-4">
      <Text
        variant="bodySmall"
        tone={isDiscount ? 'success' : labelTone}
        weight={kind === 'subtotal' ? 'semibold' : 'regular'}
        className="flex-1"
      >
        {label}
      </Text>
      <Text variant="bodySmall" tone={isDiscount ? 'success' : 'default'} weight="semibold" isTabular>
        {value}
      </Text>
    </View>
  );
}

/** The fare's lines and discount. The screen shows the total. */
export function FareBreakdown({ fare, market }: { fare: DescribedFare; market: Market }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters(market);
  return (
    <View className="gap-1.5">
      {listFareRows(fare, t, formatters).map((row) => (
        <AmountRow key={row.label} {...row} />
      ))}
    </View>
  );
}

import { useFormatters, type DescribedFare } from '@oriole/client/formatting';
import type { Market } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, FareBreakdown, Text } from '@/components';

export function PriceDetails({ fare, market }: { fare: DescribedFare; market: Market }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters(market);
  return (
    <View className="gap-3">
      <FareBreakdown fare={fare} market={market} />
      <Divider />
      <View accessible className="flex-row justify-between gap-4">
        <Text weight="bold">{t('catalog.fare.total')}</Text>
        <Text weight="bold" isTabular>
          {formatAmount(fare.total)}
        </Text>
      </View>
    </View>
  );
}

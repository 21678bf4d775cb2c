import { joinDetails, useFormatters } from '@oriole/client/formatting';
import { countDropoffs } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text, VehicleArtwork } from '@/components';
import type { JobViewProps } from './types';

export function OrderSummaryCard({ job: { order, stops }, market }: JobViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, localize } = useFormatters(market);
  return (
    <Card variant="tinted" isPadded={false}>
      <View className="flex-row items-center gap-3 p-3">
        <VehicleArtwork vehicleClass={order.vehicleClass} width={72} />
        <View className="flex-1">
          <Text variant="bodySmall" weight="semibold" numberOfLines={1}>
            {stops[0]?.title}
          </Text>
          <Text variant="caption" tone="muted">
            {joinDetails(
              localize(order.vehicleName),
              t('catalog.dropoffCount', { count: countDropoffs(stops) }),
              t(`catalog.paymentMethods.${order.paymentMethod}`),
            )}
          </Text>
        </View>
        <Text weight="bold" isTabular>
          {formatAmount(order.total)}
        </Text>
      </View>
    </Card>
  );
}

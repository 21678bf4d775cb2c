import { joinDetails, useFormatters } from '@oriole/client/formatting';
import { countDropoffs } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text, useIsTextLarge, VehicleArtwork } from '@/components';
import type { JobViewProps } from './types';

interface OrderSummaryCardProps extends JobViewProps {
  /** The pickup address by default. */
  title?: string;
}

export function OrderSummaryCard({
  job: { order, stops },
  market,
  title = stops[0]?.title,
}: OrderSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, localize } = useFormatters(market);
  const isTextLarge = useIsTextLarge();
  return (
    <Card variant="tinted" isPadded={false}>
      <View accessible className="flex-row items-center gap-2 p-3">
        {!isTextLarge && <VehicleArtwork vehicleClass={order.vehicleClass} width={56} />}
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text variant="bodySmall" weight="semibold" numberOfLines={2} className="flex-1">
              {title}
            </Text>
            <Text weight="bold" isTabular>
              {formatAmount(order.total)}
            </Text>
          </View>
          <Text variant="caption" tone="muted">
            {joinDetails(
              localize(order.vehicleName),
              t('catalog.dropoffCount', { count: countDropoffs(stops) }),
              t(`catalog.paymentMethods.${order.paymentMethod}`),
            )}
          </Text>
        </View>
      </View>
    </Card>
  );
}

import { joinDetails, useFormatters } from '@oriole/client/formatting';
import { isJobState, type Market, type Order, type OrderState, type StopSummary } from '@oriole/domain';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider, getStopBadge, StopRow, Tag, Text, useIsTextLarge, VehicleArtwork } from '@/components';
import { OrderProgressStrip } from './OrderProgressStrip';

const MAX_LISTED_STOP_COUNT = 3;

const STATE_TAGS: Record<OrderState, Omit<ComponentProps<typeof Tag>, 'label'>> = {
  draft: { tone: 'neutral', icon: 'calendar-outline' },
  matching: { tone: 'neutral', icon: 'search' },
  assigned: { tone: 'warning' },
  at_pickup: { tone: 'warning' },
  in_transit: { tone: 'warning' },
  completed: { tone: 'success' },
  cancelled: { tone: 'neutral' },
  unmatched: { tone: 'error' },
};

interface OrderCardProps {
  order: Order;
  market: Market;
  onPress?: () => void;
}

/** A long route shows its first and last stops, with the number of stops between them. */
function StopSummaries({ stops, total }: { stops: StopSummary[]; total: string }): ReactElement {
  const { t } = useTranslation();
  const lastSeq = stops.length - 1;
  const hiddenCount = stops.length > MAX_LISTED_STOP_COUNT ? stops.length - 2 : 0;
  const listedStops = [...stops.entries()].filter(([seq]) => hiddenCount === 0 || seq === 0 || seq === lastSeq);

  return (
    <View>
      {listedStops.map(([seq, { kind, status, title }]) => (
        <StopRow
          key={seq}
          stop={getStopBadge({ kind, seq }, status)}
          title={title}
          subtitle={seq === 0 && hiddenCount > 0 ? t('orders.moreStops', { count: hiddenCount }) : undefined}
          trailing={
            seq === lastSeq && (
              <Text weight="bold" isTabular>
                {total}
              </Text>
            )
          }
          isFirst={seq === 0}
          isLast={seq === lastSeq}
          isCompact
          titleLineCount={2}
        />
      ))}
    </View>
  );
}

export function OrderCard({ order, market, onPress }: OrderCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDayAndTime, localize } = useFormatters(market);
  const isTextLarge = useIsTextLarge();
  const bookedStops = order.stopSummaries.filter(({ kind }) => kind !== 'return');

  return (
    <Card variant="raised" isPadded={false} onPress={onPress}>
      <View className="gap-2 p-3">
        <View className="flex-row items-center gap-2">
          {!isTextLarge && <VehicleArtwork vehicleClass={order.vehicleClass} width={60} />}
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text weight="bold">{localize(order.vehicleName)}</Text>
              <Tag label={t(`catalog.orderStates.${order.state}`)} {...STATE_TAGS[order.state]} />
            </View>
            <Text variant="caption" tone="muted">
              {joinDetails(formatDayAndTime(order.scheduledAt ?? order.createdAt), order.reference)}
            </Text>
          </View>
        </View>
        <Divider />
        <StopSummaries stops={bookedStops} total={formatAmount(order.total)} />
        {isJobState(order.state) && <OrderProgressStrip orderId={order.id} market={market} />}
      </View>
    </Card>
  );
}

import { useFormatters } from '@oriole/client/formatting';
import { listJobRouteLines } from '@oriole/client/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createPulseMarker, createStopMarker, getStopBadge, IconBadge, MapScreen, MarketMap, Text } from '@/components';
import type { MapPadding } from '@/services';
import { CancelOrderButton } from './CancelOrderButton';
import { MatchingStatus } from './MatchingStatus';
import { OrderSummaryCard } from './OrderSummaryCard';
import { StopTimeline } from './StopTimeline';
import { TrackingTopBar } from './TrackingTopBar';
import type { JobViewProps } from './types';

const MATCHING_ZOOM = 13.5;

function WaitingMap({ job: { order, stops }, market, padding }: JobViewProps & { padding: MapPadding }): ReactElement {
  const { t } = useTranslation();
  const pickup = order.state === 'matching' ? order.pickupPosition : null;
  const markers = (pickup ? stops.slice(0, 1) : stops).map((stop) =>
    createStopMarker({
      id: stop.id,
      coordinate: stop,
      stop: getStopBadge(stop),
      callout: pickup ? t('catalog.stopKinds.pickup') : undefined,
    }),
  );

  return (
    <MarketMap
      market={market}
      padding={padding}
      accessibilityLabel={t('tracking.mapLabel')}
      camera={pickup ? { kind: 'center', center: pickup, zoom: MATCHING_ZOOM } : { kind: 'fit', coordinates: stops }}
      lines={pickup ? [] : listJobRouteLines(stops, null)}
      markers={pickup ? [createPulseMarker(pickup), ...markers] : markers}
    />
  );
}

function ScheduledStatus({ job, market }: JobViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters(market);
  return (
    <View className="flex-row items-center gap-3">
      <IconBadge name="calendar" tone="warning" size={48} />
      <View className="flex-1">
        <Text variant="caption" tone="accent" weight="semibold">
          {t('tracking.scheduled.title')}
        </Text>
        <Text variant="titleSmall" role="heading">
          {formatDayAndTime(job.order.scheduledAt ?? job.order.createdAt)}
        </Text>
        <Text variant="bodySmall" tone="secondary">
          {t('tracking.scheduled.subtitle')}
        </Text>
      </View>
    </View>
  );
}

/** An order that has no driver yet: scheduled, or in matching. */
export function WaitingView({ job, market }: JobViewProps): ReactElement {
  const isScheduled = job.order.state === 'draft';
  return (
    <MapScreen
      topBar={<TrackingTopBar order={job.order} />}
      map={(padding) => <WaitingMap job={job} market={market} padding={padding} />}
      footer={<CancelOrderButton orderId={job.order.id} />}
    >
      <View className="gap-4">
        {isScheduled ? <ScheduledStatus job={job} market={market} /> : <MatchingStatus order={job.order} />}
        <OrderSummaryCard job={job} market={market} title={isScheduled ? job.order.reference : undefined} />
        {isScheduled && <StopTimeline job={job} market={market} />}
      </View>
    </MapScreen>
  );
}

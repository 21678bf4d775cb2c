import { canCustomerCancel } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Divider, MapButton, MapScreen } from '@/components';
import { CancelOrderButton } from './CancelOrderButton';
import { DriverCard } from './DriverCard';
import { LiveMap } from './LiveMap';
import { OrderSummaryCard } from './OrderSummaryCard';
import { ProgressHeader } from './ProgressHeader';
import { ShareLinkButton } from './ShareLinkButton';
import { StopTimeline } from './StopTimeline';
import { TrackingTopBar } from './TrackingTopBar';
import type { JobViewProps } from './types';
import { useOpenSupport } from './useOpenSupport';

const MIN_MAP_SHARE = 0.47;

/** An order that a driver holds. Only the map, the header and the stop times follow the driver's position. */
export function LiveTrackingView({ job, market }: JobViewProps): ReactElement {
  const { t } = useTranslation();
  const { order } = job;
  const openSupport = useOpenSupport(order);
  const [cameraRevision, setCameraRevision] = useState(0);

  return (
    <MapScreen
      minMapShare={MIN_MAP_SHARE}
      topBar={<TrackingTopBar order={order} />}
      map={(padding) => <LiveMap job={job} market={market} padding={padding} cameraRevision={cameraRevision} />}
      mapAccessory={
        <MapButton icon="locate" label={t('tracking.recenter')} onPress={() => setCameraRevision(cameraRevision + 1)} />
      }
    >
      <View className="gap-4">
        <ProgressHeader job={job} market={market} />
        {order.driver && <DriverCard order={order} driver={order.driver} market={market} />}
        <Divider />
        <StopTimeline job={job} market={market} />
        <OrderSummaryCard job={job} market={market} title={order.reference} />
        <View className="gap-2">
          <ShareLinkButton job={job} />
          {canCustomerCancel(order.state) ? (
            <CancelOrderButton orderId={order.id} />
          ) : (
            <Button variant="secondary" label={t('tracking.contactSupport')} onPress={openSupport} />
          )}
        </View>
      </View>
    </MapScreen>
  );
}

import { tokens } from '@oriole/client/design';
import { listJobRouteLines, useDriverPosition, useJob } from '@oriole/client/orders';
import { getStopStatus, type OnlineDriver, type Job, type Order } from '@oriole/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { MarketMap, StopMarker, VehicleMarker, type MapPadding } from '../../components';
import { useStaffTranslate } from '../locales';
import { MEMORY_ONLY } from '../shared/cacheOptions';
import { useScopedMarket } from '../shared/MarketScope';
import { FleetLayers } from './FleetLayers';

const PANEL_WIDTH = tokens.size.desktop.drawer;
const MAP_PADDING: MapPadding = { top: 96, right: PANEL_WIDTH + 88, bottom: 64, left: 64 };
const NO_DRIVER = { driverId: null, state: 'draft' } as const;
const NO_ITEMS: readonly never[] = [];

/** Keeps the previous job until the next has loaded, so that the camera moves once per selection. */
function useShownJob(orderId: string | null, marketId: string): Job | undefined {
  const { data: job, error } = useJob(orderId, MEMORY_ONLY);
  const [shownJob, setShownJob] = useState(job);
  const isLoading = orderId !== null && !job && !error;
  if (!isLoading && job !== shownJob) {
    setShownJob(job);
  }
  // A deleted account's order has no coordinates.
  return shownJob?.order.marketId === marketId && shownJob.order.pickupPosition ? shownJob : undefined;
}

interface BoardMapProps {
  orders: readonly Order[] | undefined;
  drivers: readonly OnlineDriver[] | undefined;
  selectedOrderId: string | null;
  onSelect: (orderId: string) => void;
}

export function BoardMap({
  orders = NO_ITEMS,
  drivers = NO_ITEMS,
  selectedOrderId,
  onSelect,
}: BoardMapProps): ReactElement {
  const t = useStaffTranslate();
  const { market } = useScopedMarket();
  const { order, stops = NO_ITEMS } = useShownJob(selectedOrderId, market.id) ?? {};
  const driverPosition = useDriverPosition(order ?? NO_DRIVER);
  const plannedLines = useMemo(() => listJobRouteLines(stops, null), [stops]);
  const lines = useMemo(() => listJobRouteLines(stops, driverPosition), [stops, driverPosition]);
  const isStale = order?.alerts.includes('stale_location');

  return (
    <MarketMap
      market={market}
      label={t('staff:board.map')}
      // Staff step through orders quickly, and a camera animation would delay the next click.
      camera={order ? { kind: 'fit', coordinates: stops, lines: plannedLines, isInstant: true } : { kind: 'free' }}
      controlsInset={selectedOrderId ? PANEL_WIDTH : 0}
      padding={MAP_PADDING}
      lines={lines}
      className="min-w-0 flex-1"
    >
      <FleetLayers
        orders={orders}
        drivers={drivers}
        selectedDriverId={order && driverPosition ? order.driverId : null}
        onSelect={onSelect}
      />
      {stops.map((stop) => (
        <StopMarker key={stop.id} coordinate={stop} stop={{ ...stop, status: getStopStatus(stop) }} />
      ))}
      {order?.driver && driverPosition && (
        <VehicleMarker
          key={order.driverId}
          coordinate={driverPosition}
          headingDeg={driverPosition.heading}
          vehicleClass={order.vehicleClass}
          label={order.driver.plate}
          callout={isStale ? t('staff:alerts.stale_location') : order.driver.name}
          calloutTone={isStale ? 'error' : 'neutral'}
        />
      )}
    </MarketMap>
  );
}

import { useFormatters } from '@oriole/client/formatting';
import { listJobRouteLines, useTracking } from '@oriole/client/orders';
import { findCurrentStop, getStopStatus, isJobState, type Stop } from '@oriole/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MarketMap, PulseMarker, StopMarker, VehicleMarker } from '../../components';
import type { JobViewProps } from '../orders/RequestedJob';

export function TrackingMap({ job, market }: JobViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters(market);
  const { order, stops } = job;
  const { driverPosition, arrivals } = useTracking(job, market);
  // The camera ignores the driver's position, so that it stays still while the vehicle moves.
  const plannedLines = useMemo(() => listJobRouteLines(stops, null), [stops]);
  const lines = useMemo(() => listJobRouteLines(stops, driverPosition), [stops, driverPosition]);

  function getCallout(stop: Stop): string | undefined {
    const arrivalAt = arrivals[stop.seq];
    const isNext = isJobState(order.state) && stop === findCurrentStop(stops) && stop.arrivedAt === null;
    return isNext && arrivalAt !== undefined ? formatTime(arrivalAt) : undefined;
  }

  return (
    <MarketMap
      market={market}
      label={t('tracking.mapLabel')}
      camera={{ kind: 'fit', coordinates: stops, lines: plannedLines }}
      lines={lines}
      className="size-full"
    >
      {order.state === 'matching' && stops[0] && <PulseMarker coordinate={stops[0]} />}
      {stops.map((stop) => (
        <StopMarker
          key={stop.id}
          coordinate={stop}
          stop={{ ...stop, status: getStopStatus(stop) }}
          callout={getCallout(stop)}
        />
      ))}
      {driverPosition && order.driver && (
        <VehicleMarker
          coordinate={driverPosition}
          headingDeg={driverPosition.heading}
          vehicleClass={order.vehicleClass}
          label={order.driver.name}
        />
      )}
    </MarketMap>
  );
}

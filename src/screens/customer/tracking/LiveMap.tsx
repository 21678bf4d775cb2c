import { useFormatters } from '@oriole/client/formatting';
import { listJobRouteLines, useTracking } from '@oriole/client/orders';
import { decodePolyline, findCurrentStop, getStopStatus, MINUTE_MS, type Coordinate, type Stop } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStopMarker, getStopBadge, MarketMap } from '@/components';
import type { MapPadding } from '@/services';
import type { JobViewProps } from './types';

interface LiveMapProps extends JobViewProps {
  padding: MapPadding;
  cameraRevision: number;
}

/** The camera frames the current leg, so it moves once per stop and not with every position. */
function listLegCoordinates(stop: Stop): Coordinate[] {
  return [stop, ...decodePolyline(stop.leg?.polyline ?? '').map(([lng, lat]) => ({ lat, lng }))];
}

export function LiveMap({ job, market, padding, cameraRevision }: LiveMapProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters(market);
  const { driverPosition, arrivals, now } = useTracking(job, market, MINUTE_MS / 4);
  const currentStop = findCurrentStop(job.stops);

  const markers = job.stops.map((stop) =>
    createStopMarker({
      id: stop.id,
      coordinate: stop,
      stop: getStopBadge(stop, getStopStatus(stop)),
      callout: stop === currentStop && stop.arrivedAt === null ? formatTime(arrivals[stop.seq] ?? now) : undefined,
    }),
  );
  const vehicle = driverPosition && {
    vehicleClass: job.order.vehicleClass,
    coordinate: driverPosition,
    headingDeg: driverPosition.heading,
    accessibilityLabel: job.order.driver?.name,
  };

  return (
    <MarketMap
      market={market}
      padding={padding}
      accessibilityLabel={t('tracking.mapLabel')}
      camera={{
        kind: 'fit',
        coordinates: currentStop ? listLegCoordinates(currentStop) : job.stops,
        shouldFitLines: false,
        revision: cameraRevision,
      }}
      lines={listJobRouteLines(job.stops, driverPosition)}
      markers={markers}
      vehicle={vehicle ?? undefined}
    />
  );
}

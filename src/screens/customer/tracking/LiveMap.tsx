import { useFormatters } from '@oriole/client/formatting';
import { ESTIMATE_REFRESH_MS, listJobRouteLines, useTracking } from '@oriole/client/orders';
import { decodePolyline, findCurrentStop, getStopStatus, type Coordinate, type Stop } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStopMarker, getStopBadge, MarketMap } from '@/components';
import type { MapPadding } from '@/services';
import type { JobViewProps } from './types';

interface LiveMapProps extends JobViewProps {
  padding: MapPadding;
  cameraRevision: number;
}

function listLegCoordinates(stop: Stop): Coordinate[] {
  return [stop, ...decodePolyline(stop.leg?.polyline ?? '').map(([lng, lat]) => ({ lat, lng }))];
}

/** The first known `position` since `key` changed. */
function usePositionSnapshot(position: Coordinate | null, key: string): Coordinate | null {
  const [snapshot, setSnapshot] = useState({ key, position });
  if (key !== snapshot.key || (position && !snapshot.position)) {
    setSnapshot({ key, position });
  }
  return snapshot.position;
}

/** The camera frames the current leg and the driver. It moves once per stop or `cameraRevision`, not with every position. */
export function LiveMap({ job, market, padding, cameraRevision }: LiveMapProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters(market);
  const { driverPosition, arrivals, now } = useTracking(job, market, ESTIMATE_REFRESH_MS);
  const currentStop = findCurrentStop(job.stops);
  const framedPosition = usePositionSnapshot(driverPosition, `${currentStop?.id}:${cameraRevision}`);
  const legCoordinates = currentStop ? listLegCoordinates(currentStop) : job.stops;
  // On a long route, the legs after the next one would cross and hide the current leg.
  const routedStops = currentStop ? job.stops.filter(({ seq }) => seq <= currentStop.seq + 1) : job.stops;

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
        coordinates: framedPosition ? [...legCoordinates, framedPosition] : legCoordinates,
        shouldFitLines: false,
        revision: cameraRevision,
      }}
      lines={listJobRouteLines(routedStops, driverPosition)}
      markers={markers}
      vehicle={vehicle}
    />
  );
}

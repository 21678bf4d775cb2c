import { useServerTime } from '@oriole/client/core';
import { listJobRouteLines } from '@oriole/client/orders';
import { estimateStopArrivals, getStopStatus, SECOND_MS, type Coordinate, type JobStep } from '@oriole/domain';
import type { ReactElement } from 'react';
import { createStopMarker, getStopBadge, MarketMap } from '@/components';
import type { MapPadding } from '@/services';
import { useActiveJob, useDriverContext } from '../DriverContext';
import { useOwnVehicle } from '../shared/useOwnVehicle';
import { useCoarsePosition } from '../shared/useCoarsePosition';

const ESTIMATE_REFRESH_MS = 15 * SECOND_MS;

/** The road that is still ahead, or only the stop once the driver has arrived. */
function listFramedCoordinates({ type, stop }: JobStep, position: Coordinate | null): Coordinate[] {
  if (type !== 'arrive') {
    return [stop];
  }
  const roadAhead = listJobRouteLines([stop], position).filter(({ kind }) => kind !== 'travelled');
  const roadCoordinates = roadAhead.flatMap(({ path }) => path.map(([lng, lat]) => ({ lat, lng })));
  return [position ?? stop, ...roadCoordinates, stop];
}

/** Frames the driver and the current stop. Later stops stay off the map until their turn. */
export function JobMap({ padding, revision }: { padding: MapPadding; revision: number }): ReactElement {
  const { market, formatters } = useDriverContext();
  const { order, stops, step } = useActiveJob();
  const now = useServerTime(ESTIMATE_REFRESH_MS);
  const vehicle = useOwnVehicle();
  const position = vehicle?.coordinate ?? null;
  const cameraPosition = useCoarsePosition(vehicle?.coordinate, revision) ?? null;

  const arrivalAt = estimateStopArrivals(order, stops, position, now)[step.stop.seq] ?? now;
  const stopMarker = createStopMarker({
    id: step.stop.id,
    coordinate: step.stop,
    stop: getStopBadge(step.stop, getStopStatus(step.stop)),
    callout: step.type === 'arrive' ? formatters.formatDuration((arrivalAt - now) / SECOND_MS) : undefined,
  });

  return (
    <MarketMap
      market={market}
      padding={padding}
      camera={{
        kind: 'fit',
        coordinates: listFramedCoordinates(step, cameraPosition),
        shouldFitLines: false,
        revision,
      }}
      lines={step.type === 'arrive' ? listJobRouteLines([step.stop], position) : []}
      markers={[stopMarker]}
      vehicle={vehicle}
    />
  );
}

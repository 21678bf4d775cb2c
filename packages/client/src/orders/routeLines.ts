import { decodePolyline, findCurrentStop, splitPath, type Coordinate, type Stop } from '@oriole/domain';
import type { RouteLine } from '../map';

function listLegLines(stop: Stop, driverPosition: Coordinate | null): RouteLine[] {
  const isPickup = stop.kind === 'pickup';
  const hasArrived = stop.arrivedAt !== null;
  if (!stop.leg || (isPickup && hasArrived)) {
    return [];
  }
  const path = decodePolyline(stop.leg.polyline);
  if (hasArrived) {
    return [{ kind: 'travelled', path }];
  }
  const { travelledPath, remainingPath } = driverPosition
    ? splitPath(path, driverPosition)
    : { travelledPath: [], remainingPath: path };
  if (isPickup) {
    return [{ kind: 'approach', path: remainingPath }];
  }
  return [
    { kind: 'travelled', path: travelledPath },
    { kind: 'remaining', path: remainingPath },
  ];
}

/** The job's route for the map. The current leg is split at the driver's position. */
export function listJobRouteLines(stops: readonly Stop[], driverPosition: Coordinate | null): RouteLine[] {
  const currentStop = findCurrentStop(stops);
  return stops.flatMap((stop) => listLegLines(stop, stop === currentStop ? driverPosition : null));
}

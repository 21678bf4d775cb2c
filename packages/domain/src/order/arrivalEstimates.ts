import { STOP_HANDLING_MS } from '../booking/schedule';
import { decodePolyline, getDistanceM, splitPath, type Coordinate } from '../common/geometry';
import { MINUTE_MS, SECOND_MS, type EpochMs } from '../common/time';
import type { Order, Stop } from './order';

/** Used off the planned road, and for a leg that has no route yet. Straight-line metres per second. */
const UNROUTED_SPEED_M_PER_S = 5;

/** A stop is late once this much time has passed since its planned arrival. */
export const LATE_THRESHOLD_MS = 15 * MINUTE_MS;

function estimateDrivingMs(stop: Stop, driverPosition: Coordinate | null): number {
  if (!driverPosition) {
    return (stop.leg?.durationS ?? 0) * SECOND_MS;
  }
  if (!stop.leg || stop.leg.distanceM === 0) {
    return (getDistanceM(driverPosition, stop) / UNROUTED_SPEED_M_PER_S) * SECOND_MS;
  }
  const { remainingDistanceM, deviationM } = splitPath(decodePolyline(stop.leg.polyline), driverPosition);
  const remainingShare = Math.min(1, remainingDistanceM / stop.leg.distanceM);
  return (remainingShare * stop.leg.durationS + deviationM / UNROUTED_SPEED_M_PER_S) * SECOND_MS;
}

/**
 * Returns one time per stop: the real arrival where there is one, otherwise an estimate that is never before `now`.
 * `stops` is sorted by `seq`.
 */
export function estimateStopArrivals(
  order: Pick<Order, 'scheduledAt' | 'driverId'>,
  stops: readonly Stop[],
  driverPosition: Coordinate | null,
  now: EpochMs,
): EpochMs[] {
  if (order.driverId === null) {
    return stops.map(({ plannedArrivalAt }) => Math.max(plannedArrivalAt, now));
  }
  let departureAt = now;
  return stops.map((stop, stopIndex) => {
    if (stop.doneAt !== null) {
      return stop.arrivedAt ?? stop.doneAt;
    }
    const previousStop = stops[stopIndex - 1];
    const isCurrentStop = !previousStop || previousStop.doneAt !== null;
    const origin = isCurrentStop ? driverPosition : stop.leg ? null : previousStop;
    const requestedAt = (stop.kind === 'pickup' ? order.scheduledAt : stop.requestedDeliveryAt) ?? 0;
    const arrivalAt =
      stop.arrivedAt ?? Math.max(Math.round(departureAt + estimateDrivingMs(stop, origin)), requestedAt);
    departureAt = Math.max(now, Math.max(arrivalAt, requestedAt) + STOP_HANDLING_MS);
    return arrivalAt;
  });
}

export function isStopLate(stop: Stop, now: EpochMs): boolean {
  const dueAt = Math.max(stop.plannedArrivalAt, stop.requestedDeliveryAt ?? 0);
  return stop.doneAt === null && now > dueAt + LATE_THRESHOLD_MS;
}

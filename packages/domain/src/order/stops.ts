import type { Stop, StopStatus, StopSummary } from './order';

/** Derived from the position in the route, so that an offline driver knows the id of a return stop. */
export function getStopId(orderId: string, seq: number): string {
  return `${orderId}-${seq}`;
}

export function getStopStatus(stop: Stop): StopStatus {
  if (stop.failure) {
    return 'failed';
  }
  if (stop.doneAt !== null) {
    return 'done';
  }
  return stop.arrivedAt === null ? 'pending' : 'arrived';
}

/** The stop that the driver is heading to or standing at. `stops` is sorted by `seq`. */
export function findCurrentStop(stops: readonly Stop[]): Stop | null {
  return stops.find(({ doneAt }) => doneAt === null) ?? null;
}

export function countDropoffs(stops: readonly Pick<Stop, 'kind'>[]): number {
  return stops.filter(({ kind }) => kind === 'dropoff').length;
}

export function summarizeStops(stops: readonly Stop[]): StopSummary[] {
  return stops.map((stop) => ({ kind: stop.kind, title: stop.title, status: getStopStatus(stop) }));
}

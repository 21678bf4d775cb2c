import type { Refusal } from '../common/errors';
import type { Route } from '../common/geometry';
import { DAY_MS, MINUTE_MS, SECOND_MS, type EpochMs } from '../common/time';

export const MIN_SCHEDULE_LEAD_MS = 30 * MINUTE_MS;
export const MAX_SCHEDULE_LEAD_MS = 30 * DAY_MS;
export const PROMISED_DELIVERY_MS = 55 * MINUTE_MS;

/** Planning allowance for loading or handover at one stop. */
export const STOP_HANDLING_MS = 4 * MINUTE_MS;

/** Planning allowance for matching and the drive to the pickup, before a driver is known. */
export const PICKUP_ALLOWANCE_MS = 10 * MINUTE_MS;

export interface ScheduleRequest {
  scheduledAt: EpochMs | null;
  stops: readonly { requestedDeliveryAt: EpochMs | null }[];
}

/**
 * Returns the earliest arrival at each stop, the pickup included.
 * The driver waits for a requested delivery time, which delays the stops after it.
 */
export function planStopArrivals({ scheduledAt, stops }: ScheduleRequest, route: Route, now: EpochMs): EpochMs[] {
  let arrivalAt = scheduledAt ?? now + PICKUP_ALLOWANCE_MS;
  const arrivals = [arrivalAt];
  route.legs.forEach((leg, originIndex) => {
    const handlingStartAt = Math.max(arrivalAt, stops[originIndex]?.requestedDeliveryAt ?? 0);
    arrivalAt = handlingStartAt + STOP_HANDLING_MS + leg.durationS * SECOND_MS;
    arrivals.push(arrivalAt);
  });
  return arrivals;
}

/** True when an immediate order is expected at its last drop-off within 55 minutes. */
export function fitsDeliveryPromise(request: ScheduleRequest, route: Route, now: EpochMs): boolean {
  const requestedTimes = request.stops.map(({ requestedDeliveryAt }) => requestedDeliveryAt ?? 0);
  const deliveredAt = Math.max(...planStopArrivals(request, route, now), ...requestedTimes);
  return request.scheduledAt === null && deliveredAt - now <= PROMISED_DELIVERY_MS;
}

function ceilToMinute(time: EpochMs): EpochMs {
  return Math.ceil(time / MINUTE_MS) * MINUTE_MS;
}

export function findPickupTimeRefusal(scheduledAt: EpochMs | null, now: EpochMs): Refusal | null {
  if (scheduledAt === null) {
    return null;
  }
  const leadMs = scheduledAt - now;
  if (leadMs < MIN_SCHEDULE_LEAD_MS) {
    return {
      code: 'pickup_too_soon',
      message: `scheduledAt must be at least ${MIN_SCHEDULE_LEAD_MS} ms ahead, received ${leadMs}`,
      details: { earliestAt: ceilToMinute(now + MIN_SCHEDULE_LEAD_MS) },
    };
  }
  if (leadMs > MAX_SCHEDULE_LEAD_MS) {
    return {
      code: 'pickup_too_late',
      message: `scheduledAt must be at most ${MAX_SCHEDULE_LEAD_MS} ms ahead, received ${leadMs}`,
    };
  }
  return null;
}

/** A driver holds the goods until the requested time, so that time is limited to one shift. */
export const MAX_DELIVERY_WAIT_MS = DAY_MS / 2;

export function findDeliveryTimeRefusal(request: ScheduleRequest, route: Route, now: EpochMs): Refusal | null {
  const latestAt = (request.scheduledAt ?? now) + MAX_DELIVERY_WAIT_MS;
  for (const [stopIndex, arrivalAt] of planStopArrivals(request, route, now).entries()) {
    const requestedAt = request.stops[stopIndex]?.requestedDeliveryAt ?? null;
    if (requestedAt !== null && requestedAt < arrivalAt) {
      return {
        code: 'delivery_time_unreachable',
        message: `stops[${stopIndex}].requestedDeliveryAt ${requestedAt} is before the earliest arrival ${arrivalAt}`,
        details: { stopIndex, earliestAt: ceilToMinute(arrivalAt) },
      };
    }
    if (requestedAt !== null && requestedAt > latestAt) {
      return {
        code: 'delivery_time_too_late',
        message: `stops[${stopIndex}].requestedDeliveryAt ${requestedAt} is after the limit ${latestAt}`,
        details: { stopIndex },
      };
    }
  }
  return null;
}

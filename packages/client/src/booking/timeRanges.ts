import {
  MAX_DELIVERY_WAIT_MS,
  MAX_SCHEDULE_LEAD_MS,
  MIN_SCHEDULE_LEAD_MS,
  MINUTE_MS,
  planStopArrivals,
  type EpochMs,
  type Route,
  type ScheduleRequest,
} from '@oriole/domain';

/** The earliest time moves while the user finishes the order, so the suggestion leaves a margin. */
const SUGGESTION_MARGIN_MS = 10 * MINUTE_MS;
const SUGGESTION_STEP_MS = 15 * MINUTE_MS;

/** The limits and the initial value of a time picker. */
export interface TimeRange {
  minimumAt: EpochMs;
  maximumAt: EpochMs;
  suggestedAt: EpochMs;
}

function createTimeRange(earliestAt: EpochMs, maximumAt: EpochMs): TimeRange {
  return {
    minimumAt: Math.ceil(earliestAt / MINUTE_MS) * MINUTE_MS,
    maximumAt,
    suggestedAt: Math.ceil((earliestAt + SUGGESTION_MARGIN_MS) / SUGGESTION_STEP_MS) * SUGGESTION_STEP_MS,
  };
}

export function getPickupTimeRange(now: EpochMs): TimeRange {
  return createTimeRange(now + MIN_SCHEDULE_LEAD_MS, now + MAX_SCHEDULE_LEAD_MS);
}

/** One range per stop, indexed by `seq`. */
export function listDeliveryTimeRanges(request: ScheduleRequest, route: Route, now: EpochMs): TimeRange[] {
  const maximumAt = (request.scheduledAt ?? now) + MAX_DELIVERY_WAIT_MS;
  return planStopArrivals(request, route, now).map((arrivalAt) => createTimeRange(arrivalAt, maximumAt));
}

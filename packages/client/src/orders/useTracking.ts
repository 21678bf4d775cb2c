import { estimateStopArrivals, SECOND_MS, type EpochMs, type Job, type Market } from '@oriole/domain';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../core';
import { useFormatters } from '../formatting';
import {
  describeJobProgress,
  describeRentalTime,
  describeStalePosition,
  isJobLate,
  listStopProgress,
  type Headline,
} from './trackingDescriptions';
import { useDriverPosition, type DriverPosition } from './useOrder';

/** An `intervalMs` for views that show times to the minute. */
export const ESTIMATE_REFRESH_MS = 15 * SECOND_MS;

export interface Tracking {
  driverPosition: DriverPosition | null;
  /** The real or estimated arrival at each stop. */
  arrivals: EpochMs[];
  stopProgress: number[];
  headline: Headline;
  /** "Last updated 45s ago", or null while the position is fresh. */
  staleMessage: string | null;
  /** The time left of an hourly rental. */
  rentalMessage: string | null;
  isLate: boolean;
  now: EpochMs;
}

/** Everything that changes as the driver moves. It re-renders on each position and every `intervalMs`. */
export function useTracking(job: Job, market: Market, intervalMs?: number): Tracking {
  const { t } = useTranslation();
  const context = { t, formatters: useFormatters(market) };
  const now = useServerTime(intervalMs);
  const driverPosition = useDriverPosition(job.order);
  const arrivals = estimateStopArrivals(job.order, job.stops, driverPosition, now);

  return {
    driverPosition,
    arrivals,
    stopProgress: listStopProgress(job.stops, arrivals, now),
    headline: describeJobProgress(job, arrivals, now, context),
    staleMessage: driverPosition && describeStalePosition(driverPosition.capturedAt, now, context),
    rentalMessage: describeRentalTime(job.order, now, context),
    isLate: isJobLate(job, now),
    now,
  };
}

import { MINUTE_MS, SECOND_MS } from '../common/time';

export const OFFER_LIFETIME_MS = 15 * SECOND_MS;
export const MATCHING_ROUND_INTERVAL_MS = 20 * SECOND_MS;
export const MATCHING_TIMEOUT_MS = 5 * MINUTE_MS;

/** A scheduled order enters `matching` this long before `scheduledAt`. */
export const SCHEDULED_MATCHING_LEAD_MS = 30 * MINUTE_MS;

const SEARCH_RADIUS_STEP_M = 3000;
const MAX_SEARCH_RADIUS_M = 12_000;

/** The straight-line search radius once `elapsedMs` of a matching attempt have passed. */
export function getSearchRadiusM(elapsedMs: number): number {
  const roundIndex = Math.floor(Math.max(0, elapsedMs) / MATCHING_ROUND_INTERVAL_MS);
  return Math.min((roundIndex + 1) * SEARCH_RADIUS_STEP_M, MAX_SEARCH_RADIUS_M);
}

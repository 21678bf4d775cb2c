import type { RouteLeg } from '../common/geometry';
import { SECOND_MS, type EpochMs } from '../common/time';
import { REOFFER_DELAY_MS, type MatchingState } from './matchingState';

/** A driver gets offers only while the last position is at most this old. */
export const MAX_POSITION_AGE_MS = 60 * SECOND_MS;

export interface NearbyDriver {
  driverId: string;
  /** Straight-line distance to the pickup. */
  distanceM: number;
  lastSeenAt: EpochMs;
}

export interface Candidate extends NearbyDriver {
  /** The road from the driver to the pickup. */
  approach: RouteLeg;
}

type OfferHistory = Pick<MatchingState, 'excludedDriverIds' | 'expiredAtByDriverId' | 'pendingOffers'>;

export function hasSeenOrder(history: OfferHistory, driverId: string): boolean {
  return Object.hasOwn(history.expiredAtByDriverId, driverId);
}

/** The conditions that the driver's position and the order's offer history decide. */
export function isEligibleDriver(driver: NearbyDriver, history: OfferHistory, radiusM: number, now: EpochMs): boolean {
  const { driverId } = driver;
  const expiredAt = history.expiredAtByDriverId[driverId];
  return (
    driver.distanceM <= radiusM &&
    now - driver.lastSeenAt <= MAX_POSITION_AGE_MS &&
    !history.excludedDriverIds.includes(driverId) &&
    !history.pendingOffers.some((offer) => offer.driverId === driverId) &&
    (expiredAt === undefined || now - expiredAt >= REOFFER_DELAY_MS)
  );
}

function sortUnseenFirst<Item extends NearbyDriver>(
  drivers: readonly Item[],
  history: OfferHistory,
  getDistanceM: (driver: Item) => number,
): Item[] {
  const getSeenRank = ({ driverId }: Item): number => Number(hasSeenOrder(history, driverId));
  return [...drivers].sort(
    (first, second) => getSeenRank(first) - getSeenRank(second) || getDistanceM(first) - getDistanceM(second),
  );
}

/** Drivers who have not seen the order first, then by straight-line distance. Decides who is worth routing. */
export function rankNearbyDrivers<Item extends NearbyDriver>(drivers: readonly Item[], history: OfferHistory): Item[] {
  return sortUnseenFirst(drivers, history, ({ distanceM }) => distanceM);
}

/** Drivers who have not seen the order first, then by road distance. Decides who gets an offer. */
export function rankCandidates(candidates: readonly Candidate[], history: OfferHistory): Candidate[] {
  return sortUnseenFirst(candidates, history, ({ approach }) => approach.distanceM);
}

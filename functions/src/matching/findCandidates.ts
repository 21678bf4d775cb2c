import {
  hasSeenOrder,
  isEligibleDriver,
  MAX_PENDING_OFFER_COUNT,
  rankCandidates,
  rankNearbyDrivers,
  type Candidate,
  type Coordinate,
  type EpochMs,
  type Market,
  type MatchingState,
  type Order,
} from '@oriole/domain';
import type { ServerContext } from '../core';
import {
  chooseFirstQueryRadiusM,
  fetchNearbyDrivers,
  INITIAL_QUERY_RADIUS_M,
  type PositionedDriver,
} from './nearbyDrivers';
import { filterOfferableDrivers, listDriverReferences } from './offerableDrivers';

/** How many drivers are checked and routed at once. */
const BATCH_SIZE = 2 * MAX_PENDING_OFFER_COUNT;

/** A driver whose road is longer than this many times the searched radius is not near, so the search goes on. */
const MAX_DETOUR_FACTOR = 2;

export interface CandidateSearch {
  order: Order;
  market: Market;
  state: MatchingState;
  pickup: Coordinate;
  /** The round's straight-line limit. */
  radiusM: number;
  now: EpochMs;
}

function listQueryRadii(firstRadiusM: number, lastRadiusM: number): number[] {
  const radii = [];
  for (let radiusM = firstRadiusM; radiusM < lastRadiusM; radiusM *= 2) {
    radii.push(radiusM);
  }
  return [...radii, lastRadiusM];
}

async function routeOfferableDrivers(
  context: ServerContext,
  search: CandidateSearch,
  drivers: PositionedDriver[],
): Promise<Candidate[]> {
  if (drivers.length === 0) {
    return [];
  }
  const snapshots = await context.firestore.getAll(...listDriverReferences(context, drivers));
  const offerableDrivers = filterOfferableDrivers(drivers, snapshots, search);
  const dataset = context.marketDatasets.getDataset(search.order.marketId);
  const approaches = dataset.planApproaches(offerableDrivers, search.pickup);
  return offerableDrivers.flatMap((driver, driverIndex) => {
    const approach = approaches[driverIndex];
    return approach ? [{ ...driver, approach }] : [];
  });
}

function hasEnoughCandidates(candidates: Candidate[], state: MatchingState, nearRadiusM: number): boolean {
  const nearCandidates = candidates.filter(
    ({ driverId, approach }) => !hasSeenOrder(state, driverId) && approach.distanceM <= MAX_DETOUR_FACTOR * nearRadiusM,
  );
  return nearCandidates.length >= MAX_PENDING_OFFER_COUNT;
}

/**
 * Returns the drivers who should get an offer, best first. The query radius doubles until it holds enough of them,
 * so a search reads many documents only when it widens from an empty district into a dense one.
 * It takes no locks: the transaction that sends the offers checks each driver again.
 */
export async function findCandidates(context: ServerContext, search: CandidateSearch): Promise<Candidate[]> {
  const { state, now } = search;
  const candidates: Candidate[] = [];
  const checkedDriverIds = new Set<string>();
  for (const queryRadiusM of listQueryRadii(await chooseFirstQueryRadiusM(context, search), search.radiusM)) {
    // Narrowing a query saves reads. It does not make the few streets beyond its circle too far.
    const nearRadiusM = Math.max(queryRadiusM, INITIAL_QUERY_RADIUS_M);
    const drivers = (await fetchNearbyDrivers(context, search, queryRadiusM)).filter(
      (driver) => !checkedDriverIds.has(driver.driverId) && isEligibleDriver(driver, state, nearRadiusM, now),
    );
    const queue = rankNearbyDrivers(drivers, state);
    do {
      const batch = queue.splice(0, BATCH_SIZE);
      batch.forEach(({ driverId }) => checkedDriverIds.add(driverId));
      candidates.push(...(await routeOfferableDrivers(context, search, batch)));
      if (hasEnoughCandidates(candidates, state, nearRadiusM)) {
        return rankCandidates(candidates, state);
      }
    } while (queue.length > 0);
  }
  return rankCandidates(candidates, state);
}

import {
  getDistanceM,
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
  type NearbyDriver,
  type Order,
} from '@oriole/domain';
import { geohashQueryBounds } from 'geofire-common';
import { listData, type ServerContext } from '../core';
import { filterOfferableDrivers } from './offerableDrivers';

const INITIAL_QUERY_RADIUS_M = 500;

/** How many drivers are checked and routed at once. */
const BATCH_SIZE = 2 * MAX_PENDING_OFFER_COUNT;

/** A driver whose road is longer than this many query radii is not near, so the search goes on. */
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

type PositionedDriver = NearbyDriver & Coordinate;

function listQueryRadii(radiusM: number): number[] {
  const queryRadii = [];
  for (let queryRadiusM = INITIAL_QUERY_RADIUS_M; queryRadiusM < radiusM; queryRadiusM *= 2) {
    queryRadii.push(queryRadiusM);
  }
  return [...queryRadii, radiusM];
}

/** Returns the available drivers in the geohash cells that cover the circle, so some lie outside it. */
async function queryAvailableDrivers(
  { collections }: ServerContext,
  { order, pickup }: CandidateSearch,
  queryRadiusM: number,
): Promise<PositionedDriver[]> {
  const query = collections.driverLocations
    .where('marketId', '==', order.marketId)
    .where('vehicleTypeId', '==', order.vehicleTypeId)
    .where('isAvailable', '==', true)
    .orderBy('geohash');
  const ranges = geohashQueryBounds([pickup.lat, pickup.lng], queryRadiusM);
  const snapshots = await Promise.all(ranges.map(([start, end]) => query.startAt(start).endAt(end).get()));
  return snapshots.flatMap(listData).flatMap(({ userId, lastLat: lat, lastLng: lng, lastSeenAt }) => {
    if (lat === undefined || lng === undefined || !lastSeenAt) {
      return [];
    }
    const distanceM = getDistanceM(pickup, { lat, lng });
    return [{ driverId: userId, lat, lng, distanceM, lastSeenAt: lastSeenAt.toMillis() }];
  });
}

async function routeOfferableDrivers(
  context: ServerContext,
  search: CandidateSearch,
  drivers: PositionedDriver[],
): Promise<Candidate[]> {
  const offerableDrivers = await filterOfferableDrivers(context, drivers, search);
  const dataset = context.marketDatasets.getDataset(search.order.marketId);
  const approaches = dataset.planApproaches(offerableDrivers, search.pickup);
  return offerableDrivers.flatMap((driver, driverIndex) => {
    const approach = approaches[driverIndex];
    return approach ? [{ ...driver, approach }] : [];
  });
}

function hasEnoughCandidates(candidates: Candidate[], state: MatchingState, queryRadiusM: number): boolean {
  const nearCandidates = candidates.filter(
    ({ driverId, approach }) =>
      !hasSeenOrder(state, driverId) && approach.distanceM <= MAX_DETOUR_FACTOR * queryRadiusM,
  );
  return nearCandidates.length >= MAX_PENDING_OFFER_COUNT;
}

/**
 * Returns the drivers who should get an offer, best first. The query radius doubles until it holds enough of them,
 * so the documents read depend on the local density and not on the size of the fleet.
 * It takes no locks: the transaction that sends the offers checks each driver again.
 */
export async function findCandidates(context: ServerContext, search: CandidateSearch): Promise<Candidate[]> {
  const { state, now } = search;
  const candidates: Candidate[] = [];
  const checkedDriverIds = new Set<string>();
  for (const queryRadiusM of listQueryRadii(search.radiusM)) {
    const drivers = (await queryAvailableDrivers(context, search, queryRadiusM)).filter(
      (driver) => !checkedDriverIds.has(driver.driverId) && isEligibleDriver(driver, state, queryRadiusM, now),
    );
    // A driver who moves between two parallel queries can be in both results.
    const queue = rankNearbyDrivers([...new Map(drivers.map((driver) => [driver.driverId, driver])).values()], state);
    do {
      const batch = queue.splice(0, BATCH_SIZE);
      batch.forEach(({ driverId }) => checkedDriverIds.add(driverId));
      candidates.push(...(await routeOfferableDrivers(context, search, batch)));
      if (hasEnoughCandidates(candidates, state, queryRadiusM)) {
        return rankCandidates(candidates, state);
      }
    } while (queue.length > 0);
  }
  return rankCandidates(candidates, state);
}

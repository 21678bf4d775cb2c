import { getDistanceM, type Coordinate, type NearbyDriver, type Order } from '@oriole/domain';
import { Filter, type Query } from 'firebase-admin/firestore';
import { geohashQueryBounds } from 'geofire-common';
import { listData, type ServerContext, type StoredDriverLocation } from '../core';

export const INITIAL_QUERY_RADIUS_M = 1000;
const MIN_QUERY_RADIUS_M = 60;

/** The most location documents that the first query of a round should return. */
const MAX_RESULT_COUNT = 60;

/** Geohash cells are discrete, so a narrowed query aims well below the maximum. */
const TARGET_RESULT_COUNT = 30;

export interface DriverSearch {
  order: Pick<Order, 'marketId' | 'vehicleTypeId'>;
  pickup: Coordinate;
}

export type PositionedDriver = NearbyDriver & Coordinate;

/** Matches the available drivers in the geohash cells that cover the circle, so some lie outside it. */
function createDriverQuery(
  { collections }: ServerContext,
  { order, pickup }: DriverSearch,
  radiusM: number,
): Query<StoredDriverLocation> {
  const cellFilters = geohashQueryBounds([pickup.lat, pickup.lng], radiusM).map(([start, end]) =>
    Filter.and(Filter.where('geohash', '>=', start), Filter.where('geohash', '<=', end)),
  );
  return collections.driverLocations
    .where('marketId', '==', order.marketId)
    .where('vehicleTypeId', '==', order.vehicleTypeId)
    .where('isAvailable', '==', true)
    .where(Filter.or(...cellFilters));
}

/** Narrows the radius where drivers are dense. A count costs one read per 1,000 matches, a query one per match. */
export async function chooseFirstQueryRadiusM(context: ServerContext, search: DriverSearch): Promise<number> {
  let radiusM = INITIAL_QUERY_RADIUS_M;
  while (radiusM > MIN_QUERY_RADIUS_M) {
    const { count } = (await createDriverQuery(context, search, radiusM).count().get()).data();
    if (count <= MAX_RESULT_COUNT) {
      break;
    }
    radiusM *= Math.sqrt(TARGET_RESULT_COUNT / count);
  }
  return radiusM;
}

export async function fetchNearbyDrivers(
  context: ServerContext,
  search: DriverSearch,
  radiusM: number,
): Promise<PositionedDriver[]> {
  const locations = listData(await createDriverQuery(context, search, radiusM).get());
  return locations.flatMap(({ userId, lastLat: lat, lastLng: lng, lastSeenAt }) => {
    if (lat === undefined || lng === undefined || !lastSeenAt) {
      return [];
    }
    const distanceM = getDistanceM(search.pickup, { lat, lng });
    return [{ driverId: userId, lat, lng, distanceM, lastSeenAt: lastSeenAt.toMillis() }];
  });
}

import { findAssignmentRefusal, type Driver, type Market, type NearbyDriver, type Order } from '@oriole/domain';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import type { ServerContext } from '../core';
import { getOfferLocks } from './matchingStore';

/** The documents that `filterOfferableDrivers` needs: each driver's document, followed by that driver's offer lock. */
export function listDriverReferences(context: ServerContext, drivers: readonly NearbyDriver[]): DocumentReference[] {
  return drivers.flatMap(({ driverId }) => [
    context.collections.drivers.doc(driverId),
    getOfferLocks(context).doc(driverId),
  ]);
}

/** Keeps the drivers who have no pending offer and may take the order. `snapshots` follow `listDriverReferences`. */
export function filterOfferableDrivers<Item extends NearbyDriver>(
  drivers: readonly Item[],
  snapshots: readonly DocumentSnapshot[],
  { order, market }: { order: Order; market: Market },
): Item[] {
  return drivers.filter((_, driverIndex) => {
    const [driverSnapshot, lockSnapshot] = snapshots.slice(2 * driverIndex);
    const driver = driverSnapshot?.data() as Driver | undefined;
    return driver && !lockSnapshot?.exists && findAssignmentRefusal(driver, order, market) === null;
  });
}

import { findAssignmentRefusal, type Driver, type Market, type NearbyDriver, type Order } from '@oriole/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core';
import { getOfferLocks } from './matchingStore';

/** Keeps the drivers who have no pending offer and may take the order. */
export async function filterOfferableDrivers<Item extends NearbyDriver>(
  context: ServerContext,
  drivers: readonly Item[],
  { order, market }: { order: Order; market: Market },
  transaction?: Transaction,
): Promise<Item[]> {
  if (drivers.length === 0) {
    return [];
  }
  const references: DocumentReference[] = [
    ...drivers.map(({ driverId }) => context.collections.drivers.doc(driverId)),
    ...drivers.map(({ driverId }) => getOfferLocks(context).doc(driverId)),
  ];
  const snapshots = await (transaction?.getAll(...references) ?? context.firestore.getAll(...references));
  const lockSnapshots = snapshots.slice(drivers.length);
  return drivers.filter((_, driverIndex) => {
    const driver = snapshots[driverIndex]?.data() as Driver | undefined;
    return driver && !lockSnapshots[driverIndex]?.exists && findAssignmentRefusal(driver, order, market) === null;
  });
}

import { findAssignmentRefusal, type Driver, type Market, type NearbyDriver, type Order } from '@oriole/domain';
import type { Transaction } from 'firebase-admin/firestore';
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
  const driverReferences = drivers.map(({ driverId }) => context.collections.drivers.doc(driverId));
  const lockReferences = drivers.map(({ driverId }) => getOfferLocks(context).doc(driverId));
  const [driverSnapshots, lockSnapshots] = await Promise.all([
    transaction?.getAll(...driverReferences) ?? context.firestore.getAll(...driverReferences),
    transaction?.getAll(...lockReferences) ?? context.firestore.getAll(...lockReferences),
  ]);
  return drivers.filter((_, driverIndex) => {
    const driver = driverSnapshots[driverIndex]?.data() as Driver | undefined;
    return driver && !lockSnapshots[driverIndex]?.exists && findAssignmentRefusal(driver, order, market) === null;
  });
}

import { collectionPaths, type Driver, type DriverLocation } from '@oriole/domain';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

type DriverAvailability = Pick<DriverLocation, 'isOnline' | 'isAvailable' | 'activeCustomerId'>;

export function deriveDriverAvailability(
  { status, online, activeOrderId }: Pick<Driver, 'status' | 'online' | 'activeOrderId'>,
  activeCustomerId: string | null,
): DriverAvailability {
  // A suspended driver finishes the job, and stays visible to its customer and to staff until then.
  if (activeOrderId !== null) {
    return { isOnline: true, isAvailable: false, activeCustomerId };
  }
  const isWorking = online && status === 'approved';
  return { isOnline: isWorking, isAvailable: isWorking, activeCustomerId: null };
}

/**
 * Writes the server's fields of the location document, and creates it if necessary.
 * Every transaction that changes `status`, `online` or `activeOrderId` calls it with the changed `driver`.
 */
export function syncDriverLocation(transaction: Transaction, driver: Driver, activeCustomerId: string | null): void {
  const { userId, marketId, vehicleTypeId } = driver;
  if (vehicleTypeId === null) {
    return;
  }
  const location: DriverLocation = {
    userId,
    marketId,
    vehicleTypeId,
    ...deriveDriverAvailability(driver, activeCustomerId),
  };
  transaction.set(getFirestore().collection(collectionPaths.driverLocations).doc(userId), location, { merge: true });
}

import type { Driver, DriverLocation } from '@oriole/domain';
import type { StoredDriverLocation, TransactionAccess } from '../core';

type DriverAvailability = Pick<DriverLocation, 'isOnline' | 'isAvailable' | 'activeCustomerId'>;

function deriveDriverAvailability(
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
export function syncDriverLocation(
  { transaction, collections }: TransactionAccess,
  driver: Driver,
  activeCustomerId: string | null,
): void {
  const { userId, marketId, vehicleTypeId } = driver;
  if (vehicleTypeId === null) {
    return;
  }
  const location: StoredDriverLocation = {
    userId,
    marketId,
    vehicleTypeId,
    ...deriveDriverAvailability(driver, activeCustomerId),
  };
  transaction.set(collections.driverLocations.doc(userId), location, { merge: true });
}

import type { Driver, Order } from '@oriole/domain';
import { requireData, type TransactionContext } from '../core';
import { syncDriverLocation } from '../drivers/driverAvailability';

export async function readDriver({ transaction, collections }: TransactionContext, driverId: string): Promise<Driver> {
  return requireData(await transaction.get(collections.drivers.doc(driverId)));
}

export async function readAssignedDriver(context: TransactionContext, { driverId }: Order): Promise<Driver | null> {
  return driverId === null ? null : readDriver(context, driverId);
}

function setActiveOrder(context: TransactionContext, driver: Driver, order: Order | null): void {
  const activeOrderId = order?.id ?? null;
  // A driver who was suspended during the job stays online only until it ends.
  const online = driver.online && driver.status === 'approved';
  context.transaction.update(context.collections.drivers.doc(driver.userId), { activeOrderId, online });
  syncDriverLocation(context, { ...driver, activeOrderId, online }, order?.customerId ?? null);
}

/** Stops the driver's offers, and lets the order's customer read the position. */
export function assignDriver(context: TransactionContext, driver: Driver, order: Order): void {
  setActiveOrder(context, driver, order);
}

export function releaseDriver(context: TransactionContext, driver: Driver): void {
  setActiveOrder(context, driver, null);
}

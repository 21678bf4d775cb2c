import { HOUR_MS, MAX_POSITION_AGE_MS, MINUTE_MS, type EpochMs } from '@oriole/domain';
import { requireData, runInTransaction, sweepDocuments, type ServerContext, type StoredDriverLocation } from '../core';
import { syncDriverLocation } from '../drivers/driverAvailability';
import { readDriver } from '../jobs/driverAssignment';

const STALE_AVAILABILITY_MS = 5 * MINUTE_MS;
const ABANDONED_SHIFT_MS = 12 * HOUR_MS;

function getPositionAgeMs({ lastSeenAt }: StoredDriverLocation, now: EpochMs): number {
  return now - (lastSeenAt?.toMillis() ?? 0);
}

/**
 * Takes silent drivers out of the candidate query, where each would cost a read in every round nearby.
 * `lastSeenAt` has no index, so this reads every available driver.
 */
export async function clearStaleAvailability(context: ServerContext): Promise<void> {
  const isStale = (location: StoredDriverLocation): boolean =>
    getPositionAgeMs(location, context.clock.now()) > STALE_AVAILABILITY_MS;
  const { docs } = await context.collections.driverLocations.where('isAvailable', '==', true).get();
  await sweepDocuments(
    docs.filter((snapshot) => isStale(snapshot.data())),
    ({ ref }) =>
      runInTransaction(context, async ({ transaction }) => {
        if (isStale(requireData(await transaction.get(ref)))) {
          transaction.update(ref, { isAvailable: false });
        }
      }),
  );
}

function resyncIdleDriver(context: ServerContext, driverId: string, shouldSwitchOff: boolean): Promise<void> {
  return runInTransaction(context, async (context) => {
    const driver = await readDriver(context, driverId);
    if (driver.activeOrderId !== null) {
      return;
    }
    if (shouldSwitchOff) {
      context.transaction.update(context.collections.drivers.doc(driverId), { online: false });
    }
    syncDriverLocation(context, { ...driver, online: driver.online && !shouldSwitchOff }, null);
  });
}

/**
 * Visits the drivers that `clearStaleAvailability` took out. One whose positions have resumed is available again;
 * one who has been silent for a whole shift is switched off. A trigger would run for every position of every driver.
 */
export async function restoreAvailability(context: ServerContext): Promise<void> {
  const { docs } = await context.collections.driverLocations
    .where('isOnline', '==', true)
    .where('isAvailable', '==', false)
    .where('activeCustomerId', '==', null)
    .get();
  await sweepDocuments(docs, async (snapshot) => {
    const now = context.clock.now();
    const hasResumed = getPositionAgeMs(snapshot.data(), now) <= MAX_POSITION_AGE_MS;
    // `updateTime` covers going online too, when `lastSeenAt` still dates from the previous shift.
    const isAbandoned = !hasResumed && now - snapshot.updateTime.toMillis() > ABANDONED_SHIFT_MS;
    if (hasResumed || isAbandoned) {
      await resyncIdleDriver(context, snapshot.id, isAbandoned);
    }
  });
}

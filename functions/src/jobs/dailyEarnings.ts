import { getDayKey, type DailyEarnings, type EpochMs, type Market } from '@oriole/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { TransactionContext } from '../core';

export function addDailyEarnings(
  { transaction, collections }: TransactionContext,
  driverId: string,
  { timeZone }: Market,
  { endedAt, earning, jobCount, distanceM }: Omit<DailyEarnings, 'dayKey'> & { endedAt: EpochMs },
): void {
  const dayKey = getDayKey(endedAt, timeZone);
  const totals = {
    dayKey,
    earning: FieldValue.increment(earning),
    jobCount: FieldValue.increment(jobCount),
    distanceM: FieldValue.increment(distanceM),
  };
  transaction.set(collections.driverDailyEarnings(driverId).doc(dayKey), totals, { merge: true });
}

import {
  collectionPaths,
  getDayRange,
  type DailyEarnings,
  type DayKey,
  type DriverLedgerEntry,
  type Order,
} from '@oriole/domain';
import { collection, query, where } from 'firebase/firestore';
import { useLiveQuery, usePagedQuery, type CacheOptions, type Loadable, type PagedList } from '../core';

/** One item per day with earnings, from `firstDayKey` to `lastDayKey` inclusive. */
export function useDailyEarnings(driverId: string, firstDayKey: DayKey, lastDayKey: DayKey): Loadable<DailyEarnings[]> {
  return useLiveQuery<DailyEarnings>({
    queryKey: ['dailyEarnings', driverId, firstDayKey, lastDayKey],
    createQuery: (firestore) =>
      query(
        collection(firestore, collectionPaths.driverDailyEarnings(driverId)),
        where('dayKey', '>=', firstDayKey),
        where('dayKey', '<=', lastDayKey),
      ),
    isPersisted: true,
  });
}

/** The driver's orders that ended on one day in `timeZone`, newest first. */
export function useEndedJobs(driverId: string, dayKey: DayKey, timeZone: string): PagedList<Order> {
  const { startAt, endAt } = getDayRange(dayKey, timeZone);
  return usePagedQuery<Order>({
    queryKey: ['endedJobs', driverId, dayKey],
    createQuery: (firestore) =>
      query(
        collection(firestore, collectionPaths.orders),
        where('driverId', '==', driverId),
        where('endedAt', '>=', startAt),
        where('endedAt', '<', endAt),
      ),
    orderField: 'endedAt',
  });
}

export function useDriverLedger(
  driverId: string,
  cacheOptions: CacheOptions = { isPersisted: true },
): PagedList<DriverLedgerEntry> {
  return usePagedQuery<DriverLedgerEntry>({
    queryKey: ['driverLedger', driverId],
    createQuery: (firestore) => collection(firestore, collectionPaths.driverLedgerEntries(driverId)),
    orderField: 'createdAt',
    ...cacheOptions,
  });
}

export function useJobLedgerEntries(driverId: string, orderId: string): Loadable<DriverLedgerEntry[]> {
  return useLiveQuery<DriverLedgerEntry>({
    queryKey: ['jobLedgerEntries', driverId, orderId],
    createQuery: (firestore) =>
      query(collection(firestore, collectionPaths.driverLedgerEntries(driverId)), where('orderId', '==', orderId)),
  });
}

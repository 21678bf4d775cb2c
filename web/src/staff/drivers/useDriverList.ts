import { usePagedQuery, type PagedList } from '@oriole/client/core';
import { collectionPaths, type Driver, type Market } from '@oriole/domain';
import { collection, query, where, type Firestore, type Query } from 'firebase/firestore';
import { queryWorkQueue } from '../shared/workQueues';

export const DRIVER_TABS = ['review', 'approved', 'owing', 'incomplete', 'suspended'] as const;
export type DriverTab = (typeof DRIVER_TABS)[number];

/** The longest wait and the largest debt come first. The other tabs list the newest driver first. */
const ASCENDING_FIELDS: Partial<Record<DriverTab, keyof Driver>> = { review: 'submittedAt', owing: 'balance' };

function queryDrivers(firestore: Firestore, market: Market, tab: DriverTab): Query {
  const drivers = query(collection(firestore, collectionPaths.drivers), where('marketId', '==', market.id));
  switch (tab) {
    case 'review':
      return queryWorkQueue(firestore, 'applications', market);
    case 'owing':
      return query(drivers, where('balance', '<', 0));
    case 'incomplete':
      return query(drivers, where('status', '==', 'pending'), where('applicationState', 'in', ['draft', 'returned']));
    case 'approved':
    case 'suspended':
      return query(drivers, where('status', '==', tab));
  }
}

export function useDriverList(market: Market, tab: DriverTab): PagedList<Driver> {
  const ascendingField = ASCENDING_FIELDS[tab];
  return usePagedQuery<Driver>({
    queryKey: ['staffDrivers', market.id, tab],
    createQuery: (firestore) => queryDrivers(firestore, market, tab),
    orderField: ascendingField ?? 'createdAt',
    direction: ascendingField ? 'asc' : 'desc',
  });
}

import { useLiveQuery } from '@oriole/client/core';
import { collectionPaths, type Market } from '@oriole/domain';
import { collection, limit, query, where, type Firestore, type Query } from 'firebase/firestore';

/** Counting stops here, so that a backlog cannot make every page slow. */
const MAX_COUNT = 100;

/** The documents that wait for staff. Money belongs to a currency, not to a market. */
const WORK_QUEUES = {
  applications: {
    path: collectionPaths.drivers,
    scope: 'marketId',
    fields: { status: 'pending', applicationState: 'submitted' },
  },
  support: { path: collectionPaths.supportRequests, scope: 'marketId', fields: { status: 'open' } },
  topUps: { path: collectionPaths.walletTransactions, scope: 'currency', fields: { status: 'pending' } },
  withdrawals: { path: collectionPaths.walletTransactions, scope: 'currency', fields: { payoutStatus: 'requested' } },
  settlements: { path: collectionPaths.accountSettlements, scope: 'currency', fields: { status: 'open' } },
};

export type WorkQueue = keyof typeof WORK_QUEUES;

export function queryWorkQueue(firestore: Firestore, queue: WorkQueue, market: Market): Query {
  const { path, scope, fields } = WORK_QUEUES[queue];
  return query(
    collection(firestore, path),
    where(scope, '==', scope === 'currency' ? market.currency : market.id),
    ...Object.entries(fields).map(([field, value]) => where(field, '==', value)),
  );
}

export function useWorkQueueCount(queue: WorkQueue, market: Market): number {
  const { data = [] } = useLiveQuery({
    queryKey: ['workQueueCount', queue, market.id],
    createQuery: (firestore) => query(queryWorkQueue(firestore, queue, market), limit(MAX_COUNT)),
  });
  return data.length;
}

export function formatQueueCount(count: number): string {
  return count < MAX_COUNT ? String(count) : `${MAX_COUNT - 1}+`;
}

/** `To review 4`, or the label alone for an empty queue. */
export function appendQueueCount(label: string, count: number): string {
  return count === 0 ? label : `${label} ${formatQueueCount(count)}`;
}

import type { PagedList } from '@oriole/client/core';
import type { EpochMs } from '@oriole/domain';
import { useScopedMarket } from '../shared/MarketScope';
import { useStaffList } from '../shared/useStaffList';
import { queryWorkQueue } from '../shared/workQueues';

export const PAYMENT_QUEUES = ['topUps', 'withdrawals', 'settlements'] as const;

/** The longest wait comes first. */
export function usePaymentQueue<Row extends { createdAt: EpochMs }>(
  queue: (typeof PAYMENT_QUEUES)[number],
): PagedList<Row> {
  const { market } = useScopedMarket();
  return useStaffList<Row>({
    queryKey: ['paymentQueue', queue, market.currency],
    createQuery: (firestore) => queryWorkQueue(firestore, queue, market),
    orderField: 'createdAt',
    direction: 'asc',
  });
}

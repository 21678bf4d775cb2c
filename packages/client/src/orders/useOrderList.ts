import { ACTIVE_ORDER_STATES, collectionPaths, ENDED_ORDER_STATES, type Order } from '@oriole/domain';
import { collection, query, where } from 'firebase/firestore';
import { usePagedQuery, useUserId, type PagedList } from '../core';

export const ORDER_LISTS_KEY = ['orders'];

export type OrderFilter = 'active' | 'past';

/** The signed-in customer's orders, newest first. */
export function useOrderList(filter: OrderFilter): PagedList<Order> {
  const userId = useUserId();
  const states = filter === 'active' ? ACTIVE_ORDER_STATES : ENDED_ORDER_STATES;
  return usePagedQuery<Order>({
    queryKey: [...ORDER_LISTS_KEY, userId, filter],
    createQuery: (firestore) =>
      query(
        collection(firestore, collectionPaths.orders),
        where('customerId', '==', userId),
        where('state', 'in', states),
      ),
    orderField: 'createdAt',
    isEnabled: userId !== '',
    isPersisted: true,
  });
}

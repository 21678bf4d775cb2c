import { useLiveQuery, type Loadable } from '@oriole/client/core';
import { ACTIVE_ORDER_STATES, collectionPaths, ORDER_ALERTS, type Order } from '@oriole/domain';
import { and, collection, or, query, where } from 'firebase/firestore';

/** The active orders, and the ended ones that still have an alert. */
export function useBoardOrders(marketId: string): Loadable<Order[]> {
  return useLiveQuery<Order>({
    queryKey: ['boardOrders', marketId],
    createQuery: (firestore) =>
      query(
        collection(firestore, collectionPaths.orders),
        and(
          where('marketId', '==', marketId),
          or(where('state', 'in', ACTIVE_ORDER_STATES), where('alerts', 'array-contains-any', ORDER_ALERTS)),
        ),
      ),
  });
}

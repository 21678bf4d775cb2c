import {
  readDocument,
  skipUntilServerSnapshot,
  SNAPSHOT_OPTIONS,
  useClient,
  useSubscription,
  type Loadable,
} from '@oriole/client/core';
import { ACTIVE_ORDER_STATES, collectionPaths, ORDER_ALERTS, type Order } from '@oriole/domain';
import {
  and,
  collection,
  onSnapshot,
  or,
  query,
  where,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { useState } from 'react';

function queryBoardOrders(firestore: Firestore, marketId: string): Query {
  const isActiveOrFlagged = or(
    where('state', 'in', ACTIVE_ORDER_STATES),
    where('alerts', 'array-contains-any', ORDER_ALERTS),
  );
  return query(
    collection(firestore, collectionPaths.orders),
    and(where('marketId', '==', marketId), isActiveOrFlagged),
  );
}

/**
 * The active orders, and the ended ones that still have an alert.
 * Unlike `useLiveQuery`, it decodes only the documents that changed, since hundreds of orders change several times a second.
 */
export function useBoardOrders(marketId: string): Loadable<Order[]> {
  const { firestore } = useClient();
  const [orders, setOrders] = useState<Order[]>();

  const subscription = useSubscription(marketId, orders !== undefined, (handleError) => {
    const ordersById = new Map<string, Order>();
    const publishOrders = skipUntilServerSnapshot(() => setOrders([...ordersById.values()]));

    function handleSnapshot(snapshot: QuerySnapshot): void {
      for (const { type, doc } of snapshot.docChanges()) {
        const order = type === 'removed' ? null : readDocument<Order>(doc);
        if (order) {
          ordersById.set(doc.id, order);
        } else {
          ordersById.delete(doc.id);
        }
      }
      publishOrders(snapshot);
    }

    return onSnapshot(queryBoardOrders(firestore, marketId), SNAPSHOT_OPTIONS, handleSnapshot, handleError);
  });

  return { data: orders, ...subscription };
}

import { awaitRequest, readDocuments } from '@oriole/client/core';
import { collectionPaths, getDayRange, type DayKey, type Market, type Order, type OrderState } from '@oriole/domain';
import {
  collection,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

const EXPORT_PAGE_SIZE = 500;

export interface OrderFilter {
  state: OrderState | 'all';
  /** Both days are inclusive, in the market's time zone. */
  firstDayKey: DayKey;
  lastDayKey: DayKey;
}

export function queryOrders(
  firestore: Firestore,
  market: Market,
  { state, firstDayKey, lastDayKey }: OrderFilter,
): Query {
  return query(
    collection(firestore, collectionPaths.orders),
    where('marketId', '==', market.id),
    ...(state === 'all' ? [] : [where('state', '==', state)]),
    where('createdAt', '>=', getDayRange(firstDayKey, market.timeZone).startAt),
    where('createdAt', '<', getDayRange(lastDayKey, market.timeZone).endAt),
  );
}

export async function countOrders(ordersQuery: Query): Promise<number> {
  return (await awaitRequest(getCountFromServer(ordersQuery))).data().count;
}

/** Reads every match, newest first, in pages that each finish well within the request timeout. */
export async function fetchAllOrders(ordersQuery: Query): Promise<Order[]> {
  const pageQuery = query(ordersQuery, orderBy('createdAt', 'desc'), limit(EXPORT_PAGE_SIZE));
  const orders: Order[] = [];
  let cursor: QueryDocumentSnapshot | undefined;
  do {
    const page = await awaitRequest(getDocsFromServer(cursor ? query(pageQuery, startAfter(cursor)) : pageQuery));
    orders.push(...readDocuments<Order>(page));
    cursor = page.docs[EXPORT_PAGE_SIZE - 1];
  } while (cursor);
  return orders;
}

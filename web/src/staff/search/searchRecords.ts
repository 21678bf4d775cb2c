import { awaitRequest, readDocuments } from '@oriole/client/core';
import { collectionPaths, type Driver, type Order, type Stop, type User } from '@oriole/domain';
import {
  collection,
  collectionGroup,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';
import type { SearchTerms } from './searchTerms';

const MAX_RESULT_COUNT = 5;

export type SearchResult = { kind: 'order'; id: string; order: Order } | { kind: 'driver'; id: string; driver: Driver };

async function fetchMatches<Data>(
  firestore: Firestore,
  path: string,
  ...constraints: QueryConstraint[]
): Promise<Data[]> {
  const matches = query(collection(firestore, path), ...constraints, limit(MAX_RESULT_COUNT));
  return readDocuments<Data>(await awaitRequest(getDocsFromServer(matches)));
}

/** `~` sorts after every letter and digit. */
function wherePrefix(field: string, prefix: string): QueryConstraint[] {
  return [where(field, '>=', prefix), where(field, '<', `${prefix}~`)];
}

async function findOrders(firestore: Firestore, ...constraints: QueryConstraint[]): Promise<SearchResult[]> {
  const orders = await fetchMatches<Order>(firestore, collectionPaths.orders, ...constraints);
  return orders.map((order) => ({ kind: 'order', id: order.id, order }));
}

/** Each driver is followed by the order that they hold. */
async function findDrivers(firestore: Firestore, ...constraints: QueryConstraint[]): Promise<SearchResult[]> {
  const drivers = await fetchMatches<Driver>(firestore, collectionPaths.drivers, ...constraints);
  const results = drivers.map(async (driver): Promise<SearchResult[]> => [
    { kind: 'driver', id: driver.userId, driver },
    ...(driver.activeOrderId ? await findOrders(firestore, where('id', '==', driver.activeOrderId)) : []),
  ]);
  return (await Promise.all(results)).flat();
}

async function findByAccountPhone(firestore: Firestore, phone: string): Promise<SearchResult[]> {
  const [user] = await fetchMatches<User>(firestore, collectionPaths.users, where('phone', '==', phone));
  if (!user) {
    return [];
  }
  return user.role === 'driver'
    ? findDrivers(firestore, where('userId', '==', user.id))
    : findOrders(firestore, where('customerId', '==', user.id), orderBy('createdAt', 'desc'));
}

/** The orders in which `phone` is the contact of a stop, latest arrival first. */
async function findByContactPhone(firestore: Firestore, phone: string): Promise<SearchResult[]> {
  const latestStops = query(
    collectionGroup(firestore, 'stops'),
    where('contactPhone', '==', phone),
    orderBy('plannedArrivalAt', 'desc'),
    limit(MAX_RESULT_COUNT),
  );
  const stops = readDocuments<Stop>(await awaitRequest(getDocsFromServer(latestStops)));
  const results = stops.map(({ orderId }) => findOrders(firestore, where('id', '==', orderId)));
  return (await Promise.all(results)).flat();
}

/** Searches every market. */
export async function searchRecords(
  firestore: Firestore,
  { referencePrefix, platePrefix, phone }: SearchTerms,
): Promise<SearchResult[]> {
  const results = await Promise.all([
    phone ? findByAccountPhone(firestore, phone) : [],
    phone ? findByContactPhone(firestore, phone) : [],
    referencePrefix ? findOrders(firestore, ...wherePrefix('reference', referencePrefix)) : [],
    findDrivers(firestore, ...wherePrefix('plateKey', platePrefix)),
  ]);
  return [...new Map(results.flat().map((result) => [result.id, result])).values()];
}

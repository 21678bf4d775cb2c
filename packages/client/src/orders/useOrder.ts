import {
  collectionPaths,
  DomainError,
  isJobState,
  type Coordinate,
  type DriverLocation,
  type EpochMs,
  type Job,
  type Order,
  type Proof,
  type Stop,
} from '@oriole/domain';
import { collection, orderBy, query } from 'firebase/firestore';
import { useMemo } from 'react';
import { listCachedItems, useClient, useLiveDocument, useLiveQuery, type CacheOptions, type Loadable } from '../core';
import { ORDER_LISTS_KEY } from './useOrderList';

/** A user's own orders open offline. Staff open other people's, and pass `isPersisted: false`. */
const PERSISTED: CacheOptions = { isPersisted: true };

/** Until the document arrives, it returns the copy in an order list, so that every listed order opens offline. */
export function useOrder(orderId: string | null, cacheOptions: CacheOptions = PERSISTED): Loadable<Order> {
  const { queryClient } = useClient();
  const order = useLiveDocument<Order>(orderId && `${collectionPaths.orders}/${orderId}`, cacheOptions);
  if (order.data === null) {
    return { ...order, data: undefined, error: new DomainError('not_found', `order ${orderId} does not exist`) };
  }
  return {
    ...order,
    data: order.data ?? listCachedItems<Order>(queryClient, ORDER_LISTS_KEY).find(({ id }) => id === orderId),
  };
}

export function useStops(orderId: string | null, cacheOptions: CacheOptions = PERSISTED): Loadable<Stop[]> {
  return useLiveQuery<Stop>({
    queryKey: ['stops', orderId],
    createQuery: (firestore) => query(collection(firestore, collectionPaths.stops(orderId ?? '')), orderBy('seq')),
    isEnabled: orderId !== null,
    ...cacheOptions,
  });
}

/** The order with its stops, live, and from the device's cache when offline. */
export function useJob(orderId: string | null, cacheOptions: CacheOptions = PERSISTED): Loadable<Job> {
  const order = useOrder(orderId, cacheOptions);
  const stops = useStops(orderId, cacheOptions);
  return {
    data: useMemo(() => order.data && stops.data && { order: order.data, stops: stops.data }, [order.data, stops.data]),
    error: order.error ?? stops.error,
    refetch: () => [order.refetch(), stops.refetch()],
  };
}

export function useProofs(orderId: string, cacheOptions: CacheOptions = PERSISTED): Loadable<Proof[]> {
  return useLiveQuery<Proof>({
    queryKey: ['proofs', orderId],
    createQuery: (firestore) => collection(firestore, collectionPaths.proofs(orderId)),
    ...cacheOptions,
  });
}

export interface DriverPosition extends Coordinate {
  heading: number | null;
  /** When the phone measured the position. */
  capturedAt: EpochMs;
}

/**
 * The assigned driver's last position, or null when there is none or the job is over.
 * It changes every few seconds, so call it in the smallest component that needs it.
 */
export function useDriverPosition({ driverId, state }: Pick<Order, 'driverId' | 'state'>): DriverPosition | null {
  const path = driverId && isJobState(state) ? `${collectionPaths.driverLocations}/${driverId}` : null;
  const { lastLat, lastLng, heading = null, capturedAt } = useLiveDocument<DriverLocation>(path).data ?? {};

  return useMemo(
    () =>
      lastLat === undefined || lastLng === undefined || capturedAt === undefined
        ? null
        : { lat: lastLat, lng: lastLng, heading, capturedAt },
    [lastLat, lastLng, heading, capturedAt],
  );
}

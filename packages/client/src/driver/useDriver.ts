import { collectionPaths, DomainError, type Driver, type Offer } from '@oriole/domain';
import { collection, query, where } from 'firebase/firestore';
import { useLiveDocument, useLiveQuery, useUserId, type Loadable } from '../core';

/** The signed-in driver, live, and from the device's cache when offline. */
export function useCurrentDriver(): Loadable<Driver> {
  const userId = useUserId();
  const driver = useLiveDocument<Driver>(userId ? `${collectionPaths.drivers}/${userId}` : null, { isPersisted: true });
  if (driver.data === null) {
    return { ...driver, data: undefined, error: new DomainError('not_found', `driver ${userId} does not exist`) };
  }
  return { ...driver, data: driver.data };
}

/** An expired offer stays `pending` until its task runs, so callers check `expiresAt` too. */
export function usePendingOffers(driverId: string): Loadable<Offer[]> {
  return useLiveQuery<Offer>({
    queryKey: ['pendingOffers', driverId],
    createQuery: (firestore) =>
      query(
        collection(firestore, collectionPaths.offers),
        where('driverId', '==', driverId),
        where('result', '==', 'pending'),
      ),
  });
}

export function useOffer(offerId: string): Loadable<Offer | null> {
  return useLiveDocument<Offer>(`${collectionPaths.offers}/${offerId}`);
}

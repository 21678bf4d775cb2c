import { collectionPaths, DomainError, type DriverPositionFields } from '@oriole/domain';
import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';
import { geohashForLocation } from 'geofire-common';
import { awaitRequest, type FirebaseConnection } from '../core';
import type { DriverPosition } from '../orders';

/**
 * A transaction fails when offline. A plain update would wait in Firestore's queue,
 * and later give an old position a fresh `lastSeenAt`.
 */
export async function writeDriverPosition(
  { auth, firestore }: FirebaseConnection,
  { lat, lng, heading, capturedAt }: DriverPosition,
): Promise<void> {
  await auth.authStateReady();
  if (!auth.currentUser) {
    throw new DomainError('unauthenticated', 'writeDriverPosition requires a signed-in user');
  }
  const reference = doc(firestore, collectionPaths.driverLocations, auth.currentUser.uid);
  const fields: DriverPositionFields = {
    lastLat: lat,
    lastLng: lng,
    geohash: geohashForLocation([lat, lng]),
    heading,
    capturedAt,
  };
  const commit = runTransaction(
    firestore,
    async (transaction) => void transaction.update(reference, { ...fields, lastSeenAt: serverTimestamp() }),
    { maxAttempts: 1 },
  );
  await awaitRequest(commit);
}

import { collectionPaths, type UserNotification } from '@oriole/domain';
import { collection, limitToLast, onSnapshot, orderBy, query, where, type Unsubscribe } from 'firebase/firestore';
import type { Client } from './client';
import { readDocuments } from './documents';

/** Bounds the burst that arrives when a suspended app resumes. */
const MAX_PENDING_NOTIFICATION_COUNT = 10;

/** Calls `handler` for each notification that the server creates from now on, oldest first. */
export function listenToNotifications(
  { auth, firestore, connection }: Client,
  handler: (notification: UserNotification) => void,
): Unsubscribe {
  if (!auth.currentUser) {
    return () => undefined;
  }
  const newNotifications = query(
    collection(firestore, collectionPaths.notifications(auth.currentUser.uid)),
    where('createdAt', '>', connection.getServerTime()),
    orderBy('createdAt'),
    limitToLast(MAX_PENDING_NOTIFICATION_COUNT),
  );
  return onSnapshot(
    newNotifications,
    (snapshot) => {
      const docs = snapshot.docChanges().flatMap((change) => (change.type === 'added' ? [change.doc] : []));
      readDocuments<UserNotification>({ docs }).forEach((notification) => handler(notification));
    },
    // The rules end the listener at sign-out. Every screen has its own listener, so no state is lost with it.
    () => undefined,
  );
}

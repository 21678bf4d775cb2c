import { DomainError } from '@oriole/domain';
import type { SnapshotMetadata, Unsubscribe } from 'firebase/firestore';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { toDomainError } from './firebaseErrors';
import { useIsOnline } from './useConnection';

/** Data that may still be loading. A React Query result has this shape too. */
export interface Loadable<Data> {
  /** Undefined until the first value, from the server or from the device's cache. */
  data: Data | undefined;
  error: DomainError | null;
  refetch: () => unknown;
}

export const SNAPSHOT_OPTIONS = { includeMetadataChanges: true };

const OFFLINE_ERROR = new DomainError('network_unavailable', 'the server is unreachable and no value is cached');

/**
 * Firestore's cache is empty after a restart, so an offline listener first reports "no documents".
 * This drops snapshots until one comes from the server, which keeps the value that the device stored.
 */
export function skipUntilServerSnapshot<Snapshot extends { metadata: SnapshotMetadata }>(
  handleSnapshot: (snapshot: Snapshot) => void,
): (snapshot: Snapshot) => void {
  let hasServerSnapshot = false;
  return (snapshot) => {
    hasServerSnapshot ||= !snapshot.metadata.fromCache;
    if (hasServerSnapshot) {
      handleSnapshot(snapshot);
    }
  };
}

/** Keeps one listener open per `subscriptionKey`. A null key opens none. */
export function useSubscription(
  subscriptionKey: string | null,
  hasData: boolean,
  subscribe: (handleError: (error: unknown) => void) => Unsubscribe,
): Omit<Loadable<never>, 'data'> {
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState(0);
  const [listenerError, setListenerError] = useState<DomainError | null>(null);
  const openListener = useEffectEvent(() => subscribe((error) => setListenerError(toDomainError(error))));

  useEffect(() => {
    if (subscriptionKey === null) {
      return undefined;
    }
    const unsubscribe = openListener();
    return () => {
      unsubscribe();
      setListenerError(null);
    };
  }, [subscriptionKey, attempt]);

  const refetch = useCallback(() => setAttempt((previousAttempt) => previousAttempt + 1), []);
  const isUnavailable = subscriptionKey !== null && !hasData && !isOnline;
  return { error: listenerError ?? (isUnavailable ? OFFLINE_ERROR : null), refetch };
}

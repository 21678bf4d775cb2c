import { hashKey, skipToken, useQuery, type QueryKey } from '@tanstack/react-query';
import {
  doc,
  onSnapshot,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { useClient } from './client';
import { readDocument, readDocuments } from './documents';
import { getCacheOptions, type CacheOptions } from './queryCache';
import { skipUntilServerSnapshot, SNAPSHOT_OPTIONS, useSubscription, type Loadable } from './useSubscription';

/** Listens to one document. `data` is null when it does not exist. A null `path` disables the listener. */
export function useLiveDocument<Data>(path: string | null, options: CacheOptions = {}): Loadable<Data | null> {
  const { firestore, queryClient } = useClient();
  const queryKey = ['document', path];
  const { data } = useQuery<Data | null>({ queryKey, queryFn: skipToken, ...getCacheOptions(options) });

  const subscription = useSubscription(path, data !== undefined, (handleError) => {
    const handleSnapshot = skipUntilServerSnapshot((snapshot: DocumentSnapshot) => {
      queryClient.setQueryData(queryKey, readDocument<Data>(snapshot));
    });
    return onSnapshot(doc(firestore, path ?? ''), SNAPSHOT_OPTIONS, handleSnapshot, handleError);
  });

  return { data, ...subscription };
}

export interface LiveQueryOptions extends CacheOptions {
  /** Must contain every value that `createQuery` depends on. */
  queryKey: QueryKey;
  createQuery: (firestore: Firestore) => Query;
  isEnabled?: boolean;
}

/** Listens to a query whose result is small. Use `usePagedQuery` for a list that can grow. */
export function useLiveQuery<Data>({
  queryKey,
  createQuery,
  isEnabled = true,
  ...options
}: LiveQueryOptions): Loadable<Data[]> {
  const { firestore, queryClient } = useClient();
  const { data } = useQuery<Data[]>({ queryKey, queryFn: skipToken, ...getCacheOptions(options) });

  const subscription = useSubscription(isEnabled ? hashKey(queryKey) : null, data !== undefined, (handleError) => {
    const handleSnapshot = skipUntilServerSnapshot((snapshot: QuerySnapshot) => {
      queryClient.setQueryData(queryKey, readDocuments<Data>(snapshot));
    });
    return onSnapshot(createQuery(firestore), SNAPSHOT_OPTIONS, handleSnapshot, handleError);
  });

  return { data, ...subscription };
}

/** Combines two loadables into one that has data once both do. */
export function joinLoadables<First, Second, Joined>(
  first: Loadable<First>,
  second: Loadable<Second>,
  join: (first: First, second: Second) => Joined,
): Loadable<Joined> {
  return {
    data: first.data === undefined || second.data === undefined ? undefined : join(first.data, second.data),
    error: first.error ?? second.error,
    refetch: () => [first.refetch(), second.refetch()],
  };
}

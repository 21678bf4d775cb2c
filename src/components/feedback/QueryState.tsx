import { useIsOnline } from '@oriole/client/core';
import { DomainError } from '@oriole/domain';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';

const OFFLINE_ERROR = new DomainError('network_unavailable', 'The device is offline and the query has no cached data');

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
  /** The width of the error illustration, for a query that fills only a part of the screen. */
  artworkWidth?: number;
}

/** Cached data wins over an error, so that a failed refresh never hides what the user was reading. */
export function QueryState<Data>({ query, skeleton, children, artworkWidth }: QueryStateProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  if (query.data !== undefined) {
    return children(query.data);
  }
  const error = isOnline ? query.error : OFFLINE_ERROR;
  return error ? (
    <ErrorState error={error} onRetry={() => void query.refetch()} artworkWidth={artworkWidth} />
  ) : (
    skeleton
  );
}

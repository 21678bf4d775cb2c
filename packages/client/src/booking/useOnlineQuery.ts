import { DomainError, MINUTE_MS, type CallableInput, type CallableName, type CallableOutput } from '@oriole/domain';
import { useCallableQuery, useIsOnline, type Loadable } from '../core';

const OFFLINE_ERROR = new DomainError('network_unavailable', 'the server is unreachable and no result is cached');
const STALE_TIME_MS = 5 * MINUTE_MS;

export interface OnlineQuery<Data> extends Loadable<Data> {
  isLoading: boolean;
}

/** A read-only callable that fails at once while offline, and runs again by itself on reconnection. */
export function useOnlineQuery<Name extends CallableName>(
  name: Name,
  input: CallableInput<Name> | null,
): OnlineQuery<CallableOutput<Name>> {
  const isOnline = useIsOnline();
  const query = useCallableQuery(name, input, { enabled: isOnline, staleTime: STALE_TIME_MS });
  const isMissing = input !== null && query.data === undefined;
  const error = query.error ?? (isMissing && !isOnline ? OFFLINE_ERROR : null);
  return { data: query.data, error, isLoading: isMissing && error === null, refetch: query.refetch };
}

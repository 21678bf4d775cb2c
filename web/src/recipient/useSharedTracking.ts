import { createFunctionCaller } from '@oriole/client/core';
import { SECOND_MS, type DomainError, type SharedTracking, type SharedTrackingStatus } from '@oriole/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../app/services';

const POLL_INTERVAL_MS = 5 * SECOND_MS;
const FINAL_STATUSES: readonly SharedTrackingStatus[] = ['delivered', 'failed', 'cancelled'];

/** A link that was cut short or mistyped fails validation, and is treated like an expired one. */
export function isLinkExpired(error: DomainError | null): boolean {
  return error?.code === 'tracking_link_expired' || error?.code === 'invalid_input';
}

/** Polls while the page is visible, until the drop-off has an outcome or the link expires. */
export function useSharedTracking(token: string): UseQueryResult<SharedTracking, DomainError> {
  const { functions } = useServices();
  return useQuery<SharedTracking, DomainError>({
    queryKey: ['getSharedTracking', token],
    queryFn: () => createFunctionCaller(functions)('getSharedTracking', { token }),
    // The next poll is the retry.
    retry: false,
    networkMode: 'always',
    refetchInterval: ({ state: { data, error } }) =>
      isLinkExpired(error) || (data && FINAL_STATUSES.includes(data.status)) ? false : POLL_INTERVAL_MS,
  });
}

import { getErrorCode, type CallableOutput, type DomainError } from '@oriole/domain';
import { useIsMutating, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useClient, useCurrentUser, useUserId, type CallFunction } from '../core';

export type DeletionResult = CallableOutput<'deleteAccount'>;

function useDeletionKey(): string[] {
  return ['accountDeletion', useUserId()];
}

/** On success, `useDeletionResult` has the result too. */
export function useDeleteAccount(): UseMutationResult<DeletionResult, DomainError, void> {
  const { callFunction, queryClient } = useClient();
  const deletionKey = useDeletionKey();
  return useMutation({
    mutationKey: deletionKey,
    mutationFn: () => callFunction('deleteAccount', {}),
    onSuccess: (result) => queryClient.setQueryData(deletionKey, result),
  });
}

/** Repeats `deleteAccount` for its result, but only after the server has said that the account is already deleted. */
async function fetchEarlierDeletion(callFunction: CallFunction): Promise<DeletionResult | null> {
  try {
    await callFunction('getDeletionSummary', {});
    return null;
  } catch (error) {
    if (getErrorCode(error) !== 'account_deleted') {
      throw error;
    }
    return callFunction('deleteAccount', {});
  }
}

/**
 * The outcome of the signed-in account's deletion, or null while the account exists.
 * The rules deny a deleted user's own document, which reveals a deletion on another device or with a lost response.
 */
export function useDeletionResult(): DeletionResult | null {
  const { callFunction } = useClient();
  const deletionKey = useDeletionKey();
  const isAccessDenied = useCurrentUser().error?.code === 'permission_denied';
  const isDeleting = useIsMutating({ mutationKey: deletionKey }) > 0;
  const { data } = useQuery({
    queryKey: deletionKey,
    queryFn: () => fetchEarlierDeletion(callFunction),
    enabled: isAccessDenied && !isDeleting,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return data ?? null;
}

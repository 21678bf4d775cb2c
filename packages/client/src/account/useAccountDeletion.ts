import type { CallableOutput, DomainError } from '@oriole/domain';
import { useIsMutating, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useClient, type Loadable } from '../core';

type DeletionResult = CallableOutput<'deleteAccount'>;

const DELETION_KEY = ['accountDeletion'];

/** The user document turns `deleted` before the response arrives; read the outcome with `useDeletionResult`. */
export function useDeleteAccount(): UseMutationResult<DeletionResult, DomainError, void> {
  const { callFunction, queryClient } = useClient();
  return useMutation({
    mutationKey: DELETION_KEY,
    mutationFn: () => callFunction('deleteAccount', {}),
    onSuccess: (result) => queryClient.setQueryData(DELETION_KEY, result),
  });
}

/** For a user whose status is already `deleted`. When the response was lost, it replays the idempotent call. */
export function useDeletionResult(): Loadable<DeletionResult> {
  const { callFunction } = useClient();
  const isDeleting = useIsMutating({ mutationKey: DELETION_KEY }) > 0;
  return useQuery<DeletionResult, DomainError>({
    queryKey: DELETION_KEY,
    queryFn: () => callFunction('deleteAccount', {}),
    enabled: !isDeleting,
    staleTime: Infinity,
  });
}

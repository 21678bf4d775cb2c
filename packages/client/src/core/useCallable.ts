import type { CallableInput, CallableName, CallableOutput, DomainError } from '@oriole/domain';
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useClient } from './client';

export type CallableMutation<Name extends CallableName> = UseMutationResult<
  CallableOutput<Name>,
  DomainError,
  CallableInput<Name>
>;

export function useCallableMutation<Name extends CallableName>(name: Name): CallableMutation<Name> {
  const { callFunction } = useClient();
  return useMutation({ mutationFn: (input: CallableInput<Name>) => callFunction(name, input) });
}

/** Runs a read-only callable, cached by its input. A null `input` disables it. */
export function useCallableQuery<Name extends CallableName>(
  name: Name,
  input: CallableInput<Name> | null,
  options?: Omit<UseQueryOptions<CallableOutput<Name>, DomainError>, 'queryKey' | 'queryFn'>,
): UseQueryResult<CallableOutput<Name>, DomainError> {
  const { callFunction } = useClient();
  return useQuery<CallableOutput<Name>, DomainError>({
    queryKey: [name, input],
    queryFn: input === null ? skipToken : () => callFunction(name, input),
    ...options,
  });
}

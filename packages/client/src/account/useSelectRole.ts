import type { CallableInput, DomainError } from '@oriole/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { signInWithCustomToken } from 'firebase/auth';
import { awaitRequest, useClient } from '../core';

/** Sets a new user's role and name, and replaces the token with one that carries the role claim. */
export function useSelectRole(): UseMutationResult<unknown, DomainError, CallableInput<'selectRole'>> {
  const { auth, callFunction } = useClient();
  return useMutation({
    mutationFn: async (input) => {
      const { token } = await callFunction('selectRole', input);
      return awaitRequest(signInWithCustomToken(auth, token));
    },
  });
}

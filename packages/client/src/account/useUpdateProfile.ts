import { collectionPaths, DomainError, type User } from '@oriole/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { doc, updateDoc } from 'firebase/firestore';
import { awaitRequest, useClient, useUserId } from '../core';

export type ProfileChanges = Partial<Pick<User, 'name' | 'language' | 'marketId'>>;

export function useUpdateProfile(): UseMutationResult<void, DomainError, ProfileChanges> {
  const { firestore, connection } = useClient();
  const userId = useUserId();
  return useMutation({
    mutationFn: async (changes) => {
      // Firestore would show an offline write as saved, and then lose it when the app closes.
      if (!connection.isOnline()) {
        throw new DomainError('network_unavailable', 'a profile change needs a connection');
      }
      await awaitRequest(updateDoc(doc(firestore, collectionPaths.users, userId), changes));
    },
  });
}

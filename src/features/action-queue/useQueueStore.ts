import { toDomainError, useClient, type Loadable } from '@oriole/client/core';
import type { DomainError } from '@oriole/domain';
import { useQuery } from '@tanstack/react-query';
import { QueueStore } from './QueueStore';

/** Loads the user's stored queue, once per mount. */
export function useQueueStore(userId: string): Loadable<QueueStore> {
  const { storage } = useClient();
  return useQuery<QueueStore, DomainError>({
    queryKey: ['queueStore', userId],
    queryFn: async () => {
      const store = new QueueStore(storage, userId);
      await store.load().catch((error: unknown) => Promise.reject(toDomainError(error)));
      return store;
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}

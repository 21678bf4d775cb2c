import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from './client';

export const QUERY_CACHE_STORAGE_KEY = 'queryCache';

/** Android cannot read an AsyncStorage row above about 2 MB, and a character takes up to three bytes. */
const MAX_STORED_CACHE_LENGTH = 600_000;

export interface CacheOptions {
  /** Stores the value on the device, so that it opens offline after a restart. */
  isPersisted?: boolean;
}

export function getCacheOptions({ isPersisted = false }: CacheOptions): {
  meta: { isPersisted: boolean };
  gcTime?: number;
} {
  return isPersisted ? { meta: { isPersisted }, gcTime: Infinity } : { meta: { isPersisted } };
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // ConnectionMonitor decides what is offline, and the user decides when to retry.
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Keeps the most recently updated queries that fit in one storage row. */
export function serializeQueryCache(cache: PersistedClient): string {
  const newestFirst = [...cache.clientState.queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  let remainingLength = MAX_STORED_CACHE_LENGTH;
  const queries = newestFirst.filter((query) => {
    const queryLength = JSON.stringify(query).length;
    const isKept = queryLength <= remainingLength;
    remainingLength -= isKept ? queryLength : 0;
    return isKept;
  });
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

export function createPersistOptions(storage: KeyValueStorage): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage, key: QUERY_CACHE_STORAGE_KEY, serialize: serializeQueryCache }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted === true && state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}

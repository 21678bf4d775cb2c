import type { DomainError } from '@oriole/domain';
import { hashKey, useInfiniteQuery, type InfiniteData, type QueryClient, type QueryKey } from '@tanstack/react-query';
import {
  documentId,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { useMemo } from 'react';
import { awaitRequest } from './callFunction';
import { useClient } from './client';
import { readDocuments } from './documents';
import { getCacheOptions } from './queryCache';
import type { LiveQueryOptions } from './useLiveData';
import { skipUntilServerSnapshot, SNAPSHOT_OPTIONS, useSubscription, type Loadable } from './useSubscription';

const DEFAULT_PAGE_SIZE = 20;

type Cursor = [orderValue: unknown, documentId: string] | null;

interface Page<Data> {
  items: Data[];
  nextCursor: Cursor;
}

export interface PagedQueryOptions<Data> extends LiveQueryOptions {
  /** A number or string field. `createQuery` supplies the filters only. */
  orderField: keyof Data & string;
  direction?: 'asc' | 'desc';
  pageSize?: number;
}

export interface PagedList<Data> extends Loadable<Data[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Does nothing at the end of the list, or while a page is loading. */
  loadMore: () => void;
}

/** A list read page by page. Its first page is live, and a change there reloads the later pages. */
export function usePagedQuery<Data>(options: PagedQueryOptions<Data>): PagedList<Data> {
  const {
    queryKey,
    createQuery,
    orderField,
    direction = 'desc',
    pageSize = DEFAULT_PAGE_SIZE,
    isEnabled = true,
  } = options;
  const { firestore, queryClient } = useClient();

  function createPageQuery(cursor: Cursor): Query {
    const sortedQuery = query(createQuery(firestore), orderBy(orderField, direction), orderBy(documentId(), direction));
    return query(sortedQuery, ...(cursor ? [startAfter(...cursor)] : []), limit(pageSize));
  }

  function readPage(snapshot: QuerySnapshot): Page<Data> {
    const lastDocument = snapshot.docs[pageSize - 1];
    return {
      items: readDocuments<Data>(snapshot),
      nextCursor: lastDocument ? [lastDocument.get(orderField), lastDocument.id] : null,
    };
  }

  // The listener supplies the first page, so the query itself runs only on demand.
  const { data, error, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage, refetch } = useInfiniteQuery<
    Page<Data>,
    DomainError,
    InfiniteData<Page<Data>>,
    QueryKey,
    Cursor
  >({
    queryKey,
    queryFn: async ({ pageParam }) => readPage(await awaitRequest(getDocsFromServer(createPageQuery(pageParam)))),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
    ...getCacheOptions(options),
  });

  const subscription = useSubscription(isEnabled ? hashKey(queryKey) : null, data !== undefined, (handleError) => {
    const handleSnapshot = skipUntilServerSnapshot((snapshot: QuerySnapshot) => {
      const loadedPageCount = queryClient.getQueryData<InfiniteData<Page<Data>>>(queryKey)?.pages.length ?? 0;
      if (loadedPageCount > 1 || queryClient.isFetching({ queryKey, exact: true }) > 0) {
        void refetch();
      } else {
        queryClient.setQueryData(queryKey, { pages: [readPage(snapshot)], pageParams: [null] });
      }
    });
    return onSnapshot(createPageQuery(null), SNAPSHOT_OPTIONS, handleSnapshot, handleError);
  });

  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    error: subscription.error ?? error,
    refetch: subscription.refetch,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => {
      if (hasNextPage && !isFetching) {
        void fetchNextPage();
      }
    },
  };
}

/** Returns the loaded items of every paged list whose key starts with `queryKey`. */
export function listCachedItems<Data>(queryClient: QueryClient, queryKey: QueryKey): Data[] {
  const lists = queryClient.getQueriesData<InfiniteData<Page<Data>>>({ queryKey });
  return lists.flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? []);
}

import { useClient, usePagedQuery, type PagedList, type PagedQueryOptions } from '@oriole/client/core';
import { useEffect } from 'react';

/** A paged list that reloads after each change by this user, since only its first page is live. */
export function useStaffList<Data>(options: PagedQueryOptions<Data>): PagedList<Data> {
  const { queryClient } = useClient();
  const list = usePagedQuery(options);
  const { refetch } = list;

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success') {
          refetch();
        }
      }),
    [queryClient, refetch],
  );

  return list;
}

import { documentIdSchema } from '@oriole/domain';
import { useCallback } from 'react';
import { useNavigate, useSearchParams } from 'react-router';

function useUrlParam(name: string): [value: string | null, setValue: (value: string | null) => void] {
  const [params] = useSearchParams();
  const navigate = useNavigate();
  // Unlike setSearchParams, this keeps its identity when a parameter changes, so memoised rows do not re-render.
  const setValue = useCallback(
    (value: string | null) => {
      const url = new URL(window.location.href);
      if (value === null) {
        url.searchParams.delete(name);
      } else {
        url.searchParams.set(name, value);
      }
      void navigate({ pathname: url.pathname, search: url.search });
    },
    [name, navigate],
  );
  return [params.get(name), setValue];
}

/** The id of a selected document. It is in the address, so staff can send it to a colleague. */
export function useIdParam(name: string): [id: string | null, selectId: (id: string | null) => void] {
  const [value, setValue] = useUrlParam(name);
  return [documentIdSchema.safeParse(value).data ?? null, setValue];
}

/** The selected tab, which defaults to the first. */
export function useTabParam<Tab extends string>(
  tabs: readonly [Tab, ...Tab[]],
): [tab: Tab, selectTab: (tab: Tab) => void] {
  const [value, setValue] = useUrlParam('tab');
  return [tabs.find((tab) => tab === value) ?? tabs[0], setValue];
}

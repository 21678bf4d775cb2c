import type { PagedList } from '@oriole/client/core';
import { useErrorMessage } from '@oriole/client/formatting';
import type { ComponentProps, ReactElement } from 'react';
import { EmptyState, LoadMoreButton, Notice, QueryState, SkeletonList, Table } from '../../components';

interface PagedTableProps<Row> extends Omit<ComponentProps<typeof Table<Row>>, 'rows'> {
  list: PagedList<Row>;
  emptyState: ComponentProps<typeof EmptyState>;
}

/** A table with its loading, empty and error states, and a button for the next page. */
export function PagedTable<Row>({ list, emptyState, ...tableProps }: PagedTableProps<Row>): ReactElement {
  const getErrorMessage = useErrorMessage();
  return (
    <QueryState query={list} skeleton={<SkeletonList rowCount={6} className="rounded-card border px-4" />}>
      {(rows) =>
        rows.length === 0 ? (
          <EmptyState {...emptyState} />
        ) : (
          <>
            <Table rows={rows} {...tableProps} />
            {list.error && (
              <Notice tone="error" className="mt-4">
                {getErrorMessage(list.error)}
              </Notice>
            )}
            <LoadMoreButton list={list} />
          </>
        )
      }
    </QueryState>
  );
}

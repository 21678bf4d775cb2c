import type { PagedList } from '@oriole/client/core';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';

export interface TableColumn<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  /** Right-aligned, with tabular figures. */
  isNumeric?: boolean;
  isHeaderHidden?: boolean;
  className?: string;
}

interface TableProps<Row> {
  label: string;
  columns: readonly TableColumn<Row>[];
  rows: readonly Row[];
  getRowKey: (row: Row) => string;
  /** A shortcut for the pointer. One cell must hold a link or a button that does the same from the keyboard. */
  onRowClick?: (row: Row) => void;
  selectedRowKey?: string | null;
  className?: string;
}

function getCellClasses<Row>({ isNumeric, className }: TableColumn<Row>): string {
  return clsx('px-4 py-3', isNumeric ? 'whitespace-nowrap text-right tabular-nums' : 'text-left', className);
}

export function Table<Row>({
  label,
  columns,
  rows,
  getRowKey,
  onRowClick,
  selectedRowKey,
  className,
}: TableProps<Row>): ReactElement {
  return (
    <div className={clsx('relative overflow-x-auto rounded-card border bg-background', className)}>
      <table aria-label={label} className="w-full">
        <thead className="bg-surface text-caption text-secondary">
          <tr>
            {columns.map((column) => (
              <th
                key={column.header}
                scope="col"
                className={clsx(getCellClasses(column), 'whitespace-nowrap font-semibold')}
              >
                <span className={clsx(column.isHeaderHidden && 'sr-only')}>{column.header}</span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr
              key={getRowKey(row)}
              onClick={({ target }) => {
                const isControl = target instanceof Element && target.closest('a, button, input, label') !== null;
                if (!isControl) {
                  onRowClick?.(row);
                }
              }}
              className={clsx(
                'border-t',
                onRowClick && 'cursor-pointer transition hover:bg-surface-selected',
                getRowKey(row) === selectedRowKey && 'bg-surface-selected',
              )}
            >
              {columns.map((column) => (
                <td key={column.header} className={getCellClasses(column)}>
                  {column.renderCell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

export function LoadMoreButton<Row>({ list }: { list: PagedList<Row> }): ReactElement | null {
  const { t } = useTranslation();
  if (!list.hasMore) {
    return null;
  }
  return (
    <div className="mt-4 flex justify-center">
      <Button variant="outline" isLoading={list.isLoadingMore} onClick={list.loadMore}>
        {t('support.showMore')}
      </Button>
    </div>
  );
}

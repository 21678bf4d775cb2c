import { createStopFormValues, toStopAddress, useStopFormSchema, type StopInput } from '@oriole/client/booking';
import { useClient } from '@oriole/client/core';
import { useLanguage } from '@oriole/client/formatting';
import { MINUTE_MS, TEXT_LIMITS, type Market } from '@oriole/domain';
import { skipToken, useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { z } from 'zod';
import { getMatchedPlace, resolveMatch, type MatchState } from './addressMatch';
import type { DropoffCells } from './parseDropoffs';

const DEBOUNCE_MS = 300;

interface EditedRow {
  id: number;
  cells: DropoffCells;
  /** The candidate that the customer chose for an uncertain address. */
  chosenIndex: number | null;
}

export interface ImportRow extends EditedRow {
  match: MatchState;
  errors: Partial<Record<keyof DropoffCells, string[]>>;
  /** Null until the address is settled and every cell is valid. */
  stop: StopInput | null;
}

export interface ImportRows {
  rows: ImportRow[];
  editCell: (rowId: number, column: keyof DropoffCells, text: string) => void;
  chooseCandidate: (rowId: number, chosenIndex: number | null) => void;
  removeRow: (rowId: number) => void;
}

function getSearchQuery({ cells }: EditedRow): string {
  return cells.address.trim().slice(0, TEXT_LIMITS.searchQuery);
}

function useAddressMatches(market: Market, rows: EditedRow[]): MatchState[] {
  const { callFunction } = useClient();
  const language = useLanguage();
  const [debouncedRows] = useDebounce(rows, DEBOUNCE_MS);
  const settledQueries = debouncedRows.map(getSearchQuery);

  const searches = useQueries({
    queries: rows.map((row) => {
      const input = { marketId: market.id, query: getSearchQuery(row), near: null, language };
      const isSettled = input.query !== '' && settledQueries.includes(input.query);
      return {
        // useQueries needs distinct keys, and two rows can have the same address.
        queryKey: ['searchAddresses', input, row.id],
        queryFn: isSettled ? () => callFunction('searchAddresses', input) : skipToken,
        staleTime: 30 * MINUTE_MS,
      };
    }),
  });

  return rows.map((row, index): MatchState => {
    const search = searches[index];
    if (getSearchQuery(row) === '') {
      return { status: 'missing' };
    }
    if (search?.data) {
      return resolveMatch(search.data.results, row.chosenIndex);
    }
    return search?.error ? { status: 'failed', error: search.error, retry: search.refetch } : { status: 'searching' };
  });
}

/** The editable rows of an import, each checked with the rules of the stop form. */
export function useImportRows(market: Market, dropoffs: DropoffCells[]): ImportRows {
  const schema = useStopFormSchema(market);
  const [editedRows, setEditedRows] = useState(() =>
    dropoffs.map((cells, id): EditedRow => ({ id, cells, chosenIndex: null })),
  );
  const matches = useAddressMatches(market, editedRows);

  function updateRow(rowId: number, update: (row: EditedRow) => Partial<EditedRow>): void {
    setEditedRows((rows) => rows.map((row) => (row.id === rowId ? { ...row, ...update(row) } : row)));
  }

  return {
    rows: editedRows.map((row, index) => {
      const match = matches[index] ?? { status: 'searching' };
      const place = getMatchedPlace(match);
      const { data: output, error } = schema.safeParse({ ...createStopFormValues(market), ...row.cells });
      return {
        ...row,
        match,
        errors: error ? z.flattenError(error).fieldErrors : {},
        stop:
          place && output
            ? { ...toStopAddress(place, output), codAmountText: output.codAmountText, requestedDeliveryAt: null }
            : null,
      };
    }),
    editCell: (rowId, column, text) =>
      updateRow(rowId, ({ cells, chosenIndex }) => ({
        cells: { ...cells, [column]: text },
        chosenIndex: column === 'address' ? null : chosenIndex,
      })),
    chooseCandidate: (rowId, chosenIndex) => updateRow(rowId, () => ({ chosenIndex })),
    removeRow: (rowId) => setEditedRows((rows) => rows.filter(({ id }) => id !== rowId)),
  };
}

import { MAX_DROPOFF_COUNT, type CountryCode } from '@oriole/domain';
import Papa from 'papaparse';
import { findUnit, restorePostcode } from './addressText';
import { identifyColumns, TEMPLATE_COLUMNS, type ImportColumn } from './importColumns';

export const MAX_IMPORT_BYTES = 1024 * 1024;

const DELIMITERS = ['\t', ',', ';', '|'];
/** The header, and any title rows above it, lie within this many non-empty rows. */
const HEADER_SEARCH_ROW_COUNT = 20;
const TOTAL_PATTERN = /^((grand )?total|[合總总][計计])[:：]?$/i;
const PHONE_PATTERN = /^\+?(\d[\s()-]*){8,}$/;

/** One drop-off, as text that has not been validated. */
export type DropoffCells = Record<Exclude<ImportColumn, 'postcode'>, string>;

export type ImportProblem =
  | { code: 'too_large' | 'wrong_encoding' | 'unreadable' | 'no_rows' | 'no_address_column' }
  | { code: 'too_many_rows'; rowCount: number }
  | { code: 'unmatched_quote' | 'extra_cells'; rowNumber: number };

export interface ImportedTable {
  dropoffs: DropoffCells[];
  /** The headers of columns that hold data and were not imported. */
  ignoredHeaders: string[];
}

export type ImportResult = ImportedTable | { problem: ImportProblem };

interface Row {
  /** Counts from 1, as in a spreadsheet. */
  rowNumber: number;
  cells: string[];
}

interface Table {
  /** Empty when the table has no header. */
  headers: string[];
  columns: readonly (ImportColumn | null)[];
  rows: Row[];
  quoteErrorRowNumber: number | null;
}

/** Also removes the `="0123"` and `'0123` wrappers with which spreadsheets mark a number as text. */
function cleanCell(cell: string): string {
  return cell
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[+\d])/, '');
}

function isTotalRow(cells: string[]): boolean {
  return TOTAL_PATTERN.test(cells.find(Boolean) ?? '');
}

function countKnownColumns(columns: Table['columns']): number {
  return columns.filter(Boolean).length;
}

function isHeader({ cells }: Row): boolean {
  const columns = identifyColumns(cells);
  return columns.includes('address') || countKnownColumns(columns) >= 2;
}

function readTable(text: string, delimiter: string): Table {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const quoteErrorRowNumber = errors[0] ? (errors[0].row ?? 0) + 1 : null;
  const rows = data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(cleanCell) }))
    .filter(({ cells }) => cells.some(Boolean) && !isTotalRow(cells));
  const header = rows.slice(0, HEADER_SEARCH_ROW_COUNT).find(isHeader);
  if (!header) {
    return { headers: [], columns: TEMPLATE_COLUMNS, rows, quoteErrorRowNumber };
  }
  const headers = header.cells.slice(0, header.cells.findLastIndex(Boolean) + 1);
  const headerText = header.cells.join();
  return {
    headers,
    columns: identifyColumns(headers),
    rows: rows.filter(({ rowNumber, cells }) => rowNumber > header.rowNumber && cells.join() !== headerText),
    quoteErrorRowNumber,
  };
}

/** Higher for a delimiter that reveals more headers or, without a header, a phone number in its column. */
function scoreTable({ headers, columns, rows }: Table): number {
  if (headers.length > 0) {
    return 1 + countKnownColumns(columns);
  }
  return rows.some(({ cells }) => PHONE_PATTERN.test(cells[columns.indexOf('contactPhone')] ?? '')) ? 1 : 0;
}

/**
 * Papa Parse's own guess fails on title rows, and would split a plain list of addresses at their commas.
 * On a tie the tab wins, which leaves such a list as one column.
 */
function selectTable(text: string): Table {
  return DELIMITERS.map((delimiter) => readTable(text, delimiter)).reduce((best, table) =>
    scoreTable(table) > scoreTable(best) ? table : best,
  );
}

function findTableProblem({ columns, rows, quoteErrorRowNumber }: Table): ImportProblem | null {
  if (quoteErrorRowNumber !== null) {
    return { code: 'unmatched_quote', rowNumber: quoteErrorRowNumber };
  }
  if (!columns.includes('address') && !columns.includes('postcode')) {
    return { code: 'no_address_column' };
  }
  if (rows.length === 0) {
    return { code: 'no_rows' };
  }
  if (rows.length > MAX_DROPOFF_COUNT) {
    return { code: 'too_many_rows', rowCount: rows.length };
  }
  const overlongRow = rows.find(({ cells }) => cells.slice(columns.length).some(Boolean));
  return overlongRow ? { code: 'extra_cells', rowNumber: overlongRow.rowNumber } : null;
}

function toDropoff({ cells }: Row, { columns }: Table, countryCode: CountryCode): DropoffCells {
  const getCell = (column: ImportColumn): string => cells[columns.indexOf(column)] ?? '';
  const postcode = getCell('postcode');
  const typedAddress = getCell('address');
  const address = typedAddress.includes(postcode) ? typedAddress : `${typedAddress} ${postcode}`;
  return {
    address: restorePostcode(address.trim(), countryCode),
    unit: getCell('unit') || findUnit(typedAddress),
    contactName: getCell('contactName'),
    // Some exports write a column of numbers with a decimal point.
    contactPhone: getCell('contactPhone').replace(/^(\d+)\.0+$/, '$1'),
    note: getCell('note'),
    // A zero or a dash is how a spreadsheet shows that there is nothing to collect.
    codAmountText: getCell('codAmountText').replace(/^([A-Z]*\$)? ?(0([.,]0+)?|[-–—])$/, ''),
  };
}

/** Reads drop-offs from the text of a CSV file, or from cells copied out of a spreadsheet. */
export function parseDropoffText(text: string, countryCode: CountryCode): ImportResult {
  if (new Blob([text]).size > MAX_IMPORT_BYTES) {
    return { problem: { code: 'too_large' } };
  }
  const table = selectTable(text.replace(/\r\n?/g, '\n'));
  const problem = findTableProblem(table);
  if (problem) {
    return { problem };
  }
  const { headers, columns, rows } = table;
  return {
    dropoffs: rows.map((row) => toDropoff(row, table, countryCode)),
    ignoredHeaders: headers.filter(
      (header, index) => header && !columns[index] && rows.some(({ cells }) => cells[index]),
    ),
  };
}

export async function parseDropoffFile(file: Blob, countryCode: CountryCode): Promise<ImportResult> {
  if (file.size > MAX_IMPORT_BYTES) {
    return { problem: { code: 'too_large' } };
  }
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer());
  } catch (error) {
    // Reading the file rejects with a DOMException; decoding it throws a TypeError.
    return { problem: { code: error instanceof DOMException ? 'unreadable' : 'wrong_encoding' } };
  }
  return parseDropoffText(text, countryCode);
}

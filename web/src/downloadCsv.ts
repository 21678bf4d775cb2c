import Papa from 'papaparse';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Saves `rows` as a CSV file in which no text cell can become a spreadsheet formula. */
export function downloadCsv(fileName: string, rows: (string | number)[][]): void {
  const csv = Papa.unparse(rows, { escapeFormulae: /^[=+\-@\t\r]/ });
  const url = URL.createObjectURL(new Blob([BYTE_ORDER_MARK, csv], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  URL.revokeObjectURL(url);
}

import { useDraft, useDraftActions } from '@oriole/client/booking';
import { MAX_DROPOFF_COUNT, type Market } from '@oriole/domain';
import { trashOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Dialog,
  IconButton,
  Notice,
  StopBadge,
  Table,
  Tag,
  TextField,
  useDiscardGuard,
  type TableColumn,
} from '../../components';
import { AddressCell } from './AddressCell';
import type { ImportedTable } from './parseDropoffs';
import { useImportRows, type ImportRow, type ImportRows } from './useImportRows';

const TEXT_COLUMNS = [
  { column: 'unit', className: 'w-28' },
  { column: 'contactName', className: 'w-40' },
  { column: 'contactPhone', className: 'w-40' },
  { column: 'note', className: 'w-44' },
  { column: 'codAmountText', className: 'w-32' },
] as const;

/** `firstSeq` is the drop-off number that the first row will get. */
function ImportTable({ importRows, firstSeq }: { importRows: ImportRows; firstSeq: number }): ReactElement {
  const { t } = useTranslation('web');
  const { rows, editCell, removeRow } = importRows;
  const getSeq = (row: ImportRow): number => firstSeq + rows.indexOf(row);
  const getLabel = (row: ImportRow, header: string): string => t('import.cellLabel', { header, number: getSeq(row) });

  const columns: TableColumn<ImportRow>[] = [
    {
      header: t('import.dropoff'),
      isHeaderHidden: true,
      className: 'w-12',
      renderCell: (row) => <StopBadge stop={{ kind: 'dropoff', seq: getSeq(row) }} className="ml-2 mt-3" />,
    },
    {
      header: t('import.columns.address'),
      renderCell: (row) => (
        <AddressCell row={row} label={getLabel(row, t('import.columns.address'))} actions={importRows} />
      ),
    },
    ...TEXT_COLUMNS.map(({ column, className }) => ({
      header: t(`import.columns.${column}`),
      className,
      renderCell: (row: ImportRow) => (
        <TextField
          label={getLabel(row, t(`import.columns.${column}`))}
          isLabelHidden
          autoComplete="off"
          value={row.cells[column]}
          error={row.errors[column]?.[0]}
          onChange={({ target }) => editCell(row.id, column, target.value)}
        />
      ),
    })),
    {
      header: t('import.remove'),
      isHeaderHidden: true,
      className: 'w-14',
      renderCell: (row) => (
        <IconButton
          variant="plain"
          icon={trashOutline}
          className="mt-1"
          label={getLabel(row, t('import.remove'))}
          onClick={() => removeRow(row.id)}
        />
      ),
    },
  ];

  return (
    <Table
      label={t('import.reviewTitle')}
      columns={columns}
      rows={rows}
      getRowKey={({ id }) => String(id)}
      className="[&_table]:min-w-[64rem] [&_table]:table-fixed [&_td]:px-1 [&_td]:align-top"
    />
  );
}

interface ImportReviewDialogProps {
  market: Market;
  table: ImportedTable;
  onClose: () => void;
}

export function ImportReviewDialog({ market, table, onClose }: ImportReviewDialogProps): ReactElement {
  const { t } = useTranslation(['translation', 'web']);
  const { addDropoff } = useDraftActions(market.id);
  const existingCount = useDraft(market.id).dropoffs.length;
  const importRows = useImportRows(market, table.dropoffs);
  const rowCount = importRows.rows.length;
  const { requestClose, discardDialog } = useDiscardGuard(rowCount > 0, onClose);

  const readyStops = importRows.rows.flatMap(({ stop }) => stop ?? []);
  const excessCount = existingCount + rowCount - MAX_DROPOFF_COUNT;
  const canImport = rowCount > 0 && readyStops.length === rowCount && excessCount <= 0;

  function importStops(): void {
    readyStops.forEach((stop) => addDropoff(stop));
    onClose();
  }

  return (
    <Dialog
      title={t('web:import.reviewTitle')}
      description={t('web:import.reviewDescription')}
      width="wide"
      onClose={requestClose}
      footer={
        <>
          <span role="status" className="mr-auto">
            <Tag tone={canImport ? 'success' : 'warning'}>
              {t('web:import.readyCount', { readyCount: readyStops.length, rowCount })}
            </Tag>
          </span>
          <Button variant="secondary" onClick={requestClose}>
            {t('common.cancel')}
          </Button>
          <Button disabled={!canImport} onClick={importStops}>
            {t('web:import.add', { count: rowCount })}
          </Button>
        </>
      }
    >
      <div className="space-y-3">
        {excessCount > 0 && (
          <Notice tone="error">{t('web:import.overLimit', { count: excessCount, limit: MAX_DROPOFF_COUNT })}</Notice>
        )}
        {table.ignoredHeaders.length > 0 && (
          <Notice>{t('web:import.ignoredColumns', { headers: table.ignoredHeaders.join(', ') })}</Notice>
        )}
        <ImportTable importRows={importRows} firstSeq={existingCount + 1} />
      </div>
      {discardDialog}
    </Dialog>
  );
}

import { createOutline } from 'ionicons/icons';
import { IconButton, type TableColumn } from '../../components';
import type { StaffTranslate } from '../locales';

export function createEditColumn<Row>(
  t: StaffTranslate,
  getName: (row: Row) => string,
  onEdit: (row: Row) => void,
): TableColumn<Row> {
  return {
    header: t('common.edit'),
    isHeaderHidden: true,
    className: 'w-px !py-1 !pl-0',
    renderCell: (row) => (
      <IconButton
        icon={createOutline}
        label={t('staff:prices.editItem', { name: getName(row) })}
        onClick={() => onEdit(row)}
      />
    ),
  };
}

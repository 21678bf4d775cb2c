import { describeCapacity } from '@oriole/client/booking';
import { joinDetails } from '@oriole/client/formatting';
import { ADD_ON_IDS, type AddOn, type VehicleType } from '@oriole/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Artwork, Table, Tag, type TableColumn } from '../../components';
import { useStaffTranslate } from '../locales';
import { NO_VALUE } from '../shared/figureFormats';
import { createEditColumn } from '../shared/editColumn';
import { useScopedMarket } from '../shared/MarketScope';
import { PRICE_FIELDS } from './useVehicleTypeForm';

export function VehicleTypeTable({ onEdit }: { onEdit: (vehicleType: VehicleType) => void }): ReactElement {
  const t = useStaffTranslate();
  const { vehicleTypes, formatters } = useScopedMarket();
  const columns: TableColumn<VehicleType>[] = [
    {
      header: t('staff:columns.vehicle'),
      renderCell: (vehicleType) => (
        <span className="flex items-center gap-3">
          <Artwork
            name={`vehicle-${vehicleType.vehicleClass}`}
            className={clsx('w-16', !vehicleType.active && 'opacity-50 grayscale')}
          />
          <span>
            <span className="flex items-center gap-2 font-semibold">
              {formatters.localize(vehicleType.name)}
              {!vehicleType.active && <Tag>{t('staff:prices.hidden')}</Tag>}
            </span>
            <span className="text-caption text-secondary">
              {joinDetails(...Object.values(describeCapacity(vehicleType, t)))}
            </span>
          </span>
        </span>
      ),
    },
    ...PRICE_FIELDS.map((field): TableColumn<VehicleType> => ({
      header: t(`staff:prices.${field}`),
      isNumeric: true,
      renderCell: (vehicleType) => formatters.formatAmount(vehicleType[field]),
    })),
    createEditColumn(t, ({ name }) => formatters.localize(name), onEdit),
  ];
  return (
    <Table
      label={t('staff:prices.vehicleTypes')}
      columns={columns}
      rows={vehicleTypes}
      getRowKey={({ id }) => id}
      onRowClick={onEdit}
    />
  );
}

export function AddOnTable({ onEdit }: { onEdit: (addOn: AddOn) => void }): ReactElement {
  const t = useStaffTranslate();
  const { vehicleTypes, addOns, formatters } = useScopedMarket();
  // Hourly rental has no fee: each vehicle's hourly rate replaces the whole fare.
  const rows = ADD_ON_IDS.filter((id) => id !== 'hourly').map(
    (id) => addOns.find((addOn) => addOn.id === id) ?? { id, fee: 0 },
  );
  const columns: TableColumn<AddOn>[] = [
    { header: t('staff:prices.addOn'), className: 'font-semibold', renderCell: ({ id }) => t(`catalog.addOns.${id}`) },
    {
      header: t('staff:prices.offeredWith'),
      className: 'text-secondary',
      renderCell: ({ id }) =>
        joinDetails(
          ...vehicleTypes.map(
            ({ name, addOnIds, active }) => active && addOnIds.includes(id) && formatters.localize(name),
          ),
        ) || NO_VALUE,
    },
    { header: t('staff:prices.fee'), isNumeric: true, renderCell: ({ fee }) => formatters.formatAmount(fee) },
    createEditColumn(t, ({ id }) => t(`catalog.addOns.${id}`), onEdit),
  ];
  return (
    <Table
      label={t('staff:prices.addOnFees')}
      columns={columns}
      rows={rows}
      getRowKey={({ id }) => id}
      onRowClick={onEdit}
    />
  );
}

import { ACTIVE_ORDER_STATES, dayKeySchema, ENDED_ORDER_STATES, type DayKey } from '@oriole/domain';
import type { ReactElement } from 'react';
import { Select, TextField } from '../../components';
import { useStaffTranslate } from '../locales';
import type { OrderFilter } from './orderQueries';

interface DayFieldProps {
  label: string;
  value: DayKey;
  onChange: (dayKey: DayKey) => void;
}

/** Uncontrolled, because a date input has no value while it is half typed. */
function DayField({ label, value, onChange }: DayFieldProps): ReactElement {
  return (
    <TextField
      type="date"
      label={label}
      isLabelHidden
      leading={<span className="whitespace-nowrap text-secondary">{label}</span>}
      defaultValue={value}
      onChange={({ target }) => dayKeySchema.safeParse(target.value).success && onChange(target.value)}
      onBlur={({ target }) => (target.value = value)}
    />
  );
}

export function OrderFilters({
  filter,
  onChange,
}: {
  filter: OrderFilter;
  onChange: (filter: OrderFilter) => void;
}): ReactElement {
  const t = useStaffTranslate();
  const stateOptions = [
    { value: 'all' as const, label: t('staff:orders.allStates') },
    ...[...ACTIVE_ORDER_STATES, ...ENDED_ORDER_STATES].map((value) => ({
      value,
      label: t(`catalog.orderStates.${value}`),
    })),
  ];
  return (
    <>
      <Select
        label={t('staff:columns.status')}
        isLabelHidden
        options={stateOptions}
        value={filter.state}
        onValueChange={(state) => onChange({ ...filter, state })}
      />
      <DayField
        label={t('staff:orders.from')}
        value={filter.firstDayKey}
        onChange={(firstDayKey) => onChange({ ...filter, firstDayKey })}
      />
      <DayField
        label={t('staff:orders.to')}
        value={filter.lastDayKey}
        onChange={(lastDayKey) => onChange({ ...filter, lastDayKey })}
      />
    </>
  );
}

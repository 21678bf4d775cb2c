import { listFareRows, useFormatters, type DescribedFare, type FareRow } from '@oriole/client/formatting';
import type { Market } from '@oriole/domain';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const ROW_CLASSES: Record<FareRow['kind'], { label: string; value: string }> = {
  line: { label: 'text-secondary', value: 'font-medium' },
  subtotal: { label: 'font-semibold', value: 'font-semibold' },
  discount: { label: 'text-success', value: 'font-medium text-success' },
};

interface FareBreakdownProps {
  /** An `Order` has this shape. */
  fare: DescribedFare;
  market: Market;
  /** Shown beside the word "Total". */
  totalAccessory?: ReactNode;
  className?: string;
}

export function FareBreakdown({ fare, market, totalAccessory, className }: FareBreakdownProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters(market);

  return (
    <dl className={className}>
      {listFareRows(fare, t, formatters).map(({ kind, label, value }) => (
        <div key={label} className="flex justify-between gap-4 py-0.5">
          <dt className={clsx('min-w-0 break-words', ROW_CLASSES[kind].label)}>{label}</dt>
          <dd className={clsx('shrink-0 tabular-nums', ROW_CLASSES[kind].value)}>{value}</dd>
        </div>
      ))}
      <div className="mt-2 flex items-center justify-between gap-4 border-t pt-2.5 text-body font-bold">
        <dt className="flex items-center gap-2">
          {t('catalog.fare.total')}
          {totalAccessory}
        </dt>
        <dd className="tabular-nums">{formatters.formatAmount(fare.total)}</dd>
      </div>
    </dl>
  );
}

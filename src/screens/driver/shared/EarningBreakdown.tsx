import type { Order } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '@/components';
import { useDriverContext } from '../DriverContext';
import { AmountRow } from './AmountRow';

/** Uses only the order's own amounts, so a later change of prices or commission cannot alter it. */
export function EarningBreakdown({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useDriverContext().formatters;
  const earning = order.driverEarning ?? 0;

  return (
    <Card variant="tinted" className="gap-2.5">
      <AmountRow label={t('earnings.job.fare')} value={formatAmount(order.fareSubtotal)} />
      <AmountRow label={t('earnings.job.commission')} value={formatAmount(earning - order.fareSubtotal)} />
      <Divider />
      <AmountRow isTotal label={t('earnings.job.earning')} value={formatAmount(earning)} />
    </Card>
  );
}

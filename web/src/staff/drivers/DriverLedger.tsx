import { useDriverLedger } from '@oriole/client/driver';
import type { Driver, DriverLedgerEntry } from '@oriole/domain';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { Button, Section, type TableColumn } from '../../components';
import { useStaffTranslate } from '../locales';
import { MEMORY_ONLY } from '../shared/cacheOptions';
import { NO_VALUE } from '../shared/figureFormats';
import { useScopedMarket } from '../shared/MarketScope';
import { OrderLink } from '../shared/OrderLink';
import { PagedTable } from '../shared/PagedTable';
import { SettlementDialog } from './SettlementDialog';

export function DriverLedger({
  driver,
  name,
  canSettle,
}: {
  driver: Driver;
  name: string;
  canSettle: boolean;
}): ReactElement {
  const t = useStaffTranslate();
  const { market, formatters } = useScopedMarket();
  const entries = useDriverLedger(driver.userId, MEMORY_ONLY);
  const [isSettling, setIsSettling] = useState(false);
  const { balance } = driver;
  const openBalanceLabel = t(balance < 0 ? 'staff:ledger.owedByDriver' : 'staff:ledger.owedToDriver');

  const columns: TableColumn<DriverLedgerEntry>[] = [
    {
      header: t('common.time'),
      className: 'whitespace-nowrap',
      renderCell: ({ createdAt }) => formatters.formatDayAndTime(createdAt),
    },
    { header: t('staff:ledger.entry'), renderCell: ({ type }) => t(`earnings.entries.${type}`) },
    {
      header: t('staff:columns.order'),
      renderCell: ({ orderId, orderReference }) =>
        orderId && orderReference ? <OrderLink orderId={orderId} reference={orderReference} /> : NO_VALUE,
    },
    {
      header: t('staff:columns.amount'),
      isNumeric: true,
      className: 'font-semibold',
      renderCell: ({ amount }) => (
        <span className={clsx(amount > 0 && 'text-success')}>{formatters.formatSignedAmount(amount)}</span>
      ),
    },
  ];

  return (
    <Section title={t('staff:ledger.title')} className="min-w-0 flex-[2] basis-[32rem]">
      <div className="dark mb-4 flex items-center justify-between gap-4 rounded-card bg-dark-background p-5 text-inverse">
        <div>
          <p className="text-dark-muted">{balance === 0 ? t('earnings.balance.settled') : openBalanceLabel}</p>
          <p className="text-display tabular-nums">{formatters.formatAmount(Math.abs(balance))}</p>
          <p className="text-caption text-dark-muted">
            {t('staff:ledger.cashLimit', { amount: formatters.formatAmount(market.maxDriverCashBalance) })}
          </p>
        </div>
        {canSettle && <Button onClick={() => setIsSettling(true)}>{t('staff:settlement.action')}</Button>}
      </div>
      <PagedTable
        label={t('staff:ledger.title')}
        list={entries}
        columns={columns}
        getRowKey={({ id }) => id}
        emptyState={{
          artwork: 'state-empty-wallet',
          title: t('earnings.balance.emptyTitle'),
          message: t('earnings.balance.emptyMessage'),
        }}
      />
      {isSettling && <SettlementDialog driver={driver} name={name} onClose={() => setIsSettling(false)} />}
    </Section>
  );
}

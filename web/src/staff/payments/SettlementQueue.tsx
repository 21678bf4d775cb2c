import type { AccountSettlement } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { Button, Notice, type TableColumn } from '../../components';
import { useStaffTranslate } from '../locales';
import { NO_VALUE } from '../shared/figureFormats';
import { ActionDialog } from '../shared/actionDialogs';
import { FactCard } from '../shared/FactList';
import { useScopedMarket } from '../shared/MarketScope';
import { PagedTable } from '../shared/PagedTable';
import { usePaymentQueue } from './usePaymentQueue';

const AMOUNT_FIELDS = ['balance', 'pendingWithdrawalAmount', 'pendingTopUpAmount'] as const;

function CloseSettlementDialog({
  settlement,
  onClose,
}: {
  settlement: AccountSettlement;
  onClose: () => void;
}): ReactElement {
  const t = useStaffTranslate();
  const { formatAmount } = useScopedMarket().formatters;
  const { id, reference, balance, pendingWithdrawalAmount, pendingTopUpAmount } = settlement;
  const owedAmount = balance + pendingWithdrawalAmount;
  return (
    <ActionDialog
      name="closeAccountSettlement"
      input={{ settlementId: id }}
      title={t('staff:payments.settlements.title', { reference })}
      description={t('staff:payments.settlements.description')}
      confirmLabel={t('staff:payments.settlements.confirm')}
      successMessage={t('staff:payments.settlements.done', { reference })}
      onClose={onClose}
    >
      <FactCard
        facts={[
          {
            label: t(owedAmount < 0 ? 'staff:payments.settlements.collect' : 'staff:payments.settlements.pay'),
            value: formatAmount(Math.abs(owedAmount)),
          },
        ]}
      />
      {pendingTopUpAmount > 0 && (
        <Notice>{t('staff:payments.settlements.checkTransfer', { amount: formatAmount(pendingTopUpAmount) })}</Notice>
      )}
    </ActionDialog>
  );
}

/** The money that deleted accounts left open. */
export function SettlementQueue(): ReactElement {
  const t = useStaffTranslate();
  const { formatters } = useScopedMarket();
  const settlements = usePaymentQueue<AccountSettlement>('settlements');
  const [openSettlement, setOpenSettlement] = useState<AccountSettlement | null>(null);

  const columns: TableColumn<AccountSettlement>[] = [
    {
      header: t('staff:payments.reference'),
      renderCell: ({ reference, role }) => (
        <>
          <span className="block font-semibold">{reference}</span>
          <span className="text-caption text-secondary">{t(`staff:people.roles.${role}`)}</span>
        </>
      ),
    },
    {
      header: t('staff:payments.settlements.deletedAt'),
      renderCell: ({ createdAt }) => formatters.formatDayAndTime(createdAt),
    },
    ...AMOUNT_FIELDS.map((field): TableColumn<AccountSettlement> => ({
      header: t(`staff:payments.settlements.${field}`),
      isNumeric: true,
      renderCell: (settlement) => (settlement[field] === 0 ? NO_VALUE : formatters.formatAmount(settlement[field])),
    })),
    {
      header: t('staff:columns.actions'),
      isHeaderHidden: true,
      isNumeric: true,
      renderCell: (settlement) => (
        <Button size="small" onClick={() => setOpenSettlement(settlement)}>
          {t('staff:payments.settlements.action')}
        </Button>
      ),
    },
  ];

  return (
    <>
      <PagedTable
        label={t('staff:payments.settlements.tab')}
        list={settlements}
        columns={columns}
        getRowKey={({ id }) => id}
        emptyState={{
          artwork: 'state-empty-wallet',
          title: t('staff:payments.settlements.emptyTitle'),
          message: t('staff:payments.settlements.emptyMessage'),
        }}
      />
      {openSettlement && <CloseSettlementDialog settlement={openSettlement} onClose={() => setOpenSettlement(null)} />}
    </>
  );
}

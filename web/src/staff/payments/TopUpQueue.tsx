import type { WalletTransaction } from '@oriole/domain';
import type { ReactElement } from 'react';
import type { TableColumn } from '../../components';
import { useStaffTranslate } from '../locales';
import { ActionDialog } from '../shared/actionDialogs';
import { FactCard } from '../shared/FactList';
import { useScopedMarket } from '../shared/MarketScope';
import { UserName } from '../shared/users';
import { TransactionQueue, type ResolutionProps } from './TransactionQueue';

function TopUpDialog({ transaction, isAccepted, ...dialogProps }: ResolutionProps): ReactElement {
  const t = useStaffTranslate();
  const { formatters } = useScopedMarket();
  return (
    <ActionDialog
      name="resolveTopUp"
      input={{ transactionId: transaction.id, outcome: isAccepted ? 'succeeded' : 'failed' }}
      {...dialogProps}
    >
      <FactCard
        facts={[
          { label: t('staff:people.roles.customer'), value: <UserName userId={transaction.userId} /> },
          { label: t('staff:payments.reference'), value: transaction.providerRef },
          { label: t('staff:columns.amount'), value: formatters.formatAmount(transaction.amount) },
        ]}
      />
    </ActionDialog>
  );
}

export function TopUpQueue(): ReactElement {
  const t = useStaffTranslate();
  const referenceColumn: TableColumn<WalletTransaction> = {
    header: t('staff:payments.reference'),
    renderCell: ({ providerRef, bankAccount }) => (
      <>
        <span className="block max-w-56 truncate font-semibold">{providerRef}</span>
        <span className="text-caption text-secondary">{bankAccount?.bankName ?? t('staff:payments.card')}</span>
      </>
    ),
  };
  return <TransactionQueue queue="topUps" detailColumn={referenceColumn} ResolutionDialog={TopUpDialog} />;
}

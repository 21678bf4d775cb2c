import { useCallableQuery } from '@oriole/client/core';
import { joinDetails, useErrorMessage } from '@oriole/client/formatting';
import type { WalletTransaction } from '@oriole/domain';
import type { ReactElement } from 'react';
import { Notice, RetryNotice, Skeleton, SkeletonGroup, type TableColumn } from '../../components';
import { useStaffTranslate } from '../locales';
import { ActionDialog } from '../shared/actionDialogs';
import { FactCard } from '../shared/FactList';
import { useScopedMarket } from '../shared/MarketScope';
import { TransactionQueue, type ResolutionProps } from './TransactionQueue';

function UnsettledCash({ transactionId }: { transactionId: string }): ReactElement {
  const t = useStaffTranslate();
  const { formatters } = useScopedMarket();
  const getErrorMessage = useErrorMessage();
  const { data, error, refetch } = useCallableQuery('getUnsettledDriverCash', { transactionId }, { gcTime: 0 });

  if (error) {
    return (
      <RetryNotice message={t('staff:payments.cash.failed', { cause: getErrorMessage(error) })} onRetry={refetch} />
    );
  }
  if (!data) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-11" />
      </SkeletonGroup>
    );
  }
  if (data.drivers.length === 0) {
    return <Notice tone="success">{t('staff:payments.cash.settled')}</Notice>;
  }
  return (
    <Notice>
      {t('staff:payments.cash.unsettled')}
      {data.drivers.map(({ driverId, name, amount }) => (
        <p key={driverId} className="mt-1 flex justify-between gap-4 font-semibold tabular-nums">
          {name || t('staff:people.deleted')}
          <span>{formatters.formatAmount(amount)}</span>
        </p>
      ))}
    </Notice>
  );
}

function WithdrawalDialog({ transaction, isAccepted, ...dialogProps }: ResolutionProps): ReactElement {
  const t = useStaffTranslate();
  const { formatters } = useScopedMarket();
  const { bankName, accountName, accountNumber } = transaction.bankAccount ?? {};
  return (
    <ActionDialog
      name="resolveWithdrawal"
      input={{ transactionId: transaction.id, outcome: isAccepted ? 'paid' : 'rejected' }}
      {...dialogProps}
    >
      <FactCard
        facts={[
          { label: t('staff:payments.bankName'), value: bankName },
          { label: t('staff:payments.accountName'), value: accountName },
          { label: t('staff:payments.accountNumber'), value: accountNumber },
          { label: t('staff:columns.amount'), value: formatters.formatAmount(-transaction.amount) },
        ]}
      />
      <UnsettledCash transactionId={transaction.id} />
    </ActionDialog>
  );
}

export function WithdrawalQueue(): ReactElement {
  const t = useStaffTranslate();
  const accountColumn: TableColumn<WalletTransaction> = {
    header: t('staff:payments.payTo'),
    className: 'max-w-72',
    renderCell: ({ bankAccount }) => (
      <>
        <span className="block truncate font-semibold">{bankAccount?.accountName}</span>
        <span className="block truncate text-caption tabular-nums text-secondary">
          {joinDetails(bankAccount?.bankName, bankAccount?.accountNumber)}
        </span>
      </>
    ),
  };
  return <TransactionQueue queue="withdrawals" detailColumn={accountColumn} ResolutionDialog={WithdrawalDialog} />;
}

import { useFormatters } from '@oriole/client/formatting';
import { useWalletTransaction } from '@oriole/client/wallet';
import type { BankAccount, Market, WalletTransaction } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CopyButton, Dialog, EmptyState } from '../../components';

const STATUS_ARTWORK = {
  succeeded: 'state-empty-wallet',
  pending: 'state-review-pending',
  failed: 'state-error',
} as const;

function TransferDetails({ bankAccount, reference }: { bankAccount: BankAccount; reference: string }): ReactElement {
  const { t } = useTranslation();
  const rows = [
    { label: t('wallet.bank.bankName'), value: bankAccount.bankName },
    { label: t('wallet.bank.accountName'), value: bankAccount.accountName },
    { label: t('wallet.bank.accountNumber'), value: bankAccount.accountNumber },
    { label: t('wallet.transfer.reference'), value: reference },
  ];
  return (
    <ul className="divide-y overflow-hidden rounded-card border">
      {rows.map(({ label, value }) => (
        <li key={label} className="flex items-center gap-3 px-4 py-2.5 last:bg-surface-selected">
          <p className="min-w-0 flex-1 break-words text-body font-semibold">
            <span className="block text-caption font-normal text-secondary">{label}</span>
            {value}
          </p>
          <CopyButton label={label} text={value} />
        </li>
      ))}
    </ul>
  );
}

interface TopUpResultDialogProps {
  market: Market;
  transaction: WalletTransaction;
  onClose: () => void;
}

/** Follows a top-up live, so that a pending one turns into its outcome. */
export function TopUpResultDialog({
  market,
  transaction: openedTransaction,
  onClose,
}: TopUpResultDialogProps): ReactElement {
  const { t } = useTranslation(['translation', 'web']);
  const { status, bankAccount, providerRef } = useWalletTransaction(openedTransaction.id).data ?? openedTransaction;
  const amount = useFormatters(market).formatAmount(openedTransaction.amount);
  const doneButton = (
    <Button data-autofocus className="w-full" onClick={onClose}>
      {t('common.done')}
    </Button>
  );

  if (status === 'pending' && bankAccount && providerRef) {
    return (
      <Dialog
        title={t('wallet.transfer.title', { amount })}
        description={t('wallet.transfer.message')}
        footer={doneButton}
        onClose={onClose}
      >
        <TransferDetails bankAccount={bankAccount} reference={providerRef} />
      </Dialog>
    );
  }
  const isSucceeded = status === 'succeeded';
  return (
    <Dialog title={t('wallet.topUp')} footer={doneButton} onClose={onClose}>
      <div role="status">
        <EmptyState
          artwork={STATUS_ARTWORK[status]}
          title={isSucceeded ? t('wallet.result.succeeded', { amount }) : t(`wallet.result.${status}Title`)}
          message={isSucceeded ? t('web:wallet.readyToSpend') : t(`wallet.result.${status}Message`, { amount })}
          className="!p-0"
        />
      </div>
    </Dialog>
  );
}

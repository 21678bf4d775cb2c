import type { WalletTransaction } from '@oriole/domain';
import type { TFunction } from 'i18next';

export function getTransactionTitle({ type, topUpMethod }: WalletTransaction, t: TFunction): string {
  return type === 'topup' ? t(`wallet.topUpTitles.${topUpMethod ?? 'card'}`) : t(`wallet.transactionTypes.${type}`);
}

/** `Pending`, `Failed`, a withdrawal's progress, or null when there is nothing to add. */
export function getTransactionStatusLabel({ status, payoutStatus }: WalletTransaction, t: TFunction): string | null {
  if (payoutStatus !== null) {
    return t(`wallet.payoutStatuses.${payoutStatus}`);
  }
  return status === 'succeeded' ? null : t(`wallet.statuses.${status}`);
}

import type { TFunction } from 'i18next';

/** Says in words what the sign of `balance` means, so that screens show the amount unsigned. */
export function getBalanceLabel(balance: number, t: TFunction): string {
  if (balance === 0) {
    return t('earnings.balance.settled');
  }
  return t(balance > 0 ? 'earnings.balance.owedToYou' : 'earnings.balance.owedByYou');
}

import { formatMoney, type OpenBalance } from '@oriole/domain';
import { useTranslation } from 'react-i18next';
import { useMarkets } from '../markets';

export interface OpenBalanceRow {
  key: string;
  label: string;
  amountText: string;
}

/** One row for each non-zero amount that an account deletion leaves to be settled. */
export function useOpenBalanceRows(openBalances: readonly OpenBalance[]): OpenBalanceRow[] {
  const { t } = useTranslation();
  const markets = useMarkets().data;

  return openBalances.flatMap(({ currency, balance, pendingTopUpAmount, pendingWithdrawalAmount }) => {
    const format = markets?.find((market) => market.currency === currency) ?? {
      currencySymbol: `${currency} `,
      roundingUnit: 1,
    };
    return [
      { label: balance < 0 ? t('profile.deletion.debt') : t('profile.deletion.balance'), amount: Math.abs(balance) },
      { label: t('profile.deletion.pendingTopUp'), amount: pendingTopUpAmount },
      { label: t('profile.deletion.pendingWithdrawal'), amount: pendingWithdrawalAmount },
    ]
      .filter(({ amount }) => amount > 0)
      .map(({ label, amount }) => ({ key: `${currency} ${label}`, label, amountText: formatMoney(amount, format) }));
  });
}

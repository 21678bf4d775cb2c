import { useMarkets } from '@oriole/client/markets';
import { formatMoney, type OpenBalance } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/components';

export function OpenBalancesCard({ openBalances }: { openBalances: OpenBalance[] }): ReactElement {
  const { t } = useTranslation();
  const markets = useMarkets().data;

  const rows = openBalances.flatMap(({ currency, balance, pendingTopUpAmount, pendingWithdrawalAmount }) => {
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

  return (
    <Card variant="selected" className="gap-2">
      <Text role="heading" weight="bold">
        {t('profile.deletion.openBalance')}
      </Text>
      {rows.map(({ key, label, amountText }) => (
        <View key={key} accessible className="flex-row items-center justify-between gap-3">
          <Text tone="secondary" className="shrink">
            {label}
          </Text>
          <Text variant="heading" isTabular>
            {amountText}
          </Text>
        </View>
      ))}
      <Text variant="bodySmall" tone="secondary">
        {t('profile.deletion.settlementHint')}
      </Text>
    </Card>
  );
}

import { useOpenBalanceRows } from '@oriole/client/account';
import type { OpenBalance } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/components';

export function OpenBalancesCard({ openBalances }: { openBalances: OpenBalance[] }): ReactElement {
  const { t } = useTranslation();
  const rows = useOpenBalanceRows(openBalances);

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

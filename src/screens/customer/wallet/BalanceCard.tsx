import { useFormatters } from '@oriole/client/formatting';
import type { Market } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientCard, LogoMark, Text } from '@/components';

export function BalanceCard({ balance, market }: { balance: number; market: Market }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters(market);

  return (
    <GradientCard>
      <View accessible className="flex-row items-center gap-3 p-5">
        <View className="absolute -right-10 -top-12 h-48 w-48 rounded-pill border-[24px] border-dark-hairline opacity-40" />
        <View className="flex-1">
          <Text variant="bodySmall" tone="muted">
            {t('wallet.balance')}
          </Text>
          <Text variant="display" isTabular numberOfLines={1} adjustsFontSizeToFit>
            {formatAmount(balance)}
          </Text>
        </View>
        <View>
          <LogoMark size={64} />
        </View>
      </View>
    </GradientCard>
  );
}

import { tokens } from '@oriole/client/design';
import { useFormatters } from '@oriole/client/formatting';
import type { Market } from '@oriole/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LogoMark, SurfaceProvider, Text } from '@/components';

export function BalanceCard({ balance, market }: { balance: number; market: Market }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters(market);
  const [startColor = '', endColor = ''] = tokens.gradient.balanceCard.colors;

  return (
    <SurfaceProvider value="dark">
      <View accessible className="flex-row items-center gap-3 overflow-hidden rounded-balance-card p-5">
        <LinearGradient
          colors={[startColor, endColor]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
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
    </SurfaceProvider>
  );
}

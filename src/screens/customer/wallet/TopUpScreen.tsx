import { formatMoney, type WalletTransaction } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, QueryState, Screen } from '@/components';
import type { CustomerScreenProps } from '@/routes/customerRouteTypes';
import { BalanceCard } from './BalanceCard';
import { TopUpPanel } from './TopUpPanel';
import { TopUpResultSheet } from './TopUpResultSheet';
import { useWalletAccount } from './useWalletAccount';
import { WalletSkeleton } from './WalletSkeleton';

/** Opens from the Confirm step on a low balance, and returns to it unless the payment fails. */
export function TopUpScreen({ navigation, route }: CustomerScreenProps<'TopUp'>): ReactElement {
  const { t } = useTranslation();
  const { shortfall } = route.params;
  const [topUp, setTopUp] = useState<WalletTransaction | null>(null);

  function closeResult({ status }: WalletTransaction): void {
    setTopUp(null);
    if (status !== 'failed') {
      navigation.goBack();
    }
  }

  return (
    <Screen title={t('wallet.topUp')} onBack={navigation.goBack}>
      <QueryState query={useWalletAccount()} skeleton={<WalletSkeleton />}>
        {({ market, balance }) => (
          <View className="gap-4">
            <BalanceCard balance={balance} market={market} />
            {shortfall !== undefined && !topUp && (
              <Notice
                tone="warning"
                icon="wallet"
                message={t('wallet.shortfall', { amount: formatMoney(shortfall, market) })}
              />
            )}
            <TopUpPanel market={market} shortfall={shortfall} onCreated={setTopUp} />
            {topUp && <TopUpResultSheet transaction={topUp} market={market} onClose={closeResult} />}
          </View>
        )}
      </QueryState>
    </Screen>
  );
}

import { useWalletTransactions } from '@oriole/client/wallet';
import type { WalletTransaction } from '@oriole/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import {
  PagedListFooter,
  QueryState,
  Screen,
  SectionHeader,
  SkeletonList,
  StateArtwork,
  Text,
  TextButton,
} from '@/components';
import { useMeasuredHeight } from '@/components/layout/useMeasuredHeight';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { BalanceCard } from './BalanceCard';
import { TopUpPanel } from './TopUpPanel';
import { TopUpResultSheet } from './TopUpResultSheet';
import { TransactionRow } from './TransactionRow';
import { useWalletAccount, type WalletAccount } from './useWalletAccount';
import { WalletSkeleton } from './WalletSkeleton';

function EmptyTransactions(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row items-center gap-2 py-2">
      <StateArtwork name="emptyWallet" width={112} />
      <View className="flex-1 gap-1">
        <Text weight="semibold">{t('wallet.empty.title')}</Text>
        <Text variant="bodySmall" tone="muted">
          {t('wallet.empty.message')}
        </Text>
      </View>
    </View>
  );
}

function WalletContent({ market, balance }: WalletAccount): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const transactions = useWalletTransactions(market.currency);
  const [openTopUp, setOpenTopUp] = useState<WalletTransaction | null>(null);
  const listRef = useRef<FlashListRef<WalletTransaction>>(null);
  const [balanceCardHeight, measureBalanceCard] = useMeasuredHeight(0);

  /** The list does not follow the keyboard, which covers the amount field on a short phone. */
  function scrollToTopUp(): void {
    listRef.current?.scrollToOffset({ offset: balanceCardHeight, animated: true });
  }

  function showTopUpResult(transaction: WalletTransaction): void {
    Keyboard.dismiss();
    listRef.current?.scrollToOffset({ offset: 0, animated: true });
    setOpenTopUp(transaction);
  }

  function getPressHandler(transaction: WalletTransaction): (() => void) | undefined {
    const { orderId, type, status } = transaction;
    if (orderId !== null) {
      return () => navigation.navigate('Tracking', { orderId });
    }
    return type === 'topup' && status === 'pending' ? () => setOpenTopUp(transaction) : undefined;
  }

  const withdrawButton = (
    <TextButton label={t('wallet.withdrawal.action')} onPress={() => navigation.navigate('Withdrawal')} />
  );
  const header = (
    <View className="gap-2 px-gutter">
      <View onLayout={measureBalanceCard}>
        <BalanceCard balance={balance} market={market} />
      </View>
      <SectionHeader className="mt-3" title={t('wallet.topUp')} accessory={balance > 0 && withdrawButton} />
      <TopUpPanel market={market} onCreated={showTopUpResult} onAmountFocus={scrollToTopUp} />
      <SectionHeader className="mt-3" title={t('wallet.transactions')} />
    </View>
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={transactions.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TransactionRow transaction={item} market={market} onPress={getPressHandler(item)} />}
        onEndReached={transactions.loadMore}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View className="px-gutter">
            <QueryState query={transactions} skeleton={<SkeletonList rowCount={3} variant="row" />}>
              {() => <EmptyTransactions />}
            </QueryState>
          </View>
        }
        ListFooterComponent={<PagedListFooter list={transactions} />}
      />
      {openTopUp && <TopUpResultSheet transaction={openTopUp} market={market} onClose={() => setOpenTopUp(null)} />}
    </>
  );
}

export function WalletScreen(): ReactElement {
  const { t } = useTranslation();
  const skeleton = (
    <View className="px-gutter">
      <WalletSkeleton />
    </View>
  );
  return (
    <Screen title={t('wallet.title')} isScrollable={false} isPadded={false}>
      <QueryState query={useWalletAccount()} skeleton={skeleton}>
        {(account) => <WalletContent key={account.market.id} {...account} />}
      </QueryState>
    </Screen>
  );
}

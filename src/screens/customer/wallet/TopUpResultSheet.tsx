import { useFormatters } from '@oriole/client/formatting';
import { useWalletTransaction } from '@oriole/client/wallet';
import type { Market, WalletTransaction } from '@oriole/domain';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ModalSheet, StateArtwork, SuccessTick, Text, useAnnouncement } from '@/components';
import { useServices } from '@/services';
import { TransferInstructions } from './TransferInstructions';

interface TopUpResultSheetProps {
  transaction: WalletTransaction;
  market: Market;
  onClose: (latestTransaction: WalletTransaction) => void;
}

function TopUpStatus({ status, amount }: { status: WalletTransaction['status']; amount: string }): ReactElement {
  const { t } = useTranslation();
  const title = status === 'succeeded' ? t('wallet.result.succeeded', { amount }) : t(`wallet.result.${status}Title`);
  const { haptics } = useServices();
  useAnnouncement(title);

  useEffect(() => {
    if (status !== 'pending') {
      haptics.play(status === 'succeeded' ? 'success' : 'error');
    }
  }, [haptics, status]);

  if (status === 'succeeded') {
    return (
      <View className="items-center gap-2">
        <SuccessTick size={120} />
        <Text variant="titleSmall" className="text-center">
          {title}
        </Text>
      </View>
    );
  }
  return (
    <View className="items-center gap-2">
      <StateArtwork name={status === 'failed' ? 'error' : 'reviewPending'} width={160} />
      <Text variant="titleSmall" className="text-center">
        {title}
      </Text>
      <Text variant="bodySmall" tone="secondary" className="text-center">
        {t(`wallet.result.${status}Message`, { amount })}
      </Text>
    </View>
  );
}

/** Follows a top-up live, so that a pending one turns into its outcome. */
export function TopUpResultSheet({
  transaction: openedTransaction,
  market,
  onClose,
}: TopUpResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const transaction = useWalletTransaction(openedTransaction.id).data ?? openedTransaction;
  const amount = useFormatters(market).formatAmount(transaction.amount);
  const bankAccount = transaction.status === 'pending' ? transaction.bankAccount : null;
  const closeSheet = (): void => onClose(transaction);

  return (
    <ModalSheet
      isVisible
      title={bankAccount ? t('wallet.transfer.title', { amount }) : t('wallet.topUp')}
      onClose={closeSheet}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      {bankAccount ? (
        <TransferInstructions transaction={transaction} bankAccount={bankAccount} market={market} />
      ) : (
        <TopUpStatus status={transaction.status} amount={amount} />
      )}
    </ModalSheet>
  );
}

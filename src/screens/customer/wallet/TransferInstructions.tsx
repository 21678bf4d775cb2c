import { useFormatters } from '@oriole/client/formatting';
import type { BankAccount, Market, WalletTransaction } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text } from '@/components';
import { useServices } from '@/services';

interface TransferInstructionsProps {
  transaction: WalletTransaction;
  bankAccount: BankAccount;
  market: Market;
}

export function TransferInstructions({ transaction, bankAccount, market }: TransferInstructionsProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const { formatAmount } = useFormatters(market);
  const fields = [
    { label: t('wallet.bank.bankName'), value: bankAccount.bankName },
    { label: t('wallet.bank.accountName'), value: bankAccount.accountName },
    { label: t('wallet.bank.accountNumber'), value: bankAccount.accountNumber },
    { label: t('wallet.amount'), value: formatAmount(transaction.amount) },
    { label: t('wallet.transfer.reference'), value: transaction.providerRef },
  ];

  return (
    <View className="gap-3">
      <Text variant="bodySmall" tone="secondary">
        {t('wallet.transfer.message')}
      </Text>
      <Card variant="tinted" className="gap-3">
        {fields.map(({ label, value }) => (
          <View key={label} className="flex-row justify-between gap-4">
            <Text variant="bodySmall" tone="secondary">
              {label}
            </Text>
            <Text variant="bodySmall" weight="semibold" className="flex-1 text-right" isTabular selectable>
              {value}
            </Text>
          </View>
        ))}
      </Card>
      <Button
        variant="muted"
        size="compact"
        icon="share-outline"
        label={t('wallet.transfer.share')}
        onPress={() => void links.share(fields.map(({ label, value }) => `${label}: ${value}`).join('\n'))}
      />
    </View>
  );
}

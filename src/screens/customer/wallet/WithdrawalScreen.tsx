import { useIsOnline } from '@oriole/client/core';
import { useErrorMessage } from '@oriole/client/formatting';
import { useWithdrawalForm } from '@oriole/client/wallet';
import { formatMoney, TEXT_LIMITS } from '@oriole/domain';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AmountField,
  Button,
  EmptyState,
  ErrorState,
  FormTextField,
  Notice,
  Screen,
  useDiscardGuard,
} from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { useWalletAccount, type WalletAccount } from './useWalletAccount';
import { WalletSkeleton } from './WalletSkeleton';

function WithdrawalFormScreen({ market, balance }: WalletAccount): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage(market);
  const { control, isDirty, submit, isSubmitting, isRequested, submitError } = useWithdrawalForm(market, balance);
  const discardDialog = useDiscardGuard(isDirty && !isRequested);

  if (isRequested) {
    return (
      <Screen
        title={t('wallet.withdrawal.title')}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <EmptyState
          artwork="reviewPending"
          title={t('wallet.withdrawal.requestedTitle')}
          message={t('wallet.withdrawal.requestedMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('wallet.withdrawal.title')}
      onBack={navigation.goBack}
      footer={
        <>
          {submitError && <Notice tone="error" message={getErrorMessage(submitError)} />}
          <Button
            label={t('wallet.withdrawal.submit')}
            isDisabled={!isOnline}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <View className="gap-4">
        <Controller
          control={control}
          name="amount"
          render={({ field, fieldState }) => (
            <AmountField
              ref={field.ref}
              label={t('wallet.amount')}
              hint={t('wallet.withdrawal.available', { amount: formatMoney(balance, market) })}
              currencySymbol={market.currencySymbol}
              roundingUnit={market.roundingUnit}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <FormTextField
          control={control}
          name="bankName"
          label={t('wallet.bank.bankName')}
          maxLength={TEXT_LIMITS.name}
        />
        <FormTextField
          control={control}
          name="accountName"
          label={t('wallet.bank.accountName')}
          maxLength={TEXT_LIMITS.name}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="accountNumber"
          label={t('wallet.bank.accountNumber')}
          keyboardType="number-pad"
        />
      </View>
      {discardDialog}
    </Screen>
  );
}

export function WithdrawalScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const account = useWalletAccount();
  if (account.data) {
    return <WithdrawalFormScreen {...account.data} />;
  }
  return (
    <Screen title={t('wallet.withdrawal.title')} onBack={navigation.goBack}>
      {account.error ? <ErrorState error={account.error} onRetry={account.refetch} /> : <WalletSkeleton />}
    </Screen>
  );
}

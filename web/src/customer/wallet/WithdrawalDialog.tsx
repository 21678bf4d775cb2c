import { useErrorMessage, useFormatters } from '@oriole/client/formatting';
import { useWithdrawalForm } from '@oriole/client/wallet';
import type { Market } from '@oriole/domain';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField, Button, ConfirmDialog, Dialog, TextField, useDiscardGuard } from '../../components';

const BANK_FIELD_NAMES = ['bankName', 'accountName', 'accountNumber'] as const;

interface WithdrawalDialogProps {
  market: Market;
  balance: number;
  onClose: () => void;
}

export function WithdrawalDialog({ market, balance, onClose }: WithdrawalDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters(market);
  const getErrorMessage = useErrorMessage(market);
  const form = useWithdrawalForm(market, balance);
  const { requestClose, discardDialog } = useDiscardGuard(form.isDirty, onClose);

  if (form.isRequested) {
    const doneButton = (
      <Button data-autofocus onClick={onClose}>
        {t('common.done')}
      </Button>
    );
    return (
      <Dialog
        title={t('wallet.withdrawal.requestedTitle')}
        description={t('wallet.withdrawal.requestedMessage')}
        footer={doneButton}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      title={t('wallet.withdrawal.title')}
      description={t('wallet.withdrawal.available', { amount: formatAmount(balance) })}
      confirmLabel={t('wallet.withdrawal.submit')}
      isLoading={form.isSubmitting}
      error={form.submitError && getErrorMessage(form.submitError)}
      onConfirm={form.submit}
      onClose={requestClose}
    >
      <Controller
        control={form.control}
        name="amount"
        render={({ field, fieldState }) => (
          <AmountField
            label={t('wallet.amount')}
            market={market}
            data-autofocus
            error={fieldState.error?.message}
            {...field}
          />
        )}
      />
      {BANK_FIELD_NAMES.map((name) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <TextField
              label={t(`wallet.bank.${name}`)}
              autoComplete="off"
              error={fieldState.error?.message}
              {...field}
            />
          )}
        />
      ))}
      {discardDialog}
    </ConfirmDialog>
  );
}

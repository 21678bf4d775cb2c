import { zodResolver } from '@hookform/resolvers/zod';
import {
  bankAccountSchema,
  findRoundingRefusal,
  parseAmount,
  type BankAccount,
  type DomainError,
  type Market,
} from '@oriole/domain';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCallableMutation, useRequestId } from '../core';
import { useErrorMessage } from '../formatting';

export interface WithdrawalFields extends BankAccount {
  amount: string;
}

export interface WithdrawalForm {
  /** Each field's `error.message` is translated. */
  control: Control<WithdrawalFields, unknown, BankAccount & { amount: number }>;
  isDirty: boolean;
  submit: () => void;
  isSubmitting: boolean;
  isRequested: boolean;
  submitError: DomainError | null;
}

const EMPTY_FIELDS: WithdrawalFields = { amount: '', bankName: '', accountName: '', accountNumber: '' };

export function useWithdrawalForm(market: Market, balance: number): WithdrawalForm {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage(market);
  const { getRequestId } = useRequestId();
  const requestWithdrawal = useCallableMutation('requestWithdrawal');

  function findAmountError(amount: number | null): string | null {
    if (!amount) {
      return t('wallet.invalidAmount');
    }
    const refusal = findRoundingRefusal(amount, market);
    if (refusal) {
      return getErrorMessage(refusal);
    }
    return amount > balance ? t('errors.insufficient_balance') : null;
  }

  const schema = bankAccountSchema.extend({
    amount: z.string().transform((text, context) => {
      const amount = parseAmount(text, market);
      const message = findAmountError(amount);
      if (message) {
        context.addIssue({ code: 'custom', message });
      }
      return amount ?? 0;
    }),
  });

  const { control, formState, handleSubmit } = useForm({
    defaultValues: EMPTY_FIELDS,
    resolver: zodResolver(schema, {
      error: ({ path }) =>
        t(path?.[0] === 'accountNumber' ? 'wallet.withdrawal.invalidAccountNumber' : 'wallet.withdrawal.required'),
    }),
  });

  const submit = handleSubmit(({ amount, ...bankAccount }) => {
    const request = { marketId: market.id, amount, bankAccount };
    requestWithdrawal.mutate({ ...request, transactionId: getRequestId(request) });
  });

  return {
    control,
    isDirty: formState.isDirty,
    submit: () => void submit(),
    isSubmitting: requestWithdrawal.isPending,
    isRequested: requestWithdrawal.isSuccess,
    submitError: requestWithdrawal.error,
  };
}

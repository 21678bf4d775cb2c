import {
  findTopUpAmountRefusal,
  formatAmountInput,
  parseAmount,
  type DomainError,
  type Market,
  type TopUpMethod,
  type WalletTransaction,
} from '@oriole/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallableMutation, useCallableQuery, useRequestId, type Loadable } from '../core';
import { useErrorMessage } from '../formatting';

export type AmountChoice = number | 'custom';

export interface TopUpForm {
  amountChoice: AmountChoice;
  setAmountChoice: (choice: AmountChoice) => void;
  customAmountText: string;
  setCustomAmountText: (text: string) => void;
  /** Null while the typed amount is not a number. */
  amount: number | null;
  /** Set after a submission with an invalid amount. */
  amountError: string | undefined;
  methods: Loadable<TopUpMethod[]>;
  method: TopUpMethod | undefined;
  setMethod: (method: TopUpMethod) => void;
  submit: (onCreated: (transaction: WalletTransaction) => void) => void;
  isSubmitting: boolean;
  submitError: DomainError | null;
}

/** The smallest preset that covers `shortfall` is selected; without one, the shortfall is the custom amount. */
export function useTopUpForm(market: Market, shortfall?: number): TopUpForm {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage(market);
  const { getRequestId, resetRequestId } = useRequestId();
  const methodsQuery = useCallableQuery('listTopUpMethods', { marketId: market.id }, { staleTime: Infinity });
  const createTopUp = useCallableMutation('createTopUp');

  const initialPreset =
    shortfall === undefined ? market.topUpPresets[1] : market.topUpPresets.find((preset) => preset >= shortfall);
  const [amountChoice, setAmountChoice] = useState<AmountChoice>(initialPreset ?? 'custom');
  const [customAmountText, setCustomAmountText] = useState(
    initialPreset === undefined
      ? formatAmountInput(Math.min(shortfall ?? 0, market.maxTopUp), market.roundingUnit)
      : '',
  );
  const [chosenMethod, setMethod] = useState<TopUpMethod>();
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const method = chosenMethod ?? methodsQuery.data?.methods[0];
  const amount = amountChoice === 'custom' ? parseAmount(customAmountText, market) : amountChoice;
  const refusal = amount === null ? null : findTopUpAmountRefusal(amount, market);
  const amountError = amount === null ? t('wallet.invalidAmount') : refusal ? getErrorMessage(refusal) : undefined;

  function submit(onCreated: (transaction: WalletTransaction) => void): void {
    setHasSubmitted(true);
    if (amount === null || refusal || !method) {
      return;
    }
    const request = { marketId: market.id, amount, method };
    createTopUp.mutate(
      { ...request, transactionId: getRequestId(request) },
      {
        onSuccess: (transaction) => {
          resetRequestId();
          setHasSubmitted(false);
          onCreated(transaction);
        },
      },
    );
  }

  return {
    amountChoice,
    setAmountChoice,
    customAmountText,
    setCustomAmountText,
    amount,
    amountError: hasSubmitted ? amountError : undefined,
    methods: { data: methodsQuery.data?.methods, error: methodsQuery.error, refetch: methodsQuery.refetch },
    method,
    setMethod,
    submit,
    isSubmitting: createTopUp.isPending,
    submitError: createTopUp.error,
  };
}

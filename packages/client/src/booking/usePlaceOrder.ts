import { calculateWalletCharge, isTransientError, type DomainError } from '@oriole/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient, useIsOnline } from '../core';
import { useErrorMessage, type DescribedFare } from '../formatting';
import { useWalletBalance } from '../wallet';
import type { BookingDraft } from './draft';
import { SUBMIT_ORDER_MUTATION_KEY, submitOrder, type OrderSubmission } from './submitOrder';
import type { BookingPlan } from './useBookingPlan';

export interface OrderPlacement {
  /** The price that `placeOrder` agrees to. */
  fare: DescribedFare | null;
  balance: number | undefined;
  /** The total plus any purchase budget, or 0 for cash. */
  walletCharge: number;
  /** Above 0 when the wallet needs a top-up first. */
  shortfall: number;
  isOffline: boolean;
  canPlace: boolean;
  isPlacing: boolean;
  error: string | null;
  placeOrder: () => void;
}

interface Quote {
  draft: BookingDraft;
  /** Null after the server has refused the quoted total. */
  fare: DescribedFare | null;
  serverTotal?: number;
}

/**
 * Holds the fare that the user first saw for this draft, so that a price edit cannot change the total just before a tap.
 * The server then refuses that total, and `acceptServerTotal` shows the new one.
 */
function useQuotedFare({ draft, fare }: BookingPlan): [DescribedFare | null, (serverTotal?: number) => void] {
  const [quote, setQuote] = useState<Quote | null>(null);
  const acceptServerTotal = (serverTotal?: number): void => setQuote({ draft, fare: null, serverTotal });

  if (fare && quote?.draft !== draft) {
    setQuote({ draft, fare });
  }
  const quotedFare = fare && (quote?.fare ?? { ...fare, total: quote?.serverTotal ?? fare.total });
  return [quotedFare, acceptServerTotal];
}

export function usePlaceOrder(plan: BookingPlan, onPlaced: (orderId: string) => void): OrderPlacement {
  const { draft, booking, market } = plan;
  const { t } = useTranslation();
  const client = useClient();
  const isOnline = useIsOnline();
  const describeError = useErrorMessage(market);
  const balance = useWalletBalance(market.currency).data;
  const [fare, acceptServerTotal] = useQuotedFare(plan);

  const mutation = useMutation<string | null, DomainError, OrderSubmission>({
    mutationKey: SUBMIT_ORDER_MUTATION_KEY,
    mutationFn: (submission) => submitOrder(client, submission),
    onSuccess: (orderId) => orderId && onPlaced(orderId),
    onError: (error) => {
      if (error.code === 'price_changed') {
        acceptServerTotal(error.details.total);
      }
      if (!isTransientError(error)) {
        // The refusal may come from a promo or a route that changed after it was cached.
        void client.queryClient.invalidateQueries({ queryKey: ['checkPromo'] });
        void client.queryClient.invalidateQueries({ queryKey: ['planRoute'] });
      }
    },
  });

  const walletCharge = booking && fare ? calculateWalletCharge(booking, fare.total) : 0;
  // The charge reaches the balance listener before the response arrives.
  const shortfall = mutation.isPending ? 0 : Math.max(0, walletCharge - (balance ?? walletCharge));
  const canPlace = booking !== null && isOnline && shortfall === 0;

  function getErrorMessage(): string | null {
    const { error, variables } = mutation;
    if (!error || variables?.draft !== draft) {
      return null;
    }
    return isTransientError(error) ? t('booking.confirm.outcomeUnknown') : describeError(error);
  }

  return {
    fare,
    balance,
    walletCharge,
    shortfall,
    isOffline: !isOnline,
    canPlace,
    isPlacing: mutation.isPending,
    error: getErrorMessage(),
    placeOrder: () => {
      const isSubmitting = client.queryClient.isMutating({ mutationKey: SUBMIT_ORDER_MUTATION_KEY }) > 0;
      if (canPlace && fare && !isSubmitting) {
        mutation.mutate({ draft, booking, expectedTotal: fare.total });
      }
    },
  };
}

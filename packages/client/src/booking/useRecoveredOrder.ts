import type { Order } from '@oriole/domain';
import { useIsMutating } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector, useLiveQuery, useUserId } from '../core';
import { bookingSlice, selectMarketBooking } from './bookingSlice';
import { createPendingOrderQuery, getPendingOrderQueryKey, SUBMIT_ORDER_MUTATION_KEY } from './submitOrder';

export interface RecoveredOrder {
  orderId: string;
  title: string;
  message: string;
  /** Clears the draft, unless it was edited after the request. */
  acknowledge: () => void;
}

/** The order that a request created although its response never arrived, or null. */
export function useRecoveredOrder(marketId: string): RecoveredOrder | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const pendingOrder = useAppSelector((state) => selectMarketBooking(state, marketId).pendingOrder);
  const isSubmitting = useIsMutating({ mutationKey: SUBMIT_ORDER_MUTATION_KEY }) > 0;
  const isOutcomeUnknown = pendingOrder !== null && !isSubmitting;

  const order = useLiveQuery<Order>({
    queryKey: getPendingOrderQueryKey(pendingOrder?.orderId),
    createQuery: (firestore) => createPendingOrderQuery(firestore, userId, pendingOrder?.orderId ?? ''),
    isEnabled: isOutcomeUnknown,
  }).data?.[0];

  if (!isOutcomeUnknown || !order) {
    return null;
  }
  const messageKey = pendingOrder.isDraftEdited ? 'booking.recovered.editedMessage' : 'booking.recovered.message';
  return {
    orderId: order.id,
    title: t('booking.recovered.title'),
    message: t(messageKey, { reference: order.reference }),
    acknowledge: () => dispatch(bookingSlice.actions.orderConfirmed({ marketId, orderId: order.id })),
  };
}

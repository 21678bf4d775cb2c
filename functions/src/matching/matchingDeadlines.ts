import {
  expireDueOffers,
  getFullRefundMovements,
  hasMatchingTimedOut,
  type EpochMs,
  type MatchingState,
  type Order,
} from '@oriole/domain';
import { runInTransaction, type ServerContext } from '../core';
import { notifyUser } from '../notifications/notifyUser';
import { endOrderEarly } from '../orders/endOrder';
import { sendOrderSms } from '../orders/orderSms';
import { readOrder, recordEvent, updateOrder } from '../orders/orderStore';
import { closeOffers, readMatchingState, saveMatchingState } from './matchingStore';

export function isOrderTimedOut({ state, matchingStartedAt }: Order, now: EpochMs): boolean {
  return state === 'matching' && matchingStartedAt !== null && hasMatchingTimedOut(matchingStartedAt, now);
}

/** Moves a scheduled order from `draft` to `matching`. */
export function startScheduledMatching(context: ServerContext, orderId: string, now: EpochMs): Promise<void> {
  return runInTransaction(context, async (context) => {
    const order = await readOrder(context, orderId);
    if (order.state === 'draft') {
      updateOrder(context, order, { state: 'matching', matchingAttempt: 1, matchingStartedAt: now });
      recordEvent(context, orderId, { id: 'matching-started', type: 'matching_started', receivedAt: now });
    }
  });
}

/** Marks the offers whose `expiresAt` has passed. Returns the stored state afterwards. */
export function expireOffers(context: ServerContext, orderId: string, now: EpochMs): Promise<MatchingState | null> {
  return runInTransaction(context, async (context) => {
    const storedState = await readMatchingState(context, orderId);
    if (!storedState) {
      return null;
    }
    const { state, expiredOffers } = expireDueOffers(storedState, now);
    closeOffers(context, expiredOffers, 'expired');
    return expiredOffers.length > 0 ? saveMatchingState(context, state) : storedState;
  });
}

/** Ends the order as `unmatched` with a full refund, unless an accept or a cancellation committed first. */
export async function timeOutMatching(context: ServerContext, orderId: string, now: EpochMs): Promise<void> {
  const unmatchedOrder = await runInTransaction(context, async (context) => {
    const order = await readOrder(context, orderId);
    if (!isOrderTimedOut(order, now)) {
      return null;
    }
    const ending = { cancelledBy: null, cancelReason: null, actorId: null, movements: getFullRefundMovements(order) };
    await endOrderEarly(context, order, { ...ending, state: 'unmatched', now });
    notifyUser(context, order.customerId, { type: 'order_unmatched', order, createdAt: now });
    return order;
  });
  // The customer of a scheduled order is unlikely to have the app open.
  if (unmatchedOrder && unmatchedOrder.scheduledAt !== null) {
    await sendOrderSms(context, unmatchedOrder.customerId, 'scheduled_unmatched', unmatchedOrder);
  }
}

import { updateAlerts, type EpochMs, type MoneyMovements, type Order } from '@oriole/domain';
import { requireData, type TransactionContext } from '../core';
import { readAssignedDriver, releaseDriver } from '../jobs/driverAssignment';
import { closeOffers, deleteMatchingState, readMatchingState } from '../matching/matchingStore';
import { postMovements } from './orderMoney';
import { ENDED_EVENT_ID, recordEvent, updateOrder } from './orderStore';
import { restorePromoUse, type PromoUser } from './promoUses';

interface EarlyEnding extends Pick<Order, 'cancelledBy' | 'cancelReason'> {
  state: 'cancelled' | 'unmatched';
  actorId: string | null;
  movements: MoneyMovements;
  now: EpochMs;
}

/** What every ended order drops: the driver's phone number and the alerts about a running job. */
export function getEndedOrderFields(order: Order): Pick<Order, 'driver' | 'alerts'> {
  return {
    driver: order.driver && { ...order.driver, phone: null },
    alerts: updateAlerts(order.alerts, {
      late: false,
      stale_location: false,
      driver_suspended: false,
      unmatched: order.state === 'unmatched',
    }),
  };
}

async function readPromoUser(
  { transaction, collections }: TransactionContext,
  order: Order,
): Promise<PromoUser | null> {
  if (order.promoCode === null) {
    return null;
  }
  const { phone } = requireData(await transaction.get(collections.users.doc(order.customerId)));
  return { marketId: order.marketId, code: order.promoCode, phone };
}

/**
 * Ends an active order without completing it: withdraws its offers, frees its driver, posts the money and restores
 * the promo use. It reads, so the caller must not have written yet.
 */
export async function endOrderEarly(
  context: TransactionContext,
  order: Order,
  { actorId, movements, now, ...changes }: EarlyEnding,
): Promise<Order> {
  const [matchingState, driver, promoUser] = await Promise.all([
    readMatchingState(context, order.id),
    readAssignedDriver(context, order),
    readPromoUser(context, order),
  ]);

  closeOffers(context, matchingState?.pendingOffers ?? [], 'withdrawn');
  deleteMatchingState(context, order.id);
  if (driver) {
    releaseDriver(context, driver);
  }
  if (promoUser) {
    restorePromoUse(context, promoUser);
  }
  const { refundedAmount } = postMovements(context, order, movements, { eventId: ENDED_EVENT_ID, createdAt: now });
  recordEvent(context, order.id, { id: ENDED_EVENT_ID, type: changes.state, actorId, receivedAt: now });
  const endedFields = getEndedOrderFields({ ...order, ...changes });
  return updateOrder(context, order, { ...changes, ...endedFields, refundedAmount, endedAt: now });
}

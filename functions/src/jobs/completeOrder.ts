import { getCompletionMovements, PROMISED_DELIVERY_MS, type Driver, type Market, type Order } from '@oriole/domain';
import { readMarket, type TransactionContext } from '../core';
import { deleteMatchingState } from '../matching/matchingStore';
import { getEndedOrderFields } from '../orders/endOrder';
import { postMovements } from '../orders/orderMoney';
import { ENDED_EVENT_ID, recordEvent } from '../orders/orderStore';
import { addDailyEarnings } from './dailyEarnings';
import { readDriver, releaseDriver } from './driverAssignment';
import type { JobSubmission } from './jobSubmission';

/** What completion needs besides the job. Earlier actions do without these two reads. */
interface Payee {
  driver: Driver;
  market: Market;
}

export async function readPayee(context: TransactionContext, driverId: string, order: Order): Promise<Payee> {
  const [driver, market] = await Promise.all([readDriver(context, driverId), readMarket(context, order.marketId)]);
  return { driver, market };
}

/** Pays and frees the driver after the last stop. Returns the further changes to `order`, for the caller to store. */
export function completeOrder(
  context: TransactionContext,
  { occurredAt, receivedAt }: JobSubmission,
  order: Order,
  { driver, market }: Payee,
): Partial<Order> {
  postMovements(context, order, getCompletionMovements(order), { eventId: ENDED_EVENT_ID, createdAt: receivedAt });
  const totals = { endedAt: occurredAt, earning: order.driverEarning ?? 0, jobCount: 1, distanceM: order.distanceM };
  addDailyEarnings(context, driver.userId, market, totals);
  releaseDriver(context, driver);
  deleteMatchingState(context, order.id);
  const event = { id: ENDED_EVENT_ID, type: 'completed', actorId: driver.userId, occurredAt, receivedAt } as const;
  recordEvent(context, order.id, event);
  return {
    ...getEndedOrderFields(order),
    isWithinPromise: order.scheduledAt === null && occurredAt - order.createdAt <= PROMISED_DELIVERY_MS,
  };
}

import {
  canCustomerCancel,
  DomainError,
  findCancellationTermsRefusal,
  getFullRefundMovements,
  getStaffCancellationMovements,
  isActiveState,
  throwIfRefused,
  type CallableOutput,
  type Order,
} from '@oriole/domain';
import {
  readMarket,
  runInTransaction,
  runStaffAction,
  type AuditRecord,
  type CallableRequest,
  type ServerContext,
  type TransactionContext,
} from '../core';
import { addDailyEarnings } from '../jobs/dailyEarnings';
import { notifyUser } from '../notifications/notifyUser';
import { endOrderEarly } from './endOrder';
import { sendOrderSms } from './orderSms';
import { readOrder, requireCustomer } from './orderStore';

export async function cancelOrder(
  context: ServerContext,
  { input, user }: CallableRequest<'cancelOrder'>,
): Promise<CallableOutput<'cancelOrder'>> {
  await runInTransaction(context, async (context) => {
    const order = await readOrder(context, input.orderId);
    requireCustomer(order, user);
    if (order.state === 'cancelled') {
      return;
    }
    if (!canCustomerCancel(order.state)) {
      const code = isActiveState(order.state) ? 'order_not_cancellable' : 'order_ended';
      throw new DomainError(code, `order ${order.id} has state ${order.state}`);
    }
    const now = context.clock.now();
    await endOrderEarly(context, order, {
      state: 'cancelled',
      cancelledBy: 'customer',
      cancelReason: input.reason,
      actorId: user.id,
      movements: getFullRefundMovements(order),
      now,
    });
    if (order.driverId !== null) {
      notifyUser(context, order.driverId, { type: 'job_removed', order, createdAt: now });
    }
  });
  return null;
}

async function applyStaffCancellation(
  context: TransactionContext,
  { input, user }: CallableRequest<'cancelOrderAsStaff'>,
): Promise<AuditRecord & { order: Order }> {
  const order = await readOrder(context, input.orderId);
  if (!isActiveState(order.state)) {
    throw new DomainError('order_ended', `order ${order.id} has state ${order.state}`);
  }
  const market = await readMarket(context, order.marketId);
  throwIfRefused(findCancellationTermsRefusal(order, input, market));
  const movements = getStaffCancellationMovements(order, input);
  const refundAmount = movements.wallet[0]?.amount ?? 0;
  const driverPay = movements.ledger[0]?.amount ?? 0;
  const now = context.clock.now();

  await endOrderEarly(context, order, {
    state: 'cancelled',
    cancelledBy: 'staff',
    cancelReason: input.reason,
    actorId: user.id,
    movements,
    now,
  });
  notifyUser(context, order.customerId, { type: 'order_cancelled', order, createdAt: now });
  if (order.driverId !== null) {
    notifyUser(context, order.driverId, { type: 'job_removed', order, createdAt: now });
  }
  if (order.driverId !== null && driverPay > 0) {
    addDailyEarnings(context, order.driverId, market, { endedAt: now, earning: driverPay, jobCount: 0, distanceM: 0 });
  }
  const targetPath = context.collections.orders.doc(order.id).path;
  return { order, targetPath, details: { previousState: order.state, refundAmount, driverPay } };
}

export async function cancelOrderAsStaff(
  context: ServerContext,
  request: CallableRequest<'cancelOrderAsStaff'>,
): Promise<CallableOutput<'cancelOrderAsStaff'>> {
  const result = await runStaffAction(context, request, (context) => applyStaffCancellation(context, request));
  if (result) {
    const { customerId, driverId } = result.order;
    const userIds = driverId === null ? [customerId] : [customerId, driverId];
    await Promise.all(userIds.map((userId) => sendOrderSms(context, userId, 'cancelled_by_staff', result.order)));
  }
  return null;
}

import {
  DomainError,
  findRefusedCashRefusal,
  getCodMovements,
  throwIfRefused,
  type CallableOutput,
} from '@oriole/domain';
import { listData, requireData, runStaffAction, type CallableRequest, type ServerContext } from '../core';
import { postMovements } from '../orders/orderMoney';
import { readOrder } from '../orders/orderStore';

/** Pays out cash on delivery that a driver collected without a signal, after the order was cancelled or rematched. */
export async function postRefusedCash(
  context: ServerContext,
  request: CallableRequest<'postRefusedCash'>,
): Promise<CallableOutput<'postRefusedCash'>> {
  const { collections, clock } = context;
  const reference = collections.refusedActions.doc(request.input.refusedActionId);
  await runStaffAction(context, request, async (context) => {
    const { transaction } = context;
    const refusedAction = requireData(await transaction.get(reference));
    const { id, orderId, driverId, cashAmount } = refusedAction;
    const order = await readOrder(context, orderId);
    const [orderActions, users] = await Promise.all([
      transaction.get(collections.refusedActions.where('orderId', '==', orderId)),
      transaction.getAll(collections.users.doc(order.customerId), collections.users.doc(driverId)),
    ]);
    throwIfRefused(findRefusedCashRefusal(refusedAction, order, listData(orderActions)));
    // A deleted account's balance is final, and changes only through its settlement.
    if (users.some((user) => user.data()?.status !== 'active')) {
      throw new DomainError('not_found', `the customer or the driver of refused action ${id} is deleted`);
    }

    // After a rematch the order names another driver than the one who holds the cash.
    const cause = { eventId: id, createdAt: clock.now() };
    postMovements(context, { ...order, driverId }, getCodMovements(cashAmount), cause);
    transaction.update(reference, { isCashPosted: true });
    return { targetPath: collections.orders.doc(orderId).path, details: { driverId, amount: cashAmount } };
  });
  return null;
}

import type { Refusal } from '../common/errors';
import type { RefusedAction } from '../job/jobAction';
import type { Order } from '../order/order';
import { isActiveState } from '../order/orderState';

/**
 * Whether staff may post the cash on delivery that `refusedAction` reports. A stop pays out once, so the order must
 * have ended without completing it, and none of `orderActions`, the order's refused actions, may have posted it.
 */
export function findRefusedCashRefusal(
  { id, action, cashAmount }: RefusedAction,
  order: Pick<Order, 'state' | 'stopSummaries'>,
  orderActions: readonly RefusedAction[],
): Refusal | null {
  if (action.type !== 'complete_stop' || action.stopSeq === 0 || cashAmount === 0) {
    return { code: 'invalid_input', message: `refused action ${id} reports no cash on delivery` };
  }
  if (isActiveState(order.state)) {
    return { code: 'invalid_input', message: `the order of refused action ${id} has state ${order.state}` };
  }
  const isPostedByStaff = orderActions.some(
    (other) => other.isCashPosted && other.action.type === 'complete_stop' && other.action.stopSeq === action.stopSeq,
  );
  if (isPostedByStaff || order.stopSummaries[action.stopSeq]?.status === 'done') {
    return { code: 'transaction_already_resolved', message: `the cash of stop ${action.stopSeq} is already posted` };
  }
  return null;
}

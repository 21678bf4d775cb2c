import {
  convertActionImages,
  DomainError,
  getCashDue,
  updateAlerts,
  type Job,
  type JobAction,
  type Refusal,
} from '@oriole/domain';
import { anonymiseAction } from '../account/eraseOrderData';
import type { TransactionContext } from '../core';
import { isCustomerErased, updateOrder } from '../orders/orderStore';
import { openRefusedActionRequest, readRefusedActionRequest } from '../support/refusedActionRequest';
import { storeActionImage, type JobSubmission } from './jobSubmission';

function getReportedCash({ order, stops }: Job, action: JobAction<unknown>): number {
  if (action.type === 'arrive' || action.type === 'fail_stop' || !action.isCashCollected) {
    return 0;
  }
  const stop = stops[action.type === 'pick_up' ? 0 : action.stopSeq];
  return stop ? getCashDue(order, stop) : 0;
}

async function hasHeldOrder(context: TransactionContext, { orderId, driverId }: JobSubmission): Promise<boolean> {
  const driverEvents = context.collections.orderEvents(orderId).where('actorId', '==', driverId).limit(1);
  return !(await driverEvents.get()).empty;
}

/**
 * The phone drops a refused action, so this copy is the only record of its proof and cash.
 * It goes to staff with a support request. A driver who never held the order leaves no record.
 */
export async function storeRefusedAction(
  context: TransactionContext,
  submission: JobSubmission,
  job: Job,
  refusal: Refusal,
): Promise<void> {
  const { transaction, collections } = context;
  const { actionId, orderId, driverId, occurredAt, receivedAt } = submission;
  const { order } = job;
  if (order.driverId !== driverId && !(await hasHeldOrder(context, submission))) {
    throw new DomainError('job_not_assigned', `order ${orderId} was never assigned to driver ${driverId}`);
  }
  const supportRequest = await readRefusedActionRequest(context, orderId, driverId);

  // A late queue must not bring back the recipient's name and signature after the customer's account was erased.
  const isErased = isCustomerErased(order);
  const action = await convertActionImages(submission.action, ({ image }) =>
    image && !isErased ? storeActionImage(context, submission, order, image) : null,
  );
  transaction.create(collections.refusedActions.doc(actionId), {
    id: actionId,
    orderId,
    driverId,
    errorCode: refusal.code,
    action: isErased ? anonymiseAction(action) : action,
    cashAmount: getReportedCash(job, action),
    isCashPosted: false,
    occurredAt,
    receivedAt,
  });
  openRefusedActionRequest(context, supportRequest, { order, driverId, now: receivedAt });
  updateOrder(context, order, { alerts: updateAlerts(order.alerts, { refused_action: true }) });
}

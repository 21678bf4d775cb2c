import { updateAlerts, type SupportRequest } from '@oriole/domain';
import { listData, requireData, type TransactionContext } from '../core';

function isOpenQuestion({ kind, status }: SupportRequest): boolean {
  return kind === 'question' && status === 'open';
}

/**
 * Stores `request`, and keeps its order's `open_support` alert raised while any question about it is open.
 * It reads, so call it before the transaction's other writes.
 */
export async function saveSupportRequest(
  { transaction, collections }: TransactionContext,
  request: SupportRequest,
): Promise<void> {
  if (request.orderId !== null) {
    const orderReference = collections.orders.doc(request.orderId);
    const order = requireData(await transaction.get(orderReference));
    const storedRequests = await transaction.get(collections.supportRequests.where('orderId', '==', request.orderId));
    const requests = [request, ...listData(storedRequests).filter(({ id }) => id !== request.id)];
    transaction.update(orderReference, {
      alerts: updateAlerts(order.alerts, { open_support: requests.some(isOpenQuestion) }),
    });
  }
  transaction.set(collections.supportRequests.doc(request.id), request);
}

import type { EpochMs, Order, SupportRequest } from '@oriole/domain';
import type { TransactionContext } from '../core';

export const REFUSED_ACTION_REQUEST_PREFIX = 'refused_';

interface RefusedActionContext {
  order: Pick<Order, 'id' | 'reference' | 'marketId'>;
  driverId: string;
  now: EpochMs;
}

// A queue that meets a cancelled order has all its actions refused, and staff need one request for them.
function getRequestId(orderId: string, driverId: string): string {
  return `${REFUSED_ACTION_REQUEST_PREFIX}${orderId}_${driverId}`;
}

export async function readRefusedActionRequest(
  { transaction, collections }: TransactionContext,
  orderId: string,
  driverId: string,
): Promise<SupportRequest | null> {
  const snapshot = await transaction.get(collections.supportRequests.doc(getRequestId(orderId, driverId)));
  return snapshot.data() ?? null;
}

/** Opens the driver's request for this order, or reopens `existingRequest` with its messages. */
export function openRefusedActionRequest(
  { transaction, collections }: TransactionContext,
  existingRequest: SupportRequest | null,
  { order, driverId, now }: RefusedActionContext,
): void {
  const reference = collections.supportRequests.doc(getRequestId(order.id, driverId));
  const request: SupportRequest = {
    id: reference.id,
    userId: driverId,
    userRole: 'driver',
    marketId: order.marketId,
    kind: 'refused_action',
    orderId: order.id,
    orderReference: order.reference,
    status: 'open',
    messages: existingRequest?.messages ?? [],
    createdAt: existingRequest?.createdAt ?? now,
    updatedAt: now,
  };
  transaction.set(reference, request);
}

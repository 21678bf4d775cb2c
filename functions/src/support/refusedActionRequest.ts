import { collectionPaths, type EpochMs, type Order, type SupportRequest } from '@oriole/domain';
import { getFirestore, type DocumentReference, type Transaction } from 'firebase-admin/firestore';

export const REFUSED_ACTION_REQUEST_PREFIX = 'refused_';

interface RefusedActionContext {
  order: Pick<Order, 'id' | 'reference' | 'marketId'>;
  driverId: string;
  now: EpochMs;
}

// A queue that meets a cancelled order has all its actions refused, and staff need one request for them.
function getRequestReference(orderId: string, driverId: string): DocumentReference {
  return getFirestore()
    .collection(collectionPaths.supportRequests)
    .doc(`${REFUSED_ACTION_REQUEST_PREFIX}${orderId}_${driverId}`);
}

export async function readRefusedActionRequest(
  transaction: Transaction,
  orderId: string,
  driverId: string,
): Promise<SupportRequest | null> {
  const snapshot = await transaction.get(getRequestReference(orderId, driverId));
  return (snapshot.data() as SupportRequest | undefined) ?? null;
}

/** Opens the driver's request for this order, or reopens `existingRequest` with its messages. */
export function openRefusedActionRequest(
  transaction: Transaction,
  existingRequest: SupportRequest | null,
  { order, driverId, now }: RefusedActionContext,
): void {
  const reference = getRequestReference(order.id, driverId);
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

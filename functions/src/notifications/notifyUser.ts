import { DAY_MS, type Order, type UserNotification } from '@oriole/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { TransactionContext } from '../core';

const NOTIFICATION_RETENTION_MS = 7 * DAY_MS;

export interface NotificationRequest extends Pick<UserNotification, 'type' | 'createdAt'> {
  /** Needed only where the same cause can commit twice, as in a trigger. */
  id?: string;
  order?: Pick<Order, 'id' | 'reference'>;
  stopSeq?: number | null;
  supportRequestId?: string;
}

export function notifyUser(
  { transaction, collections }: TransactionContext,
  userId: string,
  request: NotificationRequest,
): void {
  const notifications = collections.notifications(userId);
  const reference = request.id ? notifications.doc(request.id) : notifications.doc();
  const notification: UserNotification = {
    id: reference.id,
    type: request.type,
    orderId: request.order?.id ?? null,
    orderReference: request.order?.reference ?? null,
    stopSeq: request.stopSeq ?? null,
    supportRequestId: request.supportRequestId ?? null,
    createdAt: request.createdAt,
  };
  const deleteAt = Timestamp.fromMillis(request.createdAt + NOTIFICATION_RETENTION_MS);
  transaction.set(reference, { ...notification, deleteAt });
}

import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { ServerContext, StoredMessage } from '../core';
import { notifyUser } from './notifyUser';

export async function notifyMessageRecipient(
  { firestore, collections, clock }: ServerContext,
  snapshot: QueryDocumentSnapshot,
): Promise<void> {
  const { id: messageId, orderId, senderId, driverId } = snapshot.data() as StoredMessage;
  const order = (await collections.orders.doc(orderId).get()).data();
  // The trigger can run after the order changed driver, when that chat is closed.
  if (order?.driverId !== driverId) {
    return;
  }
  const recipientId = senderId === driverId ? order.customerId : driverId;
  const id = `message_${orderId}_${messageId}`;
  await firestore.runTransaction(async (transaction) => {
    // Triggers are delivered at least once.
    const earlierNotification = await transaction.get(collections.notifications(recipientId).doc(id));
    if (!earlierNotification.exists) {
      notifyUser(transaction, recipientId, { id, type: 'new_message', order, createdAt: clock.now() });
    }
  });
}

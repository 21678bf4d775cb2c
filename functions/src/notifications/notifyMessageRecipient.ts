import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { runInTransaction, type ServerContext, type StoredMessage } from '../core';
import { notifyUser } from './notifyUser';

export async function notifyMessageRecipient(context: ServerContext, snapshot: QueryDocumentSnapshot): Promise<void> {
  const { collections, clock } = context;
  const { id: messageId, orderId, senderId, driverId } = snapshot.data() as StoredMessage;
  const order = (await collections.orders.doc(orderId).get()).data();
  // The trigger can run after the order changed driver, when that chat is closed.
  if (order?.driverId !== driverId) {
    return;
  }
  const recipientId = senderId === driverId ? order.customerId : driverId;
  const id = `message_${orderId}_${messageId}`;
  await runInTransaction(context, async (context) => {
    // Triggers are delivered at least once.
    const earlierNotification = await context.transaction.get(collections.notifications(recipientId).doc(id));
    if (!earlierNotification.exists) {
      notifyUser(context, recipientId, { id, type: 'new_message', order, createdAt: clock.now() });
    }
  });
}

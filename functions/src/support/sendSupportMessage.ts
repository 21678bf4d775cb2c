import { DomainError, MAX_SUPPORT_MESSAGE_COUNT, type Order, type SupportRequest } from '@oriole/domain';
import { assertAccountActive } from '../account/assertAccountActive';
import { runInTransaction, type CallableRequest, type ServerContext, type TransactionContext } from '../core';
import { REFUSED_ACTION_REQUEST_PREFIX } from './refusedActionRequest';
import { saveSupportRequest } from './saveSupportRequest';

async function readOwnOrder(
  { transaction, collections }: TransactionContext,
  orderId: string,
  userId: string,
): Promise<Order> {
  const order = (await transaction.get(collections.orders.doc(orderId))).data();
  if (order?.customerId !== userId && order?.driverId !== userId) {
    throw new DomainError('not_found', `user ${userId} has no order ${orderId}`);
  }
  return order;
}

async function buildQuestion(
  context: TransactionContext,
  { input: { requestId, orderId }, user }: CallableRequest<'sendSupportMessage'>,
): Promise<SupportRequest> {
  if (requestId.startsWith(REFUSED_ACTION_REQUEST_PREFIX)) {
    throw new DomainError('not_found', `requestId ${requestId} has a prefix that only the server may use`);
  }
  const order = orderId === null ? null : await readOwnOrder(context, orderId, user.id);
  const now = context.clock.now();
  return {
    id: requestId,
    userId: user.id,
    userRole: user.role ?? 'customer',
    marketId: order?.marketId ?? user.marketId,
    kind: 'question',
    orderId,
    orderReference: order?.reference ?? null,
    status: 'open',
    messages: [],
    createdAt: now,
    updatedAt: now,
  };
}

export async function sendSupportMessage(
  context: ServerContext,
  request: CallableRequest<'sendSupportMessage'>,
): Promise<null> {
  const { requestId, messageId, text } = request.input;
  await runInTransaction(context, async (context) => {
    await assertAccountActive(context, request.user.id);
    const storedRequest = (await context.transaction.get(context.collections.supportRequests.doc(requestId))).data();
    const supportRequest = storedRequest ?? (await buildQuestion(context, request));
    if (supportRequest.userId !== request.user.id) {
      throw new DomainError('permission_denied', `requestId ${requestId} belongs to another user`);
    }
    if (supportRequest.messages.some(({ id }) => id === messageId)) {
      return;
    }
    if (supportRequest.messages.length >= MAX_SUPPORT_MESSAGE_COUNT) {
      throw new DomainError('support_request_full', `request ${requestId} has ${MAX_SUPPORT_MESSAGE_COUNT} messages`);
    }
    const sentAt = context.clock.now();
    await saveSupportRequest(context, {
      ...supportRequest,
      status: 'open',
      messages: [...supportRequest.messages, { id: messageId, author: 'user', text, sentAt }],
      updatedAt: sentAt,
    });
  });
  return null;
}

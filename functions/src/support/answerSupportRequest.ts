import type { SupportMessage } from '@oriole/domain';
import { requireData, runStaffAction, type CallableRequest, type ServerContext } from '../core';
import { notifyUser } from '../notifications/notifyUser';
import { saveSupportRequest } from './saveSupportRequest';

export async function answerSupportRequest(
  context: ServerContext,
  request: CallableRequest<'answerSupportRequest'>,
): Promise<null> {
  const { collections, clock } = context;
  const { actionId, requestId, text, shouldClose } = request.input;
  const reference = collections.supportRequests.doc(requestId);
  await runStaffAction(context, request, async (context) => {
    const supportRequest = requireData(await context.transaction.get(reference));
    const { userId, orderId, orderReference, messages } = supportRequest;
    const user = requireData(await context.transaction.get(collections.users.doc(userId)));
    // A deleted account's support text was erased, and nobody could read a reply.
    const hasReply = text !== '' && user.status === 'active';
    const now = clock.now();
    const reply: SupportMessage = { id: actionId, author: 'staff', text, sentAt: now };

    await saveSupportRequest(context, {
      ...supportRequest,
      status: shouldClose ? 'closed' : 'answered',
      messages: hasReply ? [...messages, reply] : messages,
      updatedAt: now,
    });
    if (hasReply) {
      const order = orderId && orderReference ? { id: orderId, reference: orderReference } : undefined;
      notifyUser(context, userId, { type: 'support_reply', supportRequestId: requestId, order, createdAt: now });
    }
    return { targetPath: reference.path, details: { hasReply, shouldClose } };
  });
  return null;
}

import { getSmsInbox } from '../../dev/functions/InboxSmsSender';
import { getAdminContext } from '../../dev/stack/adminContext';
import { waitUntil } from '../../dev/stack/waitUntil';
import type { InboxMessage } from '../../dev/stackAddresses';
import { listData } from '../../functions/src/core/collections';

/** The messages sent to an E.164 number, oldest first. */
export async function listSmsMessages(phone: string): Promise<InboxMessage[]> {
  const messages = listData(await getSmsInbox(getAdminContext().firestore).where('phone', '==', phone).get());
  return messages.sort((first, second) => first.sentAt - second.sentAt);
}

/** Waits for the first sign-in code to `phone`, and returns the latest. */
export function readSignInCode(phone: string): Promise<string> {
  return waitUntil(async () => (await listSmsMessages(phone)).findLast(({ code }) => code !== null)?.code, {
    description: `a sign-in code to ${phone}`,
  });
}

import { SIGN_IN_CODE_LENGTH } from '@oriole/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../../functions/src/core/collections';
import type { SmsMessage, SmsSender } from '../../functions/src/services/smsSender';
import type { InboxMessage } from '../stackAddresses';

const CODE_PATTERN = new RegExp(`(?<![\\w-])\\d{${SIGN_IN_CODE_LENGTH}}(?![\\w-])`);

export function getSmsInbox(firestore: Firestore): Collection<InboxMessage> {
  return getCollection(firestore, 'devSmsInbox');
}

/** Stores each message for the terminal, the preview and the tests to read. */
export class InboxSmsSender implements SmsSender {
  constructor(private readonly firestore: Firestore) {}

  async send({ phone, text }: SmsMessage): Promise<void> {
    const code = CODE_PATTERN.exec(text)?.[0] ?? null;
    await getSmsInbox(this.firestore).add({ phone, text, code, sentAt: Date.now() });
  }
}

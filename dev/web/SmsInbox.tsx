import { formatInternationalPhone } from '@oriole/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { fetchInboxMessages, type InboxMessage } from '../stackAddresses';
import { TEST_LOGINS } from '../testLogins';
import { EMULATOR_HOST, EMULATOR_PORTS } from './emulatorAddresses';

const POLL_INTERVAL_MS = 2000;
const MESSAGE_COUNT = 3;

function MessageList(): ReactElement {
  const [messages, setMessages] = useState<InboxMessage[] | null>([]);

  useEffect(() => {
    const loadMessages = (): void =>
      void fetchInboxMessages(EMULATOR_HOST, EMULATOR_PORTS).then(setMessages, () => setMessages(null));
    loadMessages();
    const timer = setInterval(loadMessages, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="w-72 space-y-2 pt-2">
      {TEST_LOGINS.filter(({ role }) => role !== 'driver').map(({ role, phone }) => (
        <p key={phone} className="flex justify-between capitalize">
          {role} <span className="select-all">{formatInternationalPhone(phone)}</span>
        </p>
      ))}
      {messages === null && <p>The emulators are not reachable.</p>}
      {messages?.slice(0, MESSAGE_COUNT).map(({ phone, text, sentAt }) => (
        <p key={sentAt} className="border-t pt-2">
          <span className="block text-muted">{formatInternationalPhone(phone)}</span>
          {text}
        </p>
      ))}
    </div>
  );
}

/** The test logins, and the text messages that the dev SMS sender stored. */
export function SmsInbox(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <details
      className="fixed left-1/2 top-0 z-50 -translate-x-1/2 rounded-b-inset bg-background px-3 py-1.5 text-caption shadow-floating print:hidden"
      onToggle={(event) => setIsOpen(event.currentTarget.open)}
    >
      <summary className="cursor-pointer font-semibold">Test logins and SMS inbox</summary>
      {isOpen && <MessageList />}
    </details>
  );
}

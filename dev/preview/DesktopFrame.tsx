import { colors, tokens } from '@oriole/client/design';
import { formatInternationalPhone } from '@oriole/domain';
import { useEffect, useState, type CSSProperties, type ReactElement } from 'react';
import { emulatorHost, stackPorts } from '../fakes/emulatorConnection';
import { fetchInboxMessages, type InboxMessage } from '../stackAddresses';
import { TEST_LOGINS } from '../testLogins';

const INBOX_POLL_INTERVAL_MS = 2000;
const VISIBLE_MESSAGE_COUNT = 4;

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    background: colors.light.surfaceMuted,
  },
  phone: {
    width: 390,
    height: 'min(844px, 94vh)',
    boxSizing: 'content-box',
    border: `8px solid ${colors.foreground}`,
    borderRadius: 44,
  },
  panel: { width: 320, display: 'grid', gap: 10, fontSize: 14 },
  heading: { marginTop: 16, fontSize: 18, fontWeight: 700 },
  card: { padding: 12, borderRadius: tokens.radius.inset, background: colors.light.background },
} satisfies Record<string, CSSProperties>;

function useInboxMessages(): InboxMessage[] {
  const [messages, setMessages] = useState<InboxMessage[]>([]);
  useEffect(() => {
    const timer = setInterval(
      () => void fetchInboxMessages(emulatorHost, stackPorts).then(setMessages, console.warn),
      INBOX_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return messages.slice(0, VISIBLE_MESSAGE_COUNT);
}

/** Shows the app at a phone's size, beside the test logins and the SMS inbox. */
export function DesktopFrame(): ReactElement {
  const messages = useInboxMessages();
  return (
    <main style={styles.page}>
      <iframe title="Oriole" src={window.location.href} style={styles.phone} />
      <aside style={styles.panel}>
        <h2 style={styles.heading}>Test logins</h2>
        {TEST_LOGINS.map(({ role, phone }) => (
          <p key={phone} style={styles.card}>
            <b>{formatInternationalPhone(phone)}</b> {role}
          </p>
        ))}
        <p>Any other mobile number creates a new account.</p>
        <h2 style={styles.heading}>SMS inbox</h2>
        {messages.length === 0 && <p>Sign-in codes appear here.</p>}
        {messages.map(({ phone, text, sentAt }) => (
          <p key={`${phone} ${sentAt}`} style={styles.card}>
            <b>{formatInternationalPhone(phone)}</b>
            <br />
            {text}
          </p>
        ))}
      </aside>
    </main>
  );
}

import { SECOND_MS } from '@oriole/domain';
import type { SmsMessage, SmsSender } from './smsSender';

/** Shorter than the client's 15 s, so that the user gets `sms_unavailable` and not a timeout. */
const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

interface SmsGateway {
  url: string;
  token: string;
  timeoutMs?: number;
}

/** Posts `{ "to", "text" }` as JSON with a bearer token. Any 2xx status means that the gateway took the message. */
export class HttpSmsSender implements SmsSender {
  constructor(private readonly gateway: SmsGateway) {}

  async send({ phone, text }: SmsMessage): Promise<void> {
    const { url, token, timeoutMs = DEFAULT_TIMEOUT_MS } = this.gateway;
    const response = await fetch(url, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ to: phone, text }),
      // A redirect would take the code to an address that the operator did not configure.
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    // The body may quote the number or the code, so it stays out of the error.
    await response.body?.cancel();
    if (!response.ok) {
      throw new Error(`SMS gateway returned status ${response.status}`);
    }
  }
}

import {
  callables,
  DomainError,
  type CallableInput,
  type CallableName,
  type CallableOutput,
  type ErrorCode,
  type ErrorDetails,
} from '@oriole/domain';
import { DEV_FIREBASE_OPTIONS, getFunctionUrl, LOOPBACK_HOST } from '../stackAddresses';
import { getStackConfig } from './stackConfig';

/** One method per callable. A refusal rejects with a `DomainError`. */
export type CallableClient = {
  [Name in CallableName]: (input: CallableInput<Name>) => Promise<CallableOutput<Name>>;
};

export interface CallableError {
  message: string;
  details?: ErrorDetails & { code: ErrorCode };
}

export function createCallableClient(call: (name: CallableName, input: unknown) => Promise<unknown>): CallableClient {
  const names = Object.keys(callables) as CallableName[];
  return Object.fromEntries(names.map((name) => [name, (input: unknown) => call(name, input)])) as CallableClient;
}

export function toDomainError({ message, details }: CallableError): DomainError {
  const { code = 'internal', ...errorDetails } = details ?? {};
  return new DomainError(code, `${code}: ${message}`, errorDetails);
}

/** Sends `{ data }`, the request body of both callables and task functions. */
export function postToFunction(name: string, data: unknown, headers: Record<string, string> = {}): Promise<Response> {
  return fetch(getFunctionUrl(LOOPBACK_HOST, getStackConfig().ports, name), {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify({ data }),
  });
}

/** Calls the Functions emulator, signed out when `idToken` is null. */
export function createHttpClient(idToken: string | null): CallableClient {
  return createCallableClient(async (name, input) => {
    const response = await postToFunction(name, input ?? null, idToken ? { authorization: `Bearer ${idToken}` } : {});
    if (!response.headers.get('content-type')?.includes('json')) {
      throw toDomainError({ message: `${name} returned status ${response.status}: ${await response.text()}` });
    }
    const { result, error } = (await response.json()) as { result?: unknown; error?: CallableError };
    if (error) {
      throw toDomainError(error);
    }
    return result;
  });
}

/** Signs in at the Auth emulator, and returns the user's id with an ID token that lasts one hour. */
export async function exchangeCustomToken(token: string): Promise<{ userId: string; idToken: string }> {
  const origin = `http://${LOOPBACK_HOST}:${getStackConfig().ports.auth}`;
  const response = await fetch(
    `${origin}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=${DEV_FIREBASE_OPTIONS.apiKey}`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ token, returnSecureToken: true }),
    },
  );
  if (!response.ok) {
    throw new Error(`signInWithCustomToken returned status ${response.status}: ${await response.text()}`);
  }
  const { idToken } = (await response.json()) as { idToken: string };
  return { userId: String(decodeTokenClaims(idToken).user_id), idToken };
}

export function decodeTokenClaims(idToken: string): Record<string, unknown> {
  return JSON.parse(Buffer.from(idToken.split('.')[1] ?? '', 'base64url').toString());
}

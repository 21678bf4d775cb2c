import { DomainError, SECOND_MS, type CallableInput, type CallableName, type CallableOutput } from '@oriole/domain';
import { httpsCallable, type Functions } from 'firebase/functions';
import { toDomainError } from './firebaseErrors';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Calls a callable function. It rejects only with a `DomainError`. */
export type CallFunction = <Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
  options?: { timeoutMs?: number },
) => Promise<CallableOutput<Name>>;

/** Rejects with a `DomainError` when `request` fails or takes longer than `timeoutMs`. */
export async function awaitRequest<Result>(request: Promise<Result>, timeoutMs = REQUEST_TIMEOUT_MS): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new DomainError('timeout', `no response within ${timeoutMs} ms`)), timeoutMs);
  });
  try {
    return await Promise.race([request, timeout]);
  } catch (error) {
    throw toDomainError(error);
  } finally {
    clearTimeout(timer);
  }
}

export function createFunctionCaller(functions: Functions): CallFunction {
  return async <Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
    { timeoutMs = REQUEST_TIMEOUT_MS } = {},
  ): Promise<CallableOutput<Name>> => {
    const callable = httpsCallable<CallableInput<Name>, CallableOutput<Name>>(functions, name, { timeout: timeoutMs });
    // The SDK's own timeout starts after the token refresh, which can hang too.
    const response = await awaitRequest(callable(input), timeoutMs);
    return response.data;
  };
}

import {
  callables,
  DomainError,
  type CallableDefinition,
  type CallableName,
  type CallableOutput,
  type ErrorCode,
} from '@oriole/domain';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import { authorizeCaller, type CallerIdentity } from './authorizeCaller';
import type { CallableHandler, CallableRequest } from './functionArea';
import { logError } from './logging';
import { getCallsPerMinute } from './rateLimits';
import type { ServerContext } from './serverContext';

export interface IncomingCall {
  data: unknown;
  identity: CallerIdentity | null;
  ipAddress: string;
}

const HTTPS_STATUSES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  internal: 'internal',
  unauthenticated: 'unauthenticated',
  permission_denied: 'permission-denied',
  account_deleted: 'permission-denied',
  invalid_input: 'invalid-argument',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  sms_unavailable: 'unavailable',
};

function parseInput({ input }: CallableDefinition, data: unknown): unknown {
  // The client SDK sends null for a call without arguments.
  const result = input.safeParse(data ?? {});
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const fieldPath = issue?.path.join('.') ?? '';
  throw new DomainError('invalid_input', `${fieldPath || 'input'}: ${issue?.message}`, { fieldPath });
}

function toHttpsError({ code, message, details }: DomainError): HttpsError {
  return new HttpsError(HTTPS_STATUSES[code] ?? 'failed-precondition', message, { ...details, code });
}

/** The path of every callable: rate limit, access, input, then the handler. Rejects only with an `HttpsError`. */
export async function invokeCallable<Name extends CallableName>(
  context: ServerContext,
  name: Name,
  handler: CallableHandler<Name>,
  { data, identity, ipAddress }: IncomingCall,
): Promise<CallableOutput<Name>> {
  const definition: CallableDefinition = callables[name];
  try {
    const callerKey = definition.access === 'public' || !identity ? ipAddress : identity.userId;
    context.rateLimiter.countCall(`${name}:${callerKey}`, getCallsPerMinute(name));
    const user = await authorizeCaller(context, name, identity);
    const input = parseInput(definition, data);
    return await handler(context, { name, input, user, ipAddress } as CallableRequest<Name>);
  } catch (error) {
    if (error instanceof DomainError) {
      throw toHttpsError(error);
    }
    logError('Callable failed', error, { callableName: name, userId: identity?.userId ?? null });
    throw toHttpsError(new DomainError('internal', `${name} failed`));
  }
}

import './selectTestStack';
import type { CallableName, User } from '@oriole/domain';
import { createDevServices } from '../../dev/functions/createDevServices';
import { createCallableClient, toDomainError, type CallableClient } from '../../dev/stack/callableClient';
import { callableHandlers } from '../../functions/src/areas';
import { createServerContext, type ServerContext, type ServerServices } from '../../functions/src/core';
import { invokeCallable } from '../../functions/src/core/invokeCallable';

/** The server's context in this process. `overrides` can hand in a failing sender, scheduler or provider. */
export function createTestServerContext(overrides: Partial<ServerServices> = {}): ServerContext {
  return createServerContext({ ...createDevServices(), ...overrides });
}

/**
 * Runs the same wrapped callables in this process against the Firestore emulator.
 * Race tests need it, because the Functions emulator's one worker takes calls in turn.
 */
export function createInProcessClient(
  user: Pick<User, 'id' | 'role'> | null,
  context: ServerContext = createTestServerContext(),
  ipAddress = '127.0.0.1',
): CallableClient {
  const identity = user && { userId: user.id, roleClaim: user.role };
  return createCallableClient(<Name extends CallableName>(name: Name, data: unknown) =>
    invokeCallable(context, name, callableHandlers[name], { data, identity, ipAddress }).catch((error) => {
      throw toDomainError(error);
    }),
  );
}

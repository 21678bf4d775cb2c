import { DomainError, type CallableOutput } from '@oriole/domain';
import { readRetainedAccount } from '../account/retainedAccount';
import { requireData, runInTransaction, type CallableRequest, type ServerContext } from '../core';
import { createDriver } from '../drivers/createDriver';
import { createSignInToken } from './users';

export async function selectRole(
  context: ServerContext,
  { input: { role, name }, user: { id: userId } }: CallableRequest<'selectRole'>,
): Promise<CallableOutput<'selectRole'>> {
  const userReference = context.collections.users.doc(userId);
  const updatedUser = await runInTransaction(context, async (context) => {
    const user = requireData(await context.transaction.get(userReference));
    // A replay gets its token again, since the first response may have been lost.
    if (user.role === role) {
      return user;
    }
    if (user.role !== null) {
      throw new DomainError('role_already_selected', `user ${userId} has role ${user.role}`);
    }
    let { marketId } = user;
    if (role === 'driver') {
      const retainedAccount = await readRetainedAccount(context, user.phone);
      marketId = retainedAccount?.marketId ?? marketId;
      createDriver(context, { userId, marketId, createdAt: context.clock.now() }, retainedAccount);
    }
    context.transaction.update(userReference, { role, name, marketId });
    return { ...user, role, name, marketId };
  });
  return { token: await createSignInToken(context, updatedUser) };
}

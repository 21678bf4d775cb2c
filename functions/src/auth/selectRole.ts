import { DomainError, type CallableOutput } from '@oriole/domain';
import { readRetainedAccount } from '../account/retainedAccount';
import { hashPhone, requireData, type CallableRequest, type ServerContext } from '../core';
import { createDriver } from '../drivers/createDriver';
import { createSignInToken } from './users';

export async function selectRole(
  context: ServerContext,
  { input: { role, name }, user: { id: userId } }: CallableRequest<'selectRole'>,
): Promise<CallableOutput<'selectRole'>> {
  const userReference = context.collections.users.doc(userId);
  const updatedUser = await context.firestore.runTransaction(async (transaction) => {
    const user = requireData(await transaction.get(userReference));
    // A replay gets its token again, since the first response may have been lost.
    if (user.role === role) {
      return user;
    }
    if (user.role !== null) {
      throw new DomainError('role_already_selected', `user ${userId} has role ${user.role}`);
    }
    let { marketId } = user;
    if (role === 'driver') {
      const retainedAccount = await readRetainedAccount(transaction, hashPhone(context, user.phone));
      marketId = retainedAccount?.marketId ?? marketId;
      createDriver(transaction, { userId, marketId, createdAt: context.clock.now() }, retainedAccount);
    }
    transaction.update(userReference, { role, name, marketId });
    return { ...user, role, name, marketId };
  });
  return { token: await createSignInToken(context, updatedUser) };
}

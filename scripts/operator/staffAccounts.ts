import { personNameSchema, type User } from '@oriole/domain';
import { parseSignInPhone, selectFirstMarketId, throwIfUnsupportedPhone } from '../../functions/src/auth/signInPhone';
import { queryActiveUserByPhone } from '../../functions/src/auth/users';
import { listData } from '../../functions/src/core';
import type { OperatorContext } from './runOperatorCommand';

/** Gives the staff role to a new or role-less account. It takes effect at the next sign-in. */
export async function addStaff(context: OperatorContext, typedPhone: string, typedName: string): Promise<User> {
  const { firestore, collections } = context;
  const phone = parseSignInPhone(typedPhone);
  const name = personNameSchema.parse(typedName);
  const markets = listData(await collections.markets.get());
  throwIfUnsupportedPhone(phone, markets);

  return firestore.runTransaction(async (transaction) => {
    const [existingUser] = listData(await transaction.get(queryActiveUserByPhone(context, phone)));
    if (existingUser?.role === 'customer' || existingUser?.role === 'driver') {
      throw new Error(`${phone} belongs to a ${existingUser.role}; staff need a number of their own`);
    }
    const user: User = {
      id: collections.users.doc().id,
      phone,
      language: 'en',
      marketId: selectFirstMarketId(phone, markets),
      status: 'active',
      createdAt: Date.now(),
      ...existingUser,
      name,
      role: 'staff',
    };
    transaction.set(collections.users.doc(user.id), user);
    return user;
  });
}

/** Access ends at once, because the callables and the rules check the document. Its name stays for the audit log. */
export async function removeStaff(context: OperatorContext, typedPhone: string): Promise<User> {
  const phone = parseSignInPhone(typedPhone);
  const [user] = listData(await queryActiveUserByPhone(context, phone).get());
  if (user?.role !== 'staff') {
    throw new Error(`${phone} does not belong to a staff account`);
  }
  await context.collections.users.doc(user.id).update({ status: 'deleted', phone: '' });
  // deleteUsers ignores an account that has never signed in.
  await context.auth.deleteUsers([user.id]);
  return user;
}

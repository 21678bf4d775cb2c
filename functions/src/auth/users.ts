import type { User } from '@oriole/domain';
import type { Query } from 'firebase-admin/firestore';
import type { ServerContext } from '../core';

export function queryActiveUserByPhone(
  { collections }: Pick<ServerContext, 'collections'>,
  phone: string,
): Query<User> {
  return collections.users.where('phone', '==', phone).where('status', '==', 'active').limit(1);
}

/** The role claim is in the custom token only, so a new role needs a new token. */
export function createSignInToken({ auth }: Pick<ServerContext, 'auth'>, { id, role }: User): Promise<string> {
  return auth.createCustomToken(id, role === null ? {} : { role });
}

import { callables, DomainError, type CallableAccess, type CallableName, type User } from '@oriole/domain';
import type { ServerContext } from './serverContext';

/** What the verified ID token says. */
export interface CallerIdentity {
  userId: string;
  roleClaim: unknown;
}

/**
 * Returns the caller's user document, or null for a public callable.
 * A token can predate `selectRole` and outlives a deletion, so the document decides.
 */
export async function authorizeCaller(
  { collections }: ServerContext,
  name: CallableName,
  identity: CallerIdentity | null,
): Promise<User | null> {
  const access: CallableAccess = callables[name].access;
  if (access === 'public') {
    return null;
  }
  if (!identity) {
    throw new DomainError('unauthenticated', 'the request has no ID token');
  }
  const user = (await collections.users.doc(identity.userId).get()).data();
  // deleteAccount marks the user first, and a retry finishes an erasure that was interrupted.
  if (!user || (user.status === 'deleted' && name !== 'deleteAccount')) {
    throw new DomainError('account_deleted', `user ${identity.userId} is deleted`);
  }
  if (user.role === 'staff' && identity.roleClaim !== 'staff') {
    throw new DomainError('permission_denied', `the token of user ${user.id} lacks the staff claim`);
  }
  if (access !== 'signed_in' && !access.some((role) => role === user.role)) {
    throw new DomainError('permission_denied', `role must be ${access.join(' or ')}, received ${user.role}`);
  }
  return user;
}

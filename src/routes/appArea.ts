import type { SessionState } from '@oriole/client/core';
import type { Role, User } from '@oriole/domain';

export type AppArea = 'restoring' | 'sign_in' | 'loading_account' | 'account_setup' | 'account_deleted' | Role;

/** `user` is undefined while its document loads, and null when it does not exist. */
export function selectAppArea(
  sessionStatus: SessionState['status'],
  user: Pick<User, 'role' | 'status'> | null | undefined,
): AppArea {
  if (sessionStatus !== 'signed_in') {
    return sessionStatus === 'restoring' ? 'restoring' : 'sign_in';
  }
  if (!user) {
    return 'loading_account';
  }
  return user.status === 'deleted' ? 'account_deleted' : (user.role ?? 'account_setup');
}

import type { SessionState } from '@oriole/client/core';
import type { Role, User } from '@oriole/domain';

export type AppArea = 'restoring' | 'sign_in' | 'loading_account' | 'account_setup' | 'account_deleted' | Role;

interface AccountState {
  sessionStatus: SessionState['status'];
  /** Undefined while the document loads, and null when it does not exist. */
  user: Pick<User, 'role'> | null | undefined;
  isDeleted: boolean;
}

export function selectAppArea({ sessionStatus, user, isDeleted }: AccountState): AppArea {
  if (sessionStatus !== 'signed_in') {
    return sessionStatus === 'restoring' ? 'restoring' : 'sign_in';
  }
  if (isDeleted) {
    return 'account_deleted';
  }
  return user ? (user.role ?? 'account_setup') : 'loading_account';
}

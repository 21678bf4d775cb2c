import { DomainError } from '@oriole/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core';

/** Reads the user inside `transaction`, so that a concurrent deletion cannot miss the money or text that it writes. */
export async function assertAccountActive(
  { collections }: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const user = (await transaction.get(collections.users.doc(userId))).data();
  if (user?.status !== 'active') {
    throw new DomainError('account_deleted', `user ${userId} is deleted`);
  }
}

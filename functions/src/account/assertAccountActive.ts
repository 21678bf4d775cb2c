import { DomainError } from '@oriole/domain';
import type { TransactionContext } from '../core';

/** Reads the user inside `transaction`, so that a concurrent deletion cannot miss the money or text that it writes. */
export async function assertAccountActive(
  { transaction, collections }: TransactionContext,
  userId: string,
): Promise<void> {
  const user = (await transaction.get(collections.users.doc(userId))).data();
  if (user?.status !== 'active') {
    throw new DomainError('account_deleted', `user ${userId} is deleted`);
  }
}

import { DomainError, type WalletTransaction } from '@oriole/domain';
import type { TransactionContext } from '../core';

/** Returns what an earlier request with this client-generated `id` stored, or null for a first request. */
export async function readReplayedTransaction(
  { transaction, collections }: TransactionContext,
  { id, userId, type }: Pick<WalletTransaction, 'id' | 'userId' | 'type'>,
): Promise<WalletTransaction | null> {
  const stored = (await transaction.get(collections.walletTransactions.doc(id))).data();
  if (stored && (stored.userId !== userId || stored.type !== type)) {
    throw new DomainError('permission_denied', `transactionId ${id} belongs to another request`);
  }
  return stored ?? null;
}

import { DomainError, type WalletTransaction } from '@oriole/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core';

/** Returns what an earlier request with this client-generated `id` stored, or null for a first request. */
export async function readReplayedTransaction(
  { collections }: ServerContext,
  transaction: Transaction,
  { id, userId, type }: Pick<WalletTransaction, 'id' | 'userId' | 'type'>,
): Promise<WalletTransaction | null> {
  const stored = (await transaction.get(collections.walletTransactions.doc(id))).data();
  if (stored && (stored.userId !== userId || stored.type !== type)) {
    throw new DomainError('permission_denied', `transactionId ${id} belongs to another request`);
  }
  return stored ?? null;
}

import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from './serverContext';

/** The context inside one Firestore transaction, in which every read must precede the first write. */
export interface TransactionContext extends ServerContext {
  transaction: Transaction;
}

/** Enough to read and write documents, for callers that have no server services. */
export type TransactionAccess = Pick<TransactionContext, 'transaction' | 'collections'>;

export function runInTransaction<Result>(
  context: ServerContext,
  mutate: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return context.firestore.runTransaction((transaction) => mutate({ ...context, transaction }));
}

/** `Promise.all` for reads that can refuse. It lets all of them settle, so that none takes a lock after the rollback. */
export async function awaitReads<Reads extends unknown[] | []>(
  reads: Reads,
): Promise<{ [Index in keyof Reads]: Awaited<Reads[Index]> }> {
  await Promise.allSettled(reads);
  return Promise.all(reads);
}

/**
 * Reads documents of different types in one round trip. As a transaction's first reads, concurrent `get` calls take
 * two, because the others wait for the transaction id in the first response.
 */
export async function readDocuments<Documents extends unknown[]>(
  { transaction }: TransactionContext,
  ...references: { [Index in keyof Documents]: DocumentReference<Documents[Index]> }
): Promise<Partial<Documents>> {
  const snapshots = await transaction.getAll(...references);
  return snapshots.map((snapshot) => snapshot.data()) as Partial<Documents>;
}

import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from './serverContext';

/** The context inside one Firestore transaction, in which every read must precede the first write. */
export interface TransactionContext extends ServerContext {
  transaction: Transaction;
}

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

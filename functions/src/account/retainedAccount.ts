import { getCollection, hashPhone, type Collection, type ServerContext, type TransactionContext } from '../core';

/** `retainedAccounts/{phoneHash}`: what a deleted driver account passes on to the next one with that phone number. */
export interface RetainedAccount {
  phoneHash: string;
  /** The deleted driver, whose ledger holds the debt. */
  formerUserId: string;
  marketId: string;
  isSuspended: boolean;
  /** What the driver owes the platform, or 0. */
  debt: number;
  /** The open settlement that records `debt`. */
  settlementId: string | null;
}

export function getRetainedAccounts({ firestore }: Pick<ServerContext, 'firestore'>): Collection<RetainedAccount> {
  return getCollection(firestore, 'retainedAccounts');
}

export async function readRetainedAccount(context: TransactionContext, phone: string): Promise<RetainedAccount | null> {
  const snapshot = await context.transaction.get(getRetainedAccounts(context).doc(hashPhone(context, phone)));
  return snapshot.data() ?? null;
}

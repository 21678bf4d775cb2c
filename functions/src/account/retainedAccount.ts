import { getFirestore, type DocumentReference, type Transaction } from 'firebase-admin/firestore';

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

export const RETAINED_ACCOUNTS_PATH = 'retainedAccounts';

export function getRetainedAccountReference(phoneHash: string): DocumentReference<RetainedAccount> {
  return getFirestore().collection(RETAINED_ACCOUNTS_PATH).doc(phoneHash) as DocumentReference<RetainedAccount>;
}

export async function readRetainedAccount(
  transaction: Transaction,
  phoneHash: string,
): Promise<RetainedAccount | null> {
  const snapshot = await transaction.get(getRetainedAccountReference(phoneHash));
  return snapshot.data() ?? null;
}

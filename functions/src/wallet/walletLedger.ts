import {
  DomainError,
  getWalletId,
  type EpochMs,
  type Order,
  type Wallet,
  type WalletTransaction,
} from '@oriole/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { TransactionAccess } from '../core';

type WalletKey = Pick<Wallet, 'userId' | 'currency'>;

export interface WalletPosting extends Partial<
  Pick<WalletTransaction, 'providerRef' | 'topUpMethod' | 'bankAccount' | 'payoutStatus'>
> {
  /** Derived from the cause, such as the order id, so that a second posting for that cause fails the commit. */
  id: string;
  type: WalletTransaction['type'];
  /** Never negative: the function that posts it gives the sign. */
  amount: number;
  order: Pick<Order, 'id' | 'reference'> | null;
  createdAt: EpochMs;
}

export function buildWalletTransaction(
  { userId, currency }: WalletKey,
  { order, ...posting }: WalletPosting,
): WalletTransaction {
  if (!Number.isSafeInteger(posting.amount) || posting.amount < 0) {
    throw new RangeError(`amount must be a non-negative integer, received ${posting.amount}`);
  }
  return {
    userId,
    currency,
    status: 'succeeded',
    providerRef: null,
    topUpMethod: null,
    bankAccount: null,
    payoutStatus: null,
    orderId: order?.id ?? null,
    orderReference: order?.reference ?? null,
    ...posting,
  };
}

/** The caller stores the succeeded transaction that accounts for `amount` in the same Firestore transaction. */
export function addToWalletBalance(
  { transaction, collections }: TransactionAccess,
  { userId, currency }: WalletKey,
  amount: number,
): void {
  const balance = FieldValue.increment(amount);
  transaction.set(
    collections.wallets.doc(getWalletId(userId, currency)),
    { userId, currency, balance },
    { merge: true },
  );
}

function postWalletTransaction(context: TransactionAccess, walletTransaction: WalletTransaction): void {
  if (walletTransaction.amount !== 0) {
    context.transaction.create(context.collections.walletTransactions.doc(walletTransaction.id), walletTransaction);
    addToWalletBalance(context, walletTransaction, walletTransaction.amount);
  }
}

export async function readWallet(
  { transaction, collections }: TransactionAccess,
  userId: string,
  currency: string,
): Promise<Wallet> {
  const snapshot = await transaction.get(collections.wallets.doc(getWalletId(userId, currency)));
  return snapshot.data() ?? { userId, currency, balance: 0 };
}

/** A credit cannot make the balance negative, so it needs no read. */
export function creditWallet(context: TransactionAccess, wallet: WalletKey, posting: WalletPosting): void {
  postWalletTransaction(context, buildWalletTransaction(wallet, posting));
}

/** `wallet` was read in the same transaction, and serves one debit. */
export function debitWallet(context: TransactionAccess, wallet: Wallet, posting: WalletPosting): WalletTransaction {
  if (posting.amount > wallet.balance) {
    throw new DomainError('insufficient_balance', `amount ${posting.amount} exceeds balance ${wallet.balance}`, {
      limit: wallet.balance,
    });
  }
  const debit = { ...buildWalletTransaction(wallet, posting), amount: -posting.amount };
  postWalletTransaction(context, debit);
  return debit;
}

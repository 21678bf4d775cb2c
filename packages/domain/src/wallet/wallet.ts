import type { Refusal } from '../common/errors';
import type { EpochMs } from '../common/time';
import type { Market } from '../market/market';
import { findRoundingRefusal } from '../market/money';

/** `wallets/{userId}_{currency}`. A missing document means a balance of 0. */
export interface Wallet {
  userId: string;
  currency: string;
  balance: number;
}

export const TOP_UP_METHODS = ['card', 'bank_transfer'] as const;
export type TopUpMethod = (typeof TOP_UP_METHODS)[number];

export type WalletTransactionType = 'topup' | 'charge' | 'refund' | 'cod_payout' | 'withdrawal';
export type WalletTransactionStatus = 'pending' | 'succeeded' | 'failed';

export interface BankAccount {
  bankName: string;
  accountName: string;
  accountNumber: string;
}

/** `walletTransactions/{id}`. The balance equals the sum of the succeeded amounts. */
export interface WalletTransaction {
  id: string;
  userId: string;
  currency: string;
  type: WalletTransactionType;
  /** Signed: negative for a charge or a withdrawal. */
  amount: number;
  status: WalletTransactionStatus;
  /** For a bank transfer, the reference that the customer quotes. */
  providerRef: string | null;
  topUpMethod: TopUpMethod | null;
  /** Where the money goes: the platform's account for a bank transfer, the customer's for a withdrawal. */
  bankAccount: BankAccount | null;
  /** A withdrawal is debited at once and paid later. Rejecting it adds a refund. */
  payoutStatus: 'requested' | 'paid' | 'rejected' | null;
  orderId: string | null;
  orderReference: string | null;
  createdAt: EpochMs;
}

export function getWalletId(userId: string, currency: string): string {
  return `${userId}_${currency}`;
}

export function findTopUpAmountRefusal(amount: number, market: Market): Refusal | null {
  if (amount < market.minTopUp || amount > market.maxTopUp) {
    return {
      code: 'top_up_amount_out_of_range',
      message: `amount must be ${market.minTopUp} to ${market.maxTopUp}, received ${amount}`,
    };
  }
  return findRoundingRefusal(amount, market);
}

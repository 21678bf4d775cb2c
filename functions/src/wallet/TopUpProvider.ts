import type { BankAccount, TopUpMethod, WalletTransactionStatus } from '@oriole/domain';

export interface TopUpRequest {
  /** The idempotency key: a repeated request with this id must not take the money again. */
  transactionId: string;
  userId: string;
  method: TopUpMethod;
  amount: number;
  currency: string;
}

export interface TopUpResult {
  /** A `pending` top-up is resolved later, through `resolveTopUp`. */
  status: WalletTransactionStatus;
  /** Identifies the payment. The same `transactionId` always gives the same value. */
  providerRef: string;
  /** The account that the customer pays a bank transfer into. */
  bankAccount: BankAccount | null;
}

/** Takes a customer's money for a wallet top-up. It never writes the wallet. */
export interface TopUpProvider {
  listMethods(currency: string): TopUpMethod[];
  startTopUp(request: TopUpRequest): Promise<TopUpResult>;
}

import { bankAccountSchema, type BankAccount, type TopUpMethod } from '@oriole/domain';
import { z } from 'zod';
import { deriveShortReference } from '../core';
import type { TopUpProvider, TopUpRequest, TopUpResult } from './TopUpProvider';

/** The platform's receiving account for each ISO 4217 currency code. */
export const bankAccountsSettingSchema = z.record(z.string().regex(/^[A-Z]{3}$/), bankAccountSchema);

/** Gives the customer an account and a reference. Staff confirm the transfer when it shows on the bank statement. */
export class BankTransferTopUpProvider implements TopUpProvider {
  constructor(private readonly accountsByCurrency: Readonly<Record<string, BankAccount>>) {}

  listMethods(currency: string): TopUpMethod[] {
    return this.accountsByCurrency[currency] ? ['bank_transfer'] : [];
  }

  async startTopUp({ transactionId, currency }: TopUpRequest): Promise<TopUpResult> {
    const bankAccount = this.accountsByCurrency[currency];
    if (!bankAccount) {
      throw new Error(`accountsByCurrency has no account for currency ${currency}`);
    }
    return { status: 'pending', providerRef: deriveShortReference('TU', transactionId), bankAccount };
  }
}

import { TOP_UP_METHODS, type BankAccount, type TopUpMethod, type WalletTransactionStatus } from '@oriole/domain';
import { getFirestore, type DocumentReference } from 'firebase-admin/firestore';
import { deriveShortReference } from '../../functions/src/core/shortReference';
import type { TopUpProvider, TopUpRequest, TopUpResult } from '../../functions/src/wallet/TopUpProvider';

const SAMPLE_BANK_ACCOUNT: BankAccount = {
  bankName: 'Harbour Bank',
  accountName: 'Oriole Delivery Ltd',
  accountNumber: '0720418836',
};

/** Lets a person try each outcome by hand: a card top-up of 13.00 or 113.00 fails, and one of 14.00 stays pending. */
const CARD_OUTCOMES_BY_LAST_TWO_DIGITS: Record<number, WalletTransactionStatus> = { 13: 'failed', 14: 'pending' };

// The selection is a document because tests and function workers are separate processes.
function getOutcomeReference(userId: string): DocumentReference {
  return getFirestore().collection('devTopUpOutcomes').doc(userId);
}

/** Selects the outcome of every later top-up by `userId`. */
export async function setFakeTopUpOutcome(userId: string, status: WalletTransactionStatus): Promise<void> {
  await getOutcomeReference(userId).set({ status });
}

function getDefaultOutcome({ method, amount }: TopUpRequest): WalletTransactionStatus {
  if (method === 'bank_transfer') {
    return 'pending';
  }
  return CARD_OUTCOMES_BY_LAST_TWO_DIGITS[Math.floor(amount / 100) % 100] ?? 'succeeded';
}

export class FakeTopUpProvider implements TopUpProvider {
  listMethods(): TopUpMethod[] {
    return [...TOP_UP_METHODS];
  }

  async startTopUp(request: TopUpRequest): Promise<TopUpResult> {
    const selection = await getOutcomeReference(request.userId).get();
    const selectedStatus: WalletTransactionStatus | undefined = selection.get('status');
    return {
      status: selectedStatus ?? getDefaultOutcome(request),
      providerRef: deriveShortReference('TU', request.transactionId),
      bankAccount: request.method === 'bank_transfer' ? SAMPLE_BANK_ACCOUNT : null,
    };
  }
}

import {
  DomainError,
  findRoundingRefusal,
  throwIfRefused,
  type CallableOutput,
  type WalletTransaction,
} from '@oriole/domain';
import { assertAccountActive } from '../account/assertAccountActive';
import {
  readMarket,
  requireData,
  runInTransaction,
  runStaffAction,
  type CallableRequest,
  type ServerContext,
  type TransactionContext,
} from '../core';
import { notifyUser } from '../notifications/notifyUser';
import { readReplayedTransaction } from './readReplayedTransaction';
import { creditWallet, debitWallet, readWallet } from './walletLedger';

export async function requestWithdrawal(
  context: ServerContext,
  { input: { transactionId: id, marketId, amount, bankAccount }, user }: CallableRequest<'requestWithdrawal'>,
): Promise<CallableOutput<'requestWithdrawal'>> {
  const market = await readMarket(context, marketId);
  throwIfRefused(findRoundingRefusal(amount, market));
  return runInTransaction(context, async (context) => {
    const replayed = await readReplayedTransaction(context, { id, userId: user.id, type: 'withdrawal' });
    if (replayed) {
      return replayed;
    }
    await assertAccountActive(context, user.id);
    const wallet = await readWallet(context, user.id, market.currency);
    return debitWallet(context, wallet, {
      id,
      type: 'withdrawal',
      amount,
      bankAccount,
      payoutStatus: 'requested',
      order: null,
      createdAt: context.clock.now(),
    });
  });
}

/** The debit stays in the history, and a refund returns the money. */
export function rejectWithdrawal(context: TransactionContext, withdrawal: WalletTransaction): void {
  const { transaction, collections, clock } = context;
  transaction.update(collections.walletTransactions.doc(withdrawal.id), { payoutStatus: 'rejected' });
  creditWallet(context, withdrawal, {
    id: `${withdrawal.id}-rejection`,
    type: 'refund',
    amount: -withdrawal.amount,
    order: null,
    createdAt: clock.now(),
  });
}

export async function resolveWithdrawal(
  context: ServerContext,
  request: CallableRequest<'resolveWithdrawal'>,
): Promise<null> {
  const { transactionId, outcome } = request.input;
  const reference = context.collections.walletTransactions.doc(transactionId);
  await runStaffAction(context, request, async (context) => {
    const withdrawal = requireData(await context.transaction.get(reference));
    const { type, payoutStatus, userId, amount, currency } = withdrawal;
    if (type !== 'withdrawal') {
      throw new DomainError('not_found', `transaction ${transactionId} has type ${type}, expected withdrawal`);
    }
    if (payoutStatus !== 'requested') {
      throw new DomainError('transaction_already_resolved', `withdrawal ${transactionId} is ${payoutStatus}`);
    }
    if (outcome === 'paid') {
      context.transaction.update(reference, { payoutStatus: 'paid' });
    } else {
      rejectWithdrawal(context, withdrawal);
    }
    notifyUser(context, userId, { type: `withdrawal_${outcome}`, createdAt: context.clock.now() });
    return { targetPath: reference.path, details: { outcome, amount: -amount, currency } };
  });
  return null;
}

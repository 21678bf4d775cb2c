import { DomainError, type AccountSettlement } from '@oriole/domain';
import {
  requireData,
  runStaffAction,
  type CallableRequest,
  type ServerContext,
  type TransactionContext,
} from '../core';
import { addDriverLedgerEntry } from '../drivers/driverLedger';
import { debitWallet, readWallet } from '../wallet/walletLedger';
import { getRetainedAccounts } from './retainedAccount';

async function settleWallet(context: TransactionContext, { id, userId, currency }: AccountSettlement): Promise<void> {
  const wallet = await readWallet(context, userId, currency);
  debitWallet(context, wallet, {
    id: `${id}-settlement`,
    type: 'withdrawal',
    amount: wallet.balance,
    payoutStatus: 'paid',
    order: null,
    createdAt: context.clock.now(),
  });
}

/** A settled debt no longer follows the phone number. A suspension still does. */
async function settleDriverLedger(
  context: TransactionContext,
  { id, userId, balance }: AccountSettlement,
): Promise<void> {
  const { transaction } = context;
  const retainedAccounts = await transaction.get(getRetainedAccounts(context).where('settlementId', '==', id));
  for (const snapshot of retainedAccounts.docs) {
    if (snapshot.data().isSuspended) {
      transaction.update(snapshot.ref, { debt: 0, settlementId: null });
    } else {
      transaction.delete(snapshot.ref);
    }
  }
  const createdAt = context.clock.now();
  addDriverLedgerEntry(context, userId, { id, type: 'settlement', amount: -balance, order: null, createdAt });
}

/** Records that staff have paid or collected the whole amount, which brings the account's balance to 0. */
export async function closeAccountSettlement(
  context: ServerContext,
  request: CallableRequest<'closeAccountSettlement'>,
): Promise<null> {
  const reference = context.collections.accountSettlements.doc(request.input.settlementId);
  await runStaffAction(context, request, async (context) => {
    const settlement = requireData(await context.transaction.get(reference));
    const { id, status, role, currency, balance, pendingTopUpAmount, pendingWithdrawalAmount } = settlement;
    if (status !== 'open') {
      throw new DomainError('transaction_already_resolved', `settlement ${id} has status ${status}`);
    }
    await (role === 'driver' ? settleDriverLedger : settleWallet)(context, settlement);
    context.transaction.update(reference, { status: 'settled' });
    return { targetPath: reference.path, details: { currency, balance, pendingTopUpAmount, pendingWithdrawalAmount } };
  });
  return null;
}

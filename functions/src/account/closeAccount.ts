import { DomainError, getWalletId, type Driver, type User } from '@oriole/domain';
import {
  deriveShortReference,
  hashPhone,
  requireData,
  runInTransaction,
  type ServerContext,
  type TransactionContext,
} from '../core';
import { rejectWithdrawal } from '../wallet/withdrawals';
import { getAccountErasures } from './accountErasure';
import { readOpenAccountItems, type OpenAccountItems } from './openAccountItems';
import { getRetainedAccounts } from './retainedAccount';

/** The settlements take over from the pending transfers, so that staff cannot pay or credit one twice. */
function openSettlements(context: TransactionContext, user: User, items: OpenAccountItems): void {
  const { transaction, collections, clock } = context;
  for (const openBalance of items.openBalances) {
    const id = getWalletId(user.id, openBalance.currency);
    transaction.create(collections.accountSettlements.doc(id), {
      ...openBalance,
      id,
      reference: deriveShortReference('AS', user.id),
      userId: user.id,
      role: items.driver ? 'driver' : 'customer',
      status: 'open',
      createdAt: clock.now(),
    });
  }
  for (const { id } of items.pendingTopUps) {
    transaction.update(collections.walletTransactions.doc(id), { status: 'failed' });
  }
  for (const withdrawal of items.pendingWithdrawals) {
    rejectWithdrawal(context, withdrawal);
  }
}

function retainDebtAndSuspension(
  context: TransactionContext,
  phoneHash: string,
  { userId, marketId, status }: Driver,
  { openBalances }: OpenAccountItems,
): void {
  const owed = openBalances.find(({ balance }) => balance < 0);
  if (owed || status === 'suspended') {
    context.transaction.set(getRetainedAccounts(context).doc(phoneHash), {
      phoneHash,
      formerUserId: userId,
      marketId,
      isSuspended: status === 'suspended',
      debt: owed ? -owed.balance : 0,
      settlementId: owed ? getWalletId(userId, owed.currency) : null,
    });
  }
}

/** A draft application is in no staff queue and gets no offers. The document remains for its ledger. */
function resetDriver({ transaction, collections }: TransactionContext, driverId: string): void {
  transaction.update(collections.drivers.doc(driverId), {
    status: 'pending',
    applicationState: 'draft',
    vehicleTypeId: null,
    plate: '',
    plateKey: '',
    reviewReason: null,
    docs: [],
    online: false,
    submittedAt: null,
  });
  transaction.delete(collections.driverLocations.doc(driverId));
}

/**
 * The atomic part of a deletion: it ends the user's access, records what is still owed, and registers the erasure
 * of everything else. It changes nothing for an account that is already deleted.
 */
export function closeAccount(context: ServerContext, userId: string): Promise<void> {
  const userReference = context.collections.users.doc(userId);
  return runInTransaction(context, async (context) => {
    const { transaction } = context;
    const user = requireData(await transaction.get(userReference));
    if (user.status === 'deleted') {
      return;
    }
    const items = await readOpenAccountItems(context, user);
    if (items.hasActiveOrder) {
      throw new DomainError('account_has_active_order', `user ${userId} has an active order`);
    }

    openSettlements(context, user, items);
    if (items.driver) {
      retainDebtAndSuspension(context, hashPhone(context, user.phone), items.driver, items);
      resetDriver(context, userId);
    }
    transaction.update(userReference, { status: 'deleted', name: '', phone: '' });
    transaction.create(getAccountErasures(context).doc(userId), {
      userId,
      role: items.driver ? 'driver' : 'customer',
      lastErasedOrderId: null,
    });
  });
}

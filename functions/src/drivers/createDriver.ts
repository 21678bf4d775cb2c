import type { Driver } from '@oriole/domain';
import { getRetainedAccounts, type RetainedAccount } from '../account/retainedAccount';
import type { TransactionContext } from '../core';
import { addDriverLedgerEntry } from './driverLedger';

type NewDriver = Pick<Driver, 'userId' | 'marketId' | 'createdAt'>;

/** Moves the debt between the two ledgers, and closes its settlement so that staff do not collect it twice. */
function transferDebt(context: TransactionContext, retained: RetainedAccount, { userId, createdAt }: NewDriver): void {
  if (retained.settlementId === null) {
    return;
  }
  const posting = { id: retained.settlementId, type: 'settlement', order: null, createdAt } as const;
  addDriverLedgerEntry(context, retained.formerUserId, { ...posting, amount: retained.debt });
  addDriverLedgerEntry(context, userId, { ...posting, amount: -retained.debt });
  context.transaction.update(context.collections.accountSettlements.doc(retained.settlementId), { status: 'settled' });
}

/** Creates `drivers/{userId}`. A debt or suspension in `retained` passes to the new driver. */
export function createDriver(
  context: TransactionContext,
  newDriver: NewDriver,
  retained: RetainedAccount | null,
): void {
  const driver: Driver = {
    ...newDriver,
    // A debt is in the currency of the former market.
    marketId: retained?.marketId ?? newDriver.marketId,
    vehicleTypeId: null,
    plate: '',
    plateKey: '',
    status: retained?.isSuspended ? 'suspended' : 'pending',
    applicationState: 'draft',
    reviewReason: null,
    docs: [],
    training: null,
    online: false,
    activeOrderId: null,
    rating: null,
    ratingCount: 0,
    balance: 0,
    submittedAt: null,
  };
  context.transaction.create(context.collections.drivers.doc(driver.userId), driver);
  if (retained) {
    transferDebt(context, retained, newDriver);
    context.transaction.delete(getRetainedAccounts(context).doc(retained.phoneHash));
  }
}

import { collectionPaths, type Driver } from '@oriole/domain';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { getRetainedAccountReference, type RetainedAccount } from '../account/retainedAccount';
import { addDriverLedgerEntry } from './driverLedger';

type NewDriver = Pick<Driver, 'userId' | 'marketId' | 'createdAt'>;

/** Moves the debt between the two ledgers, and closes its settlement so that staff do not collect it twice. */
function transferDebt(transaction: Transaction, retained: RetainedAccount, { userId, createdAt }: NewDriver): void {
  if (retained.settlementId === null) {
    return;
  }
  const posting = { id: retained.settlementId, type: 'settlement', order: null, createdAt } as const;
  addDriverLedgerEntry(transaction, retained.formerUserId, { ...posting, amount: retained.debt });
  addDriverLedgerEntry(transaction, userId, { ...posting, amount: -retained.debt });
  const settlement = getFirestore().collection(collectionPaths.accountSettlements).doc(retained.settlementId);
  transaction.update(settlement, { status: 'settled' });
}

/** Creates `drivers/{userId}`. A debt or suspension in `retained` passes to the new driver. */
export function createDriver(transaction: Transaction, newDriver: NewDriver, retained: RetainedAccount | null): void {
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
  transaction.create(getFirestore().collection(collectionPaths.drivers).doc(driver.userId), driver);
  if (retained) {
    transferDebt(transaction, retained, newDriver);
    transaction.delete(getRetainedAccountReference(retained.phoneHash));
  }
}

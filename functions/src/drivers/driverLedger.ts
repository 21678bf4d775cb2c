import { collectionPaths, type DriverLedgerEntry, type Order } from '@oriole/domain';
import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';

export interface DriverLedgerPosting extends Pick<DriverLedgerEntry, 'id' | 'type' | 'amount' | 'createdAt'> {
  order: Pick<Order, 'id' | 'reference'> | null;
}

/** Stores the entry and adds its signed amount to `Driver.balance`. A repeated `id` fails the commit. */
export function addDriverLedgerEntry(
  transaction: Transaction,
  driverId: string,
  { order, ...posting }: DriverLedgerPosting,
): void {
  if (posting.amount === 0) {
    return;
  }
  const entry: DriverLedgerEntry = { ...posting, orderId: order?.id ?? null, orderReference: order?.reference ?? null };
  const firestore = getFirestore();
  transaction.create(firestore.collection(collectionPaths.driverLedgerEntries(driverId)).doc(entry.id), entry);
  transaction.update(firestore.collection(collectionPaths.drivers).doc(driverId), {
    balance: FieldValue.increment(entry.amount),
  });
}

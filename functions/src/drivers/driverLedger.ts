import type { DriverLedgerEntry, Order } from '@oriole/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { TransactionContext } from '../core';

export interface DriverLedgerPosting extends Pick<DriverLedgerEntry, 'id' | 'type' | 'amount' | 'createdAt'> {
  order: Pick<Order, 'id' | 'reference'> | null;
}

/** Stores the entry and adds its signed amount to `Driver.balance`. A repeated `id` fails the commit. */
export function addDriverLedgerEntry(
  { transaction, collections }: TransactionContext,
  driverId: string,
  { order, ...posting }: DriverLedgerPosting,
): void {
  if (posting.amount === 0) {
    return;
  }
  const entry: DriverLedgerEntry = { ...posting, orderId: order?.id ?? null, orderReference: order?.reference ?? null };
  transaction.create(collections.driverLedgerEntries(driverId).doc(entry.id), entry);
  transaction.update(collections.drivers.doc(driverId), { balance: FieldValue.increment(entry.amount) });
}

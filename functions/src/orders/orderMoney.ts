import { sumAmounts, type EpochMs, type MoneyMovements, type Order } from '@oriole/domain';
import type { TransactionContext } from '../core';
import { addDriverLedgerEntry } from '../drivers/driverLedger';
import { creditWallet } from '../wallet/walletLedger';

/** The order event that moves the money. The ids of the postings derive from it, so it cannot post twice. */
interface PostingCause {
  eventId: string;
  createdAt: EpochMs;
}

export function getPostingId(orderId: string, eventId: string, type: string): string {
  return `${orderId}-${eventId}-${type}`;
}

/** Posts the movements of any event after placement, and returns the order's new `refundedAmount`. */
export function postMovements(
  context: TransactionContext,
  order: Order,
  { wallet, ledger }: MoneyMovements,
  { eventId, createdAt }: PostingCause,
): Pick<Order, 'refundedAmount'> {
  for (const movement of wallet) {
    const posting = { ...movement, id: getPostingId(order.id, eventId, movement.type), order, createdAt };
    creditWallet(context, { userId: order.customerId, currency: order.currency }, posting);
  }
  for (const movement of ledger) {
    if (order.driverId === null) {
      throw new Error(`order ${order.id} has no driverId for a ledger entry of type ${movement.type}`);
    }
    const posting = { ...movement, id: getPostingId(order.id, eventId, movement.type), order, createdAt };
    addDriverLedgerEntry(context, order.driverId, posting);
  }
  const refunds = wallet.filter(({ type }) => type === 'refund').map(({ amount }) => amount);
  return { refundedAmount: order.refundedAmount + sumAmounts(refunds) };
}

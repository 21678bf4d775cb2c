import { calculateWalletCharge } from '../booking/booking';
import type { Refusal } from '../common/errors';
import type { DriverLedgerEntryType } from '../driver/driver';
import type { JobAction } from '../job/jobAction';
import { getCashDue } from '../job/jobProgress';
import type { Market } from '../market/market';
import { findRoundingRefusal } from '../market/money';
import type { Order, Stop } from '../order/order';
import type { WalletTransactionType } from '../wallet/wallet';

/** What one order event does to the customer's wallet and the driver's ledger. Amounts are signed, and never 0. */
export interface MoneyMovements {
  wallet: { type: WalletTransactionType; amount: number }[];
  ledger: { type: DriverLedgerEntryType; amount: number }[];
}

/** What staff grant when they cancel an order after pickup. */
export interface CancellationTerms {
  refundAmount: number;
  driverPay: number;
}

type PaidOrder = Pick<Order, 'paymentMethod' | 'purchaseRequest' | 'total'>;
type CancelledOrder = PaidOrder & Pick<Order, 'pickedUpAt' | 'driverEarning'>;

function createMovements({ wallet = [], ledger = [] }: Partial<MoneyMovements>): MoneyMovements {
  return {
    wallet: wallet.filter(({ amount }) => amount !== 0),
    ledger: ledger.filter(({ amount }) => amount !== 0),
  };
}

export function getPlacementMovements(order: PaidOrder): MoneyMovements {
  return createMovements({ wallet: [{ type: 'charge', amount: -calculateWalletCharge(order, order.total) }] });
}

/** For an order that ends before pickup, whether cancelled or unmatched. */
export function getFullRefundMovements(order: PaidOrder): MoneyMovements {
  return createMovements({ wallet: [{ type: 'refund', amount: calculateWalletCharge(order, order.total) }] });
}

export function getCodMovements(amount: number): MoneyMovements {
  return createMovements({
    wallet: [{ type: 'cod_payout', amount }],
    ledger: [{ type: 'cod_collected', amount: -amount }],
  });
}

/** `stop` is the stop at which the driver took the action. */
export function getJobActionMovements(order: PaidOrder, stop: Stop, action: JobAction<unknown>): MoneyMovements {
  const cashDue = getCashDue(order, stop);
  switch (action.type) {
    case 'pick_up': {
      const cost = action.purchase?.cost ?? 0;
      return createMovements({
        wallet: [{ type: 'refund', amount: (order.purchaseRequest?.budget ?? 0) - cost }],
        ledger: [
          { type: 'cash_fare', amount: -cashDue },
          { type: 'purchase', amount: cost },
        ],
      });
    }
    case 'complete_stop':
      return getCodMovements(cashDue);
    case 'arrive':
    case 'fail_stop':
      return createMovements({});
  }
}

export function getCompletionMovements({ driverEarning }: Pick<Order, 'driverEarning'>): MoneyMovements {
  return createMovements({ ledger: [{ type: 'earning', amount: driverEarning ?? 0 }] });
}

/** Before pickup the refund is complete and `terms` do not apply. */
export function getStaffCancellationMovements(order: CancelledOrder, terms: CancellationTerms): MoneyMovements {
  if (order.pickedUpAt === null) {
    return getFullRefundMovements(order);
  }
  return createMovements({
    wallet: [{ type: 'refund', amount: terms.refundAmount }],
    ledger: [{ type: 'cancellation_pay', amount: terms.driverPay }],
  });
}

function findLimitRefusal(fieldPath: keyof CancellationTerms, amount: number, limit: number): Refusal | null {
  if (amount <= limit) {
    return null;
  }
  return {
    code: 'amount_out_of_range',
    message: `${fieldPath} must be at most ${limit}, received ${amount}`,
    details: { fieldPath, limit },
  };
}

export function findCancellationTermsRefusal(
  order: CancelledOrder,
  { refundAmount, driverPay }: CancellationTerms,
  market: Pick<Market, 'roundingUnit'>,
): Refusal | null {
  if (order.pickedUpAt === null) {
    return null;
  }
  return (
    findLimitRefusal('refundAmount', refundAmount, order.total) ??
    findLimitRefusal('driverPay', driverPay, order.driverEarning ?? 0) ??
    findRoundingRefusal(refundAmount, market) ??
    findRoundingRefusal(driverPay, market)
  );
}

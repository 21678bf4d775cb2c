import type { Refusal } from '../common/errors';
import type { Driver } from '../driver/driver';
import type { Market } from '../market/market';
import type { Order } from '../order/order';

type CashFields = Pick<Order, 'paymentMethod' | 'total' | 'codAmount'>;

/** All the cash that the driver collects on the job: a cash fare and cash on delivery. */
export function getCashToCollect({ paymentMethod, total, codAmount }: CashFields): number {
  return (paymentMethod === 'cash' ? total : 0) + (codAmount ?? 0);
}

/** Whether the driver may take the order. It is checked when an offer is sent and again when it is accepted. */
export function findAssignmentRefusal(
  driver: Pick<Driver, 'userId' | 'status' | 'online' | 'activeOrderId' | 'balance'>,
  order: CashFields,
  { maxDriverCashBalance }: Pick<Market, 'maxDriverCashBalance'>,
): Refusal | null {
  if (driver.status !== 'approved') {
    return { code: 'driver_not_approved', message: `driver ${driver.userId} has status ${driver.status}` };
  }
  if (driver.activeOrderId !== null) {
    return { code: 'driver_has_active_job', message: `driver ${driver.userId} holds order ${driver.activeOrderId}` };
  }
  if (!driver.online) {
    return { code: 'offer_expired', message: `driver ${driver.userId} is offline` };
  }
  const cashToCollect = getCashToCollect(order);
  const debtAfterJob = cashToCollect - driver.balance;
  if (cashToCollect > 0 && debtAfterJob > maxDriverCashBalance) {
    return {
      code: 'driver_cash_limit_reached',
      message: `driver ${driver.userId} would owe ${debtAfterJob}, above maxDriverCashBalance ${maxDriverCashBalance}`,
      details: { limit: maxDriverCashBalance },
    };
  }
  return null;
}

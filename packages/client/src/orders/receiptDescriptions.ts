import { SECOND_MS, sumCodAmounts, type Job, type Order, type Stop } from '@oriole/domain';
import type { TFunction } from 'i18next';
import { joinDetails } from '../formatting';
import type { DescriptionContext } from './trackingDescriptions';

/** The title of a receipt: `Delivered in 45 min`, `Order cancelled`, and so on. */
export function describeOutcome(order: Order, { t, formatters }: DescriptionContext): string {
  if (order.state === 'unmatched') {
    return t('tracking.unmatched.title');
  }
  if (order.state === 'cancelled') {
    return t(order.cancelledBy === 'staff' ? 'orders.outcome.cancelledByStaff' : 'orders.outcome.cancelled');
  }
  const failedCount = order.stopSummaries.filter(({ status }) => status === 'failed').length;
  if (failedCount > 0) {
    return t('orders.outcome.returned', { count: failedCount });
  }
  if (order.scheduledAt !== null || order.endedAt === null) {
    return t('catalog.orderStates.completed');
  }
  const duration = formatters.formatDuration((order.endedAt - order.createdAt) / SECOND_MS);
  return t('orders.outcome.delivered', { duration });
}

/** `Paid by wallet`, `Refunded`, and so on. */
export function describePayment(order: Order, t: TFunction): string {
  if (order.paymentMethod === 'cash') {
    if (order.pickedUpAt !== null) {
      return t('orders.payment.paidInCash');
    }
    return t(order.endedAt === null ? 'orders.payment.cashDue' : 'orders.payment.notCharged');
  }
  if (order.endedAt === null) {
    return t('orders.payment.held');
  }
  return t(order.pickedUpAt === null ? 'orders.payment.refunded' : 'orders.payment.paidByWallet');
}

/** `Arrived 10:12 am · Done 10:14 am` */
export function describeStopTimes({ arrivedAt, doneAt }: Stop, { t, formatters }: DescriptionContext): string {
  return joinDetails(
    arrivedAt !== null && t('orders.receipt.arrivedAt', { time: formatters.formatTime(arrivedAt) }),
    doneAt !== null && t('orders.receipt.doneAt', { time: formatters.formatTime(doneAt) }),
  );
}

/** The money that moved besides the fare: a purchase, refunds and cash on delivery. */
export function listOtherAmounts(
  { order, stops }: Job,
  { t, formatters }: DescriptionContext,
): { label: string; value: string }[] {
  const deliveredStops = stops.filter(({ doneAt, failure }) => doneAt !== null && !failure);
  const rows = [
    { label: t('orders.receipt.purchaseCost'), amount: order.purchase?.cost ?? 0 },
    { label: t('orders.receipt.refundedAmount'), amount: order.refundedAmount },
    { label: t('orders.receipt.codCollected'), amount: sumCodAmounts(deliveredStops) ?? 0 },
  ];
  return rows
    .filter(({ amount }) => amount > 0)
    .map(({ label, amount }) => ({ label, value: formatters.formatAmount(amount) }));
}

import type { Formatters } from '@oriole/client/formatting';
import { countDropoffs, formatAmountInput, type EpochMs, type Market, type Order } from '@oriole/domain';

type Cell = string | number;

/** Headers and codes are not translated, so that a spreadsheet or a script reads every export alike. */
export function createOrderCsvRows(
  orders: readonly Order[],
  market: Market,
  { formatPattern }: Pick<Formatters, 'formatPattern'>,
): Cell[][] {
  const formatTime = (time: EpochMs | null): string =>
    time === null ? '' : formatPattern(time, 'yyyy-MM-dd HH:mm:ss');
  const formatAmount = (amount: number | null): string =>
    amount === null ? '' : formatAmountInput(amount, market.roundingUnit);

  const columns: Record<string, (order: Order) => Cell | null | undefined> = {
    reference: (order) => order.reference,
    state: (order) => order.state,
    placed_at: (order) => formatTime(order.createdAt),
    scheduled_at: (order) => formatTime(order.scheduledAt),
    picked_up_at: (order) => formatTime(order.pickedUpAt),
    ended_at: (order) => formatTime(order.endedAt),
    time_zone: () => market.timeZone,
    customer: (order) => order.customerName,
    driver: (order) => order.driver?.name,
    plate: (order) => order.driver?.plate,
    vehicle: (order) => order.vehicleName.en,
    pickup: (order) => order.stopSummaries[0]?.title,
    last_dropoff: (order) => order.stopSummaries.findLast(({ kind }) => kind === 'dropoff')?.title,
    dropoff_count: (order) => countDropoffs(order.stopSummaries),
    distance_m: (order) => order.distanceM,
    match_duration_s: (order) => order.matchDurationS,
    payment_method: (order) => order.paymentMethod,
    currency: (order) => order.currency,
    subtotal: (order) => formatAmount(order.fareSubtotal),
    promo_code: (order) => order.promoCode,
    discount: (order) => formatAmount(order.discount),
    total: (order) => formatAmount(order.total),
    refunded: (order) => formatAmount(order.refundedAmount),
    cash_on_delivery: (order) => formatAmount(order.codAmount),
    driver_earning: (order) => formatAmount(order.state === 'completed' ? order.driverEarning : null),
    cancelled_by: (order) => order.cancelledBy,
    cancel_reason: (order) => order.cancelReason,
  };

  return [
    Object.keys(columns),
    ...orders.map((order) => Object.values(columns).map((getCell) => getCell(order) ?? '')),
  ];
}

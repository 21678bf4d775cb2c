import { HOUR_MS, MINUTE_MS, type EpochMs } from '../common/time';
import { isStopLate } from './arrivalEstimates';
import { ORDER_ALERTS, type Order, type OrderAlert, type Stop } from './order';
import { getRentalEndAt } from './rental';

/** Staff dismiss these. The other alerts describe a current condition, and the server clears them when it ends. */
export const DISMISSIBLE_ORDER_ALERTS: readonly OrderAlert[] = [
  'unmatched',
  'refused_action',
  'driver_suspended',
  'implausible_timestamp',
];

/** An unmatched order stays on the live board this long. */
export const UNMATCHED_ALERT_LIFETIME_MS = HOUR_MS;

/** Longer than a tunnel or a car park takes, so that staff see only lasting silence. */
export const STALE_LOCATION_ALERT_MS = 2 * MINUTE_MS;

const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;
const MAX_PLAUSIBLE_OFFLINE_MS = 4 * HOUR_MS;

/** Returns `alerts` with each alert in `changes` raised (true) or cleared (false). */
export function updateAlerts(
  alerts: readonly OrderAlert[],
  changes: Partial<Record<OrderAlert, boolean>>,
): OrderAlert[] {
  return ORDER_ALERTS.filter((alert) => changes[alert] ?? alerts.includes(alert));
}

/** During an hourly rental the customer sets the pace, so no stop is late until the rented time is over. */
export function isJobLate(order: Pick<Order, 'hours' | 'pickedUpAt'>, currentStop: Stop, now: EpochMs): boolean {
  const rentalEndAt = getRentalEndAt(order);
  const isWithinRental = rentalEndAt !== null && now < rentalEndAt;
  return !isWithinRental && isStopLate(currentStop, now);
}

/** True when a driver's timestamp is in the future, before the job's previous step, or hours old. */
export function isImplausibleTimestamp(occurredAt: EpochMs, previousStepAt: EpochMs, receivedAt: EpochMs): boolean {
  return (
    occurredAt > receivedAt + CLOCK_TOLERANCE_MS ||
    occurredAt < previousStepAt - CLOCK_TOLERANCE_MS ||
    occurredAt < receivedAt - MAX_PLAUSIBLE_OFFLINE_MS
  );
}

import { HOUR_MS, type EpochMs } from '../common/time';
import type { Order } from './order';

/** An hourly rental runs from the pickup. Null for any other order, and before the pickup. */
export function getRentalEndAt({ hours, pickedUpAt }: Pick<Order, 'hours' | 'pickedUpAt'>): EpochMs | null {
  return hours === null || pickedUpAt === null ? null : pickedUpAt + hours * HOUR_MS;
}

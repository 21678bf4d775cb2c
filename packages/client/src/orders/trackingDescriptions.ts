import {
  countDropoffs,
  findCurrentStop,
  getRentalEndAt,
  getStopStatus,
  isStopLate,
  SECOND_MS,
  STALE_POSITION_MS,
  type EpochMs,
  type Job,
  type Order,
  type Proof,
  type Stop,
} from '@oriole/domain';
import type { TFunction } from 'i18next';
import { joinDetails, type Formatters } from '../formatting';

export interface DescriptionContext {
  t: TFunction;
  formatters: Formatters;
}

export interface Headline {
  title: string;
  subtitle: string;
}

/** What is happening now, for an order that a driver holds. `arrivals` comes from `estimateStopArrivals`. */
export function describeJobProgress(
  { stops }: Job,
  arrivals: readonly EpochMs[],
  now: EpochMs,
  { t, formatters }: DescriptionContext,
): Headline {
  const stop = findCurrentStop(stops);
  if (!stop) {
    return { title: t('catalog.orderStates.completed'), subtitle: '' };
  }
  const values = {
    duration: formatters.formatDuration(((arrivals[stop.seq] ?? now) - now) / SECOND_MS),
    number: stop.seq,
    dropoffCount: countDropoffs(stops),
  };
  const phase = stop.arrivedAt === null ? 'driving' : 'arrived';
  return {
    title: t(`tracking.progress.${stop.kind}.${phase}.title`, values),
    subtitle: t(`tracking.progress.${stop.kind}.${phase}.subtitle`, values),
  };
}

export function isJobLate({ order, stops }: Job, now: EpochMs): boolean {
  const stop = findCurrentStop(stops);
  return order.alerts.includes('late') || (stop !== null && isStopLate(stop, now));
}

/** "Last updated 45s ago" once the position is stale, otherwise null. */
export function describeStalePosition(
  capturedAt: EpochMs,
  now: EpochMs,
  { t, formatters }: DescriptionContext,
): string | null {
  if (now - capturedAt <= STALE_POSITION_MS) {
    return null;
  }
  const seconds = Math.floor((now - capturedAt) / SECOND_MS);
  return seconds < 120
    ? t('tracking.lastUpdatedSeconds', { seconds })
    : t('tracking.lastUpdated', { duration: formatters.formatDuration(seconds) });
}

/** The time left of an hourly rental, or null when the order is not one or has not been picked up. */
export function describeRentalTime(order: Order, now: EpochMs, { t, formatters }: DescriptionContext): string | null {
  const endAt = getRentalEndAt(order);
  if (endAt === null) {
    return null;
  }
  const duration = formatters.formatDuration((endAt - now) / SECOND_MS);
  return endAt > now ? t('tracking.rentalTimeLeft', { duration }) : t('tracking.rentalEnded');
}

/** How far the driver is along the way to each stop, from 0 to 1. */
export function listStopProgress(stops: readonly Stop[], arrivals: readonly EpochMs[], now: EpochMs): number[] {
  const currentStop = findCurrentStop(stops);
  return stops.map((stop) => {
    if (stop.arrivedAt !== null) {
      return 1;
    }
    if (stop !== currentStop || !stop.leg?.durationS) {
      return 0;
    }
    const remainingS = ((arrivals[stop.seq] ?? now) - now) / SECOND_MS;
    return Math.max(0, 1 - remainingS / stop.leg.durationS);
  });
}

/** One line about a stop: its outcome, or what is still to do there. */
export function describeStop(stop: Stop, proof: Proof | undefined, { t, formatters }: DescriptionContext): string {
  const cashAmount = stop.codAmount === null ? null : formatters.formatAmount(stop.codAmount);
  if (stop.failure) {
    return t('tracking.stop.failed', { reason: t(`catalog.failureReasons.${stop.failure.reason}`) });
  }
  if (stop.doneAt !== null) {
    const isSigned = proof?.signatureUrl && proof.signerName;
    return joinDetails(
      isSigned ? t('tracking.stop.signedBy', { name: proof.signerName }) : t(`tracking.stop.done.${stop.kind}`),
      cashAmount && t('tracking.stop.collected', { amount: cashAmount }),
    );
  }
  const contact = stop.kind === 'return' ? t('catalog.stopKinds.return') : stop.contactName;
  return joinDetails(
    getStopStatus(stop) === 'arrived' ? t('tracking.stop.driverHere') : contact,
    cashAmount && t('tracking.stop.collect', { amount: cashAmount }),
    stop.requestedDeliveryAt !== null &&
      t('tracking.stop.requestedFor', { time: formatters.formatTime(stop.requestedDeliveryAt) }),
  );
}

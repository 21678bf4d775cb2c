import { getSearchRadiusM, MATCHING_TIMEOUT_MS, type Order } from '@oriole/domain';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../core';
import { formatCountdown } from '../formatting';

export interface MatchingProgress {
  remainingMs: number;
  /** `4:42 left` */
  timeLeft: string;
  subtitle: string;
  /** What happens to the money when no driver accepts. */
  paymentNote: string;
}

export function useMatchingProgress(order: Order): MatchingProgress {
  const { t } = useTranslation();
  const now = useServerTime();
  const elapsedMs = Math.max(0, now - (order.matchingStartedAt ?? now));
  const remainingMs = Math.max(0, MATCHING_TIMEOUT_MS - elapsedMs);

  return {
    remainingMs,
    timeLeft: t('tracking.matching.timeLeft', { time: formatCountdown(remainingMs) }),
    subtitle:
      order.matchingAttempt > 1
        ? t('tracking.matching.rematch')
        : t('tracking.matching.subtitle', { radiusKm: getSearchRadiusM(elapsedMs) / 1000 }),
    paymentNote: t(order.paymentMethod === 'wallet' ? 'tracking.matching.refundNote' : 'tracking.matching.cashNote'),
  };
}

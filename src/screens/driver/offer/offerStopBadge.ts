import { getStopBadge, type StopBadgeProps } from '@/components';

export function getOfferStopBadge(seq: number): StopBadgeProps {
  return getStopBadge({ kind: seq === 0 ? 'pickup' : 'dropoff', seq });
}

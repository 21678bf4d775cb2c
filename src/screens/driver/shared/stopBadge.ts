import type { Stop, StopStatus } from '@oriole/domain';
import type { StopBadgeProps } from '@/components';

export function getStopBadge(
  { kind, seq }: Pick<Stop, 'kind' | 'seq'>,
  status: StopStatus = 'pending',
): StopBadgeProps {
  return { kind, number: seq, status: status === 'arrived' ? 'pending' : status };
}

export function getOfferStopBadge(seq: number): StopBadgeProps {
  return getStopBadge({ kind: seq === 0 ? 'pickup' : 'dropoff', seq });
}

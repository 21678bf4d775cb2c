import type { Stop, StopStatus } from '@oriole/domain';
import type { StopBadgeProps } from './StopBadge';

export function getStopBadge(
  { kind, seq }: Pick<Stop, 'kind' | 'seq'>,
  status: StopStatus = 'pending',
): StopBadgeProps {
  return { kind, number: seq, status: status === 'arrived' ? 'pending' : status };
}

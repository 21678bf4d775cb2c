import type { StopKind, StopStatus } from '@oriole/domain';
import type { StopBadgeProps } from '@/components';

export function getStopBadge(kind: StopKind, seq: number, status: StopStatus): StopBadgeProps {
  return { kind, number: seq, status: status === 'arrived' ? 'pending' : status };
}

import { SECOND_MS } from '@oriole/domain';
import type { ReactElement } from 'react';
import { ProgressBar } from './ProgressBar';

interface DrainingBarProps {
  remainingMs: number;
  totalMs: number;
  label: string;
  className?: string;
}

/** A countdown that drains smoothly when `remainingMs` is updated once a second. */
export function DrainingBar({ remainingMs, totalMs, ...props }: DrainingBarProps): ReactElement {
  return <ProgressBar progress={remainingMs / totalMs} transitionMs={SECOND_MS} {...props} />;
}

import { clsx } from 'clsx';
import type { ReactElement } from 'react';

interface ProgressBarProps {
  label: string;
  /** 0 to 1. */
  progress: number;
  className?: string;
}

export function ProgressBar({ label, progress, className }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <div
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      className={clsx('h-progress-bar overflow-hidden rounded-pill bg-hairline', className)}
    >
      <div className="h-full rounded-pill bg-brand transition-[width] duration-500" style={{ width: `${percent}%` }} />
    </div>
  );
}

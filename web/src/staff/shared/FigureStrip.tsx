import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Skeleton } from '../../components';

export interface Figure {
  label: string;
  /** Undefined while it loads. */
  value: string | undefined;
  detail?: string;
  isAlarming?: boolean;
}

export function FigureStrip({ figures, className }: { figures: readonly Figure[]; className: string }): ReactElement {
  return (
    <dl className={clsx('flex shrink-0 flex-wrap divide-x', className)}>
      {figures.map(({ label, value, detail, isAlarming }) => (
        <div key={label} className="flex-1 px-4 xl:px-desktop-gutter py-3">
          <dt className="text-caption font-medium text-muted">{label}</dt>
          <dd className="flex flex-wrap items-baseline gap-x-2 tabular-nums">
            {value === undefined ? (
              <Skeleton className="mt-1.5 h-6 w-20" />
            ) : (
              <span className="text-title">{value}</span>
            )}
            <span className={clsx('text-caption font-medium', isAlarming ? 'text-error' : 'text-muted')}>{detail}</span>
          </dd>
        </div>
      ))}
    </dl>
  );
}

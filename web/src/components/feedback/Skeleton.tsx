import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** `className` gives the size. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <div className={clsx('animate-pulse rounded-inset bg-hairline/70', className)} />;
}

/** Announces the skeletons inside it as one loading state. */
export function SkeletonGroup({ className, children }: { className?: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <div role="status" aria-label={t('common.loading')} className={className}>
      {children}
    </div>
  );
}

export function SkeletonList({ rowCount = 4, className }: { rowCount?: number; className?: string }): ReactElement {
  return (
    <SkeletonGroup className={className}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <div key={rowIndex} className="flex items-center gap-4 py-4">
          <Skeleton className="size-10 !rounded-pill" />
          <div className="flex-1 space-y-2">
            <Skeleton className="h-4 w-2/5" />
            <Skeleton className="h-3 w-3/5" />
          </div>
          <Skeleton className="h-4 w-16" />
        </div>
      ))}
    </SkeletonGroup>
  );
}

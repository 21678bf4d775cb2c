import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';

export interface Fact {
  label: string;
  /** A fact without a value is left out. */
  value: ReactNode;
}

export function FactList({ facts, className }: { facts: readonly Fact[]; className?: string }): ReactElement {
  return (
    <dl className={clsx('space-y-1.5', className)}>
      {facts
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <div key={label} className="flex items-baseline justify-between gap-4">
            <dt className="max-w-[65%] shrink-0 text-secondary">{label}</dt>
            <dd className="min-w-0 break-words text-right font-medium tabular-nums">{value}</dd>
          </div>
        ))}
    </dl>
  );
}

/** The facts to check before confirming a dialog. */
export function FactCard({ facts }: { facts: readonly Fact[] }): ReactElement {
  return <FactList facts={facts} className="rounded-inset bg-surface p-4" />;
}

import { clsx } from 'clsx';
import type { ReactElement } from 'react';

export function Avatar({ name, className }: { name: string; className?: string }): ReactElement {
  const initials = name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('');
  return (
    <span
      aria-hidden
      className={clsx(
        'flex size-10 shrink-0 items-center justify-center rounded-pill bg-banner font-bold uppercase text-accent dark:bg-dark-secondary dark:text-inverse',
        className,
      )}
    >
      {initials}
    </span>
  );
}

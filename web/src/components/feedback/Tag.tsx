import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconSource } from '../controls/Icon';

export const TONE_CLASSES = {
  neutral: 'bg-surface-muted text-secondary',
  warning: 'bg-banner text-accent',
  success: 'bg-success-background text-success',
  error: 'bg-error-background text-error',
  inverse: 'bg-foreground text-inverse',
};
export type Tone = keyof typeof TONE_CLASSES;

interface TagProps {
  tone?: Tone;
  icon?: IconSource;
  className?: string;
  children: ReactNode;
}

export function Tag({ tone = 'neutral', icon, className, children }: TagProps): ReactElement {
  return (
    <span
      className={clsx(
        'inline-flex min-h-tag shrink-0 items-center gap-1 whitespace-nowrap rounded-pill px-2.5 text-caption font-semibold tabular-nums',
        TONE_CLASSES[tone],
        className,
      )}
    >
      {icon && <Icon icon={icon} size="xs" />}
      {children}
    </span>
  );
}

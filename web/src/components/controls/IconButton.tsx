import { clsx } from 'clsx';
import type { ComponentProps, ReactElement } from 'react';
import { Icon, type IconSource } from './Icon';

const VARIANT_CLASSES = {
  muted: 'size-10 bg-surface-muted text-foreground hover:bg-hairline',
  plain:
    'size-10 text-secondary hover:bg-surface-muted hover:text-foreground dark:text-dark-muted dark:hover:bg-dark-secondary dark:hover:text-inverse',
  primary: 'size-12 bg-brand text-on-brand hover:brightness-95',
  floating: 'size-12 bg-background text-foreground shadow-floating hover:bg-surface-muted',
};

interface IconButtonProps extends Omit<ComponentProps<'button'>, 'children'> {
  icon: IconSource;
  label: string;
  variant?: keyof typeof VARIANT_CLASSES;
}

export function IconButton({
  icon,
  label,
  variant = 'muted',
  className,
  ...buttonProps
}: IconButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx(
        'inline-flex shrink-0 items-center justify-center rounded-pill transition active:scale-95',
        'disabled:pointer-events-none disabled:opacity-40',
        VARIANT_CLASSES[variant],
        className,
      )}
      {...buttonProps}
    >
      <Icon icon={icon} />
    </button>
  );
}

import { clsx } from 'clsx';
import type { ComponentProps, MouseEvent, ReactElement } from 'react';
import { Link, type LinkProps } from 'react-router';
import { Spinner } from '../feedback/Spinner';
import { Icon, type IconSource } from './Icon';

const VARIANT_CLASSES = {
  primary: 'bg-brand text-on-brand hover:brightness-95',
  inverse: 'bg-foreground text-inverse hover:bg-dark-secondary',
  secondary: 'bg-secondary text-foreground hover:brightness-95 dark:bg-dark-secondary dark:text-inverse',
  outline: 'border bg-background text-foreground hover:bg-surface-muted',
  destructive: 'bg-error-background text-error hover:brightness-95',
  ghost: 'text-accent hover:bg-surface-selected dark:text-brand dark:hover:bg-dark-secondary',
};

const SIZE_CLASSES = {
  large: 'min-h-button px-6 text-body font-bold',
  regular: 'min-h-button-compact min-w-24 px-5 text-body-small font-semibold',
  small: 'min-h-chip px-4 text-body-small font-semibold',
};

interface ButtonStyle {
  variant?: keyof typeof VARIANT_CLASSES;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconSource;
  className?: string;
}

function getButtonClasses({ variant = 'primary', size = 'regular', className }: ButtonStyle): string {
  return clsx(
    'inline-flex items-center justify-center gap-2 whitespace-nowrap rounded-pill transition active:scale-[0.98]',
    'disabled:pointer-events-none disabled:opacity-40',
    VARIANT_CLASSES[variant],
    SIZE_CLASSES[size],
    className,
  );
}

export interface ButtonProps extends ButtonStyle, ComponentProps<'button'> {
  isLoading?: boolean;
}

const ignoreClick = (event: MouseEvent): void => event.preventDefault();

export function Button({
  variant,
  size,
  icon,
  className,
  isLoading = false,
  onClick,
  children,
  ...buttonProps
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      className={getButtonClasses({ variant, size, className })}
      // `disabled` would drop the keyboard focus while the request runs.
      aria-disabled={isLoading || undefined}
      onClick={isLoading ? ignoreClick : onClick}
      {...buttonProps}
    >
      {isLoading ? <Spinner /> : icon && <Icon icon={icon} />}
      {children}
    </button>
  );
}

/** A link that looks like a button. `to` is a route or an absolute URL such as `tel:`. */
export function LinkButton({
  variant,
  size,
  icon,
  className,
  children,
  ...linkProps
}: ButtonStyle & LinkProps): ReactElement {
  return (
    <Link className={getButtonClasses({ variant, size, className })} {...linkProps}>
      {icon && <Icon icon={icon} />}
      {children}
    </Link>
  );
}

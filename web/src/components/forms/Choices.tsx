import { clsx } from 'clsx';
import { checkmark } from 'ionicons/icons';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Icon, type IconSource } from '../controls/Icon';
import { HIDDEN_INPUT_CLASSES, SELECTABLE_CLASSES } from './Toggles';

/** Radio inputs with the same `name` form one group, in which the arrow keys select. */
interface ChoiceProps extends Omit<ComponentProps<'input'>, 'type'> {
  name: string;
}

export function ChoiceGroup({
  label,
  className,
  children,
}: {
  label: string;
  className?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <div role="radiogroup" aria-label={label} className={className}>
      {children}
    </div>
  );
}

export function ChoiceCard({ className, children, ...inputProps }: ChoiceProps): ReactElement {
  return (
    <label className={clsx(SELECTABLE_CLASSES, 'block rounded-card px-3.5 py-3', className)}>
      <input type="radio" className={HIDDEN_INPUT_CLASSES} {...inputProps} />
      <span className="absolute right-3 top-3 flex size-6 items-center justify-center rounded-pill border border-control-border text-transparent transition peer-checked:border-foreground peer-checked:bg-foreground peer-checked:text-inverse">
        <Icon icon={checkmark} size="sm" />
      </span>
      {children}
    </label>
  );
}

interface OptionCardProps extends Omit<ChoiceProps, 'children'> {
  icon?: IconSource;
  title: string;
  subtitle?: string;
}

export function OptionCard({ icon, title, subtitle, ...choiceProps }: OptionCardProps): ReactElement {
  return (
    <ChoiceCard {...choiceProps}>
      <span className="flex min-h-6 items-center gap-2 pr-8 font-semibold">
        {icon && <Icon icon={icon} />}
        {title}
      </span>
      {subtitle && <span className="mt-1 block text-caption text-secondary">{subtitle}</span>}
    </ChoiceCard>
  );
}

export function ChoiceChip({ className, children, ...inputProps }: ChoiceProps): ReactElement {
  return (
    <label
      className={clsx(
        SELECTABLE_CLASSES,
        'flex min-h-chip items-center justify-center gap-2 whitespace-nowrap rounded-pill px-4 font-semibold tabular-nums',
        className,
      )}
    >
      <input type="radio" className={HIDDEN_INPUT_CLASSES} {...inputProps} />
      {children}
    </label>
  );
}

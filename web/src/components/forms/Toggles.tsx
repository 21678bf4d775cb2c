import { clsx } from 'clsx';
import { add, checkmark, checkmarkCircle } from 'ionicons/icons';
import type { ComponentProps, ReactElement } from 'react';
import { Icon } from '../controls/Icon';

interface ToggleProps extends Omit<ComponentProps<'input'>, 'type' | 'children'> {
  label: string;
}

/** Covers its label, so that the native input receives the pointer and the keyboard. */
export const HIDDEN_INPUT_CLASSES =
  'peer absolute inset-0 z-[1] size-full cursor-pointer opacity-0 disabled:cursor-not-allowed';

const ROW_CLASSES =
  'focus-ring-within relative flex min-h-chip items-center gap-3 rounded-inset font-medium has-[:disabled]:opacity-50';

export function Switch({
  label,
  isLabelHidden = false,
  className,
  ...inputProps
}: ToggleProps & { isLabelHidden?: boolean }): ReactElement {
  return (
    <label className={clsx(ROW_CLASSES, className)}>
      <input type="checkbox" role="switch" className={HIDDEN_INPUT_CLASSES} {...inputProps} />
      <span className={isLabelHidden ? 'sr-only' : 'flex-1'}>{label}</span>
      <span className="flex h-7 w-12 shrink-0 items-center rounded-pill bg-control-border px-1 transition after:size-5 after:rounded-pill after:bg-background after:transition peer-checked:bg-brand peer-checked:after:translate-x-5 peer-checked:after:bg-foreground" />
    </label>
  );
}

export function Checkbox({ label, className, ...inputProps }: ToggleProps): ReactElement {
  return (
    <label className={clsx(ROW_CLASSES, className)}>
      <input type="checkbox" className={HIDDEN_INPUT_CLASSES} {...inputProps} />
      <span className="flex size-5 shrink-0 items-center justify-center rounded-plate border border-control-border text-transparent transition peer-checked:border-foreground peer-checked:bg-foreground peer-checked:text-inverse">
        <Icon icon={checkmark} size="xs" />
      </span>
      {label}
    </label>
  );
}

export const SELECTABLE_CLASSES =
  'focus-ring-within relative border bg-background ring-inset ring-brand transition hover:border-control-border has-[:checked]:border-brand has-[:checked]:bg-surface-selected has-[:checked]:ring-1 has-[:disabled]:border-hairline has-[:disabled]:opacity-50';

/** A checkbox in the shape of a pill. */
export function ToggleChip({ label, className, ...inputProps }: ToggleProps): ReactElement {
  return (
    <label
      className={clsx(
        SELECTABLE_CLASSES,
        'flex min-h-chip items-center justify-center gap-1.5 whitespace-nowrap rounded-pill px-3 font-semibold',
        className,
      )}
    >
      <input type="checkbox" className={HIDDEN_INPUT_CLASSES} {...inputProps} />
      <Icon icon={add} size="sm" className="peer-checked:hidden" />
      <Icon icon={checkmarkCircle} size="sm" className="hidden peer-checked:inline-block" />
      {label}
    </label>
  );
}

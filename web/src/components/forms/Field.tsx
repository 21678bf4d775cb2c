import { clsx } from 'clsx';
import { alertCircle } from 'ionicons/icons';
import { useId, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../controls/Icon';

export interface FieldProps {
  label: string;
  /** A translated sentence. */
  error?: string | null;
  hint?: string;
  isOptional?: boolean;
  isLabelHidden?: boolean;
  className?: string;
}

interface ControlAttributes {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

export function FieldError({ id, message }: { id?: string; message: string }): ReactElement {
  return (
    <p id={id} role="alert" className="mt-1.5 flex gap-1.5 text-body-small text-error dark:text-dark-error">
      <Icon icon={alertCircle} size="sm" className="mt-0.5" />
      {message}
    </p>
  );
}

/** The frame around an input. Its border replaces the input's own focus ring. */
export function getControlFrameClasses(hasError: boolean): string {
  return clsx(
    'relative flex min-h-button-compact items-center gap-2 border bg-input-background transition focus-within:ring-1',
    'has-[:disabled]:opacity-50 dark:bg-dark-input-background',
    hasError
      ? 'border-error focus-within:ring-error dark:border-dark-error dark:focus-within:ring-dark-error'
      : 'border-input-border focus-within:border-foreground focus-within:ring-foreground dark:border-dark-input-border dark:focus-within:border-brand dark:focus-within:ring-brand',
  );
}

export const CONTROL_CLASSES =
  'w-full min-w-0 flex-1 self-stretch text-ellipsis bg-transparent !outline-none placeholder:text-muted dark:placeholder:text-dark-muted';

/** Connects a label, a hint and an error to the control that `children` renders. */
export function Field({
  label,
  error,
  hint,
  isOptional = false,
  isLabelHidden = false,
  className,
  children,
}: FieldProps & { children: (attributes: ControlAttributes) => ReactNode }): ReactElement {
  const { t } = useTranslation();
  const id = useId();
  const descriptionId = `${id}-description`;

  return (
    <div className={clsx('relative min-w-0', className)}>
      <label htmlFor={id} className={isLabelHidden ? 'sr-only' : 'mb-1.5 flex justify-between gap-2 font-semibold'}>
        {label}
        {isOptional && (
          <span aria-hidden className="font-normal text-muted">
            {t('common.optional')}
          </span>
        )}
      </label>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': error || hint ? descriptionId : undefined })}
      {error && <FieldError id={descriptionId} message={error} />}
      {!error && hint && (
        <p id={descriptionId} className="mt-1.5 text-caption text-muted dark:text-dark-muted">
          {hint}
        </p>
      )}
    </div>
  );
}

/** Separates a field's own props from those of its native control. */
export function splitFieldProps<Props extends FieldProps>(props: Props): [FieldProps, Omit<Props, keyof FieldProps>] {
  const { label, error, hint, isOptional, isLabelHidden, className, ...controlProps } = props;
  return [{ label, error, hint, isOptional, isLabelHidden, className }, controlProps];
}

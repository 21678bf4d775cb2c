import type { Market } from '@oriole/domain';
import { clsx } from 'clsx';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { CONTROL_CLASSES, Field, getControlFrameClasses, splitFieldProps, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, ComponentProps<'input'> {
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Takes the native input's props, so `{...register('name')}` connects it to react-hook-form. */
export function TextField(props: TextFieldProps): ReactElement {
  const [fieldProps, { leading, trailing, ...inputProps }] = splitFieldProps(props);
  return (
    <Field {...fieldProps}>
      {(attributes) => (
        <div className={clsx(getControlFrameClasses(attributes['aria-invalid']), 'rounded-pill px-4')}>
          {leading}
          <input className={CONTROL_CLASSES} {...attributes} {...inputProps} />
          {trailing}
        </div>
      )}
    </Field>
  );
}

export function TextArea(props: FieldProps & ComponentProps<'textarea'>): ReactElement {
  const [fieldProps, textAreaProps] = splitFieldProps(props);
  return (
    <Field {...fieldProps}>
      {(attributes) => (
        <div className={clsx(getControlFrameClasses(attributes['aria-invalid']), 'rounded-text-area')}>
          <textarea
            rows={3}
            className={clsx(CONTROL_CLASSES, 'resize-none px-4 py-3')}
            {...attributes}
            {...textAreaProps}
          />
        </div>
      )}
    </Field>
  );
}

/** Its value is the typed text, which `parseAmount` reads. */
export function AmountField({
  market,
  ...props
}: TextFieldProps & { market: Pick<Market, 'currencySymbol'> }): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      leading={<span className="font-semibold text-secondary">{market.currencySymbol}</span>}
      {...props}
    />
  );
}

/** Its value is the typed text, which `normalizePhone` reads. A number typed with `+` ignores `callingCode`. */
export function PhoneField({ callingCode, ...props }: TextFieldProps & { callingCode: string }): ReactElement {
  return (
    <TextField
      type="tel"
      autoComplete="off"
      leading={<span className="font-semibold text-secondary">+{callingCode}</span>}
      {...props}
    />
  );
}

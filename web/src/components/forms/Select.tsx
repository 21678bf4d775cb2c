import { clsx } from 'clsx';
import { chevronDown } from 'ionicons/icons';
import type { ComponentProps, ReactElement } from 'react';
import { Icon, type IconSource } from '../controls/Icon';
import { CONTROL_CLASSES, Field, getControlFrameClasses, splitFieldProps, type FieldProps } from './Field';

interface SelectProps<Value extends string> extends FieldProps, Omit<ComponentProps<'select'>, 'children'> {
  options: readonly { value: Value; label: string }[];
  icon?: IconSource;
  /** For a controlled select. With react-hook-form, spread `register` instead. */
  onValueChange?: (value: Value) => void;
}

export function Select<Value extends string>(props: SelectProps<Value>): ReactElement {
  const [fieldProps, { options, icon, onValueChange, ...selectProps }] = splitFieldProps(props);
  return (
    <Field {...fieldProps}>
      {(attributes) => (
        <div className={clsx(getControlFrameClasses(attributes['aria-invalid']), 'rounded-pill')}>
          {icon && <Icon icon={icon} size="sm" className="pointer-events-none absolute left-4" />}
          <select
            className={clsx(
              CONTROL_CLASSES,
              'cursor-pointer appearance-none truncate pr-10 font-semibold',
              icon ? 'pl-10' : 'pl-4',
            )}
            onChange={(event) => {
              const option = options[event.target.selectedIndex];
              if (option) {
                onValueChange?.(option.value);
              }
            }}
            {...attributes}
            {...selectProps}
          >
            {options.map(({ value, label }) => (
              <option key={value} value={value} className="bg-background text-foreground">
                {label}
              </option>
            ))}
          </select>
          <Icon icon={chevronDown} size="sm" className="pointer-events-none absolute right-4" />
        </div>
      )}
    </Field>
  );
}

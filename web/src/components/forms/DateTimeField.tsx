import type { EpochMs } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { formatDateTimeInput, parseDateTimeInput } from './dateTimeInput';
import type { FieldProps } from './Field';
import { TextField } from './TextField';

interface DateTimeFieldProps extends FieldProps {
  timeZone: string;
  value: EpochMs | null;
  minimumAt?: EpochMs;
  maximumAt?: EpochMs;
  /** Receives null while the input is empty or incomplete. */
  onChange: (value: EpochMs | null) => void;
}

/** Shows and reads times in `timeZone`. When the input loses the focus, it shows `value` again. */
export function DateTimeField({
  timeZone,
  value,
  minimumAt,
  maximumAt,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);
  const formatInput = (time: EpochMs | null = null): string =>
    time === null ? '' : formatDateTimeInput(time, timeZone);

  return (
    <TextField
      type="datetime-local"
      value={typedText ?? formatInput(value)}
      min={formatInput(minimumAt)}
      max={formatInput(maximumAt)}
      onChange={({ target }) => {
        setTypedText(target.value);
        onChange(parseDateTimeInput(target.value, timeZone));
      }}
      onBlur={() => setTypedText(null)}
      {...fieldProps}
    />
  );
}

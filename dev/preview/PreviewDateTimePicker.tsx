import { TZDate } from '@date-fns/tz';
import { colors, tokens } from '@oriole/client/design';
import { format, isValid, parse } from 'date-fns';
import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '@/services';

const INPUT_PATTERN = "yyyy-MM-dd'T'HH:mm";

const INPUT_STYLE = {
  height: tokens.size.input,
  padding: '0 20px',
  borderRadius: tokens.radius.pill,
  border: `1px solid ${colors.light.inputBorder}`,
  background: colors.light.inputBackground,
};

export function PreviewDateTimePicker({
  value,
  minimumAt,
  maximumAt,
  timeZone,
  onChange,
}: DateTimePickerProps): ReactElement {
  const formatInput = (time: number): string => format(new TZDate(time, timeZone), INPUT_PATTERN);

  function changeValue(text: string): void {
    const date = parse(text, INPUT_PATTERN, new TZDate(value, timeZone));
    if (isValid(date)) {
      onChange(date.getTime());
    }
  }

  return (
    <input
      type="datetime-local"
      data-testid="date-time-picker"
      value={formatInput(value)}
      min={formatInput(minimumAt)}
      max={formatInput(maximumAt)}
      onChange={(event) => changeValue(event.target.value)}
      style={INPUT_STYLE}
    />
  );
}

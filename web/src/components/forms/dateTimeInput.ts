import { TZDate } from '@date-fns/tz';
import type { EpochMs } from '@oriole/domain';
import { format, isValid, parse } from 'date-fns';

const INPUT_PATTERN = "yyyy-MM-dd'T'HH:mm";

/** The value of a `datetime-local` input that shows `time` in `timeZone`, whatever the browser's zone. */
export function formatDateTimeInput(time: EpochMs, timeZone: string): string {
  return format(new TZDate(time, timeZone), INPUT_PATTERN);
}

/** Returns null for an empty or incomplete value. */
export function parseDateTimeInput(value: string, timeZone: string): EpochMs | null {
  const date = parse(value, INPUT_PATTERN, new TZDate(0, timeZone));
  return isValid(date) ? date.getTime() : null;
}

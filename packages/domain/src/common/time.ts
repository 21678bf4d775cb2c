import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

/** Milliseconds since the Unix epoch. Unlike a Timestamp, it survives JSON in callables and caches. */
export type EpochMs = number;

/** A calendar day in a market's time zone, as `yyyy-MM-dd`. */
export type DayKey = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getDayKey(time: EpochMs, timeZone: string): DayKey {
  return format(new TZDate(time, timeZone), 'yyyy-MM-dd');
}

/** Returns the day's half-open interval: `startAt` is inclusive and `endAt` exclusive. */
export function getDayRange(dayKey: DayKey, timeZone: string): { startAt: EpochMs; endAt: EpochMs } {
  const [year = NaN, month = NaN, day = NaN] = dayKey.split('-').map(Number);
  const start = new TZDate(year, month - 1, day, timeZone);
  return { startAt: start.getTime(), endAt: addDays(start, 1).getTime() };
}

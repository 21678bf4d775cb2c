import { TZDate } from '@date-fns/tz';
import { getDayKey, type DailyEarnings, type EpochMs } from '@oriole/domain';
import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

const DAYS_PER_WEEK = 7;

/** Monday to Sunday in a market's time zone. */
export interface Week {
  dayStarts: EpochMs[];
  firstDayStart: EpochMs;
  lastDayStart: EpochMs;
}

export interface EarningsDay extends DailyEarnings {
  startAt: EpochMs;
}

/** `weekOffset` is 0 for the week of `now`, and -1 for the one before. */
export function getWeek(now: EpochMs, weekOffset: number, timeZone: string): Week {
  const monday = addWeeks(startOfISOWeek(new TZDate(now, timeZone)), weekOffset);
  return {
    dayStarts: Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => addDays(monday, dayIndex).getTime()),
    firstDayStart: monday.getTime(),
    lastDayStart: addDays(monday, DAYS_PER_WEEK - 1).getTime(),
  };
}

/** One item per day of `week`, with zeros for a day without earnings. */
export function listEarningsDays(week: Week, earnings: DailyEarnings[], timeZone: string): EarningsDay[] {
  return week.dayStarts.map((startAt) => {
    const dayKey = getDayKey(startAt, timeZone);
    return { dayKey, earning: 0, jobCount: 0, distanceM: 0, ...earnings.find((day) => day.dayKey === dayKey), startAt };
  });
}

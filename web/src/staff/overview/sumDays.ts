import { sumAmounts, type DailyOverview } from '@oriole/domain';

export type OverviewTotals = Omit<DailyOverview, 'dayKey'>;

export function sumDays(days: readonly DailyOverview[]): OverviewTotals {
  const sumField = (field: Exclude<keyof OverviewTotals, 'meanMatchDurationS'>): number =>
    sumAmounts(days.map((day) => day[field]));
  const matchedCount = sumField('matchedCount');
  const totalMatchDurationS = sumAmounts(days.map((day) => (day.meanMatchDurationS ?? 0) * day.matchedCount));
  return {
    orderCount: sumField('orderCount'),
    matchedCount,
    unmatchedCount: sumField('unmatchedCount'),
    cancelledCount: sumField('cancelledCount'),
    completedCount: sumField('completedCount'),
    meanMatchDurationS: matchedCount === 0 ? null : totalMatchDurationS / matchedCount,
    immediateCompletedCount: sumField('immediateCompletedCount'),
    withinPromiseCount: sumField('withinPromiseCount'),
    grossRevenue: sumField('grossRevenue'),
    netRevenue: sumField('netRevenue'),
  };
}

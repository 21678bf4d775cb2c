import type { DailyOverview } from '@oriole/domain';
import { sumDays } from './sumDays';

const EMPTY_DAY: DailyOverview = {
  dayKey: '2027-01-11',
  orderCount: 0,
  matchedCount: 0,
  unmatchedCount: 0,
  cancelledCount: 0,
  completedCount: 0,
  meanMatchDurationS: null,
  immediateCompletedCount: 0,
  withinPromiseCount: 0,
  grossRevenue: 0,
  netRevenue: 0,
};

test('weights the mean match duration by the matches of each day', () => {
  const days = [
    { ...EMPTY_DAY, matchedCount: 9, meanMatchDurationS: 10 },
    { ...EMPTY_DAY, matchedCount: 1, meanMatchDurationS: 110 },
    EMPTY_DAY,
  ];

  expect(sumDays(days).meanMatchDurationS).toBe(20);
});

test('has no mean match duration without a match', () => {
  expect(sumDays([EMPTY_DAY]).meanMatchDurationS).toBeNull();
});

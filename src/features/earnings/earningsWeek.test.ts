import { getWeek, listEarningsDays } from './earningsWeek';

const TIME_ZONE = 'Asia/Singapore';

test('starts the week on Monday in the market time zone, while it is still Sunday in UTC', () => {
  const week = getWeek(Date.parse('2027-01-10T16:30:00Z'), 0, TIME_ZONE);

  expect(week.firstDayStart).toBe(Date.parse('2027-01-11T00:00:00+08:00'));
});

test('fills the days without earnings with zeros', () => {
  const week = getWeek(Date.parse('2027-01-15T12:00:00+08:00'), -1, TIME_ZONE);

  const days = listEarningsDays(
    week,
    [{ dayKey: '2027-01-06', earning: 900, jobCount: 1, distanceM: 4000 }],
    TIME_ZONE,
  );

  expect(days.map(({ earning }) => earning)).toEqual([0, 0, 900, 0, 0, 0, 0]);
});

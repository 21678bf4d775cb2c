import { getDayKey, getDayRange } from './time';

test("takes the day from the market's time zone", () => {
  expect(getDayKey(Date.parse('2027-01-14T16:30:00Z'), 'Asia/Singapore')).toBe('2027-01-15');
});

test("spans a day from midnight to midnight in the market's time zone", () => {
  expect(getDayRange('2027-01-15', 'Asia/Taipei')).toEqual({
    startAt: Date.parse('2027-01-15T00:00:00+08:00'),
    endAt: Date.parse('2027-01-16T00:00:00+08:00'),
  });
});

import { DAY_MS, HOUR_MS } from '@oriole/domain';
import { FIXTURE_TIME, sampleMarket } from '../../../../test/fixtures/orders';
import { createTranslator } from '../locales';
import { createFormatters, formatCountdown } from './formatters';

function createSampleFormatters(language = 'en') {
  return createFormatters({
    market: sampleMarket,
    language,
    t: createTranslator(language).t,
    getNow: () => FIXTURE_TIME,
  });
}

test("shows a time in the market's time zone", () => {
  expect(createSampleFormatters().formatTime(Date.parse('2027-01-15T01:41:00Z'))).toBe('9:41 am');
});

test.each([
  [-9 * HOUR_MS, 'Today'],
  [-10 * HOUR_MS, 'Yesterday'],
  [DAY_MS, 'Tomorrow'],
  [3 * DAY_MS, 'Mon 18 Jan'],
  [-30 * DAY_MS, '16 Dec 2026'],
])("names the day %d ms away by the market's calendar", (offsetMs, expected) => {
  expect(createSampleFormatters().formatDay(FIXTURE_TIME + offsetMs)).toBe(expected);
});

test('writes a Chinese time with the day period first', () => {
  expect(createSampleFormatters('zh-Hant').formatDayAndTime(FIXTURE_TIME)).toBe('今天 上午9:41');
});

test.each([
  [-30, '1 min'],
  [900, '15 min'],
  [3600, '1 h'],
  [3900, '1 h 5 min'],
])('formats a duration of %d s as %s', (durationS, expected) => {
  expect(createSampleFormatters().formatDuration(durationS)).toBe(expected);
});

test.each([
  [846, '850 m'],
  [998, '1.0 km'],
  [7400, '7.4 km'],
])('formats a distance of %d m as %s', (distanceM, expected) => {
  expect(createSampleFormatters().formatDistance(distanceM)).toBe(expected);
});

test('stops a countdown at zero', () => {
  expect(formatCountdown(-5000)).toBe('0:00');
});

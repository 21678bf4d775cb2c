import { formatDateTimeInput, parseDateTimeInput } from './dateTimeInput';

const TIME = Date.UTC(2027, 0, 15, 17, 30);

test('formats a time in the given time zone', () => {
  expect(formatDateTimeInput(TIME, 'Asia/Taipei')).toBe('2027-01-16T01:30');
});

test('parses a value in the given time zone', () => {
  expect(parseDateTimeInput('2027-01-16T01:30', 'Asia/Taipei')).toBe(TIME);
});

test('parses an empty value as null', () => {
  expect(parseDateTimeInput('', 'Asia/Taipei')).toBeNull();
});

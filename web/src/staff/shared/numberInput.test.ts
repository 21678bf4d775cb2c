import { parseNumber } from './numberInput';

test.each([
  [' 20 ', 20],
  ['1,000', 1000],
  ['7.4', 7.4],
  ['２０', 20],
])('parses "%s" as %d', (text, expectedNumber) => {
  expect(parseNumber(text)).toBe(expectedNumber);
});

test.each(['', '-5', '1,5', '1e3', 'ten'])('refuses "%s"', (text) => {
  expect(parseNumber(text)).toBeNull();
});

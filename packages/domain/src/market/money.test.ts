import fc from 'fast-check';
import { formatMoney, parseAmount } from './money';

const singapore = { currency: 'SGD', currencySymbol: 'S$', roundingUnit: 1 };
const taipei = { currency: 'TWD', currencySymbol: 'NT$', roundingUnit: 100 };

test.each([
  [123_450, singapore, 'S$1,234.50'],
  [-500, singapore, '−S$5.00'],
  [0, singapore, 'S$0.00'],
  [125_000, taipei, 'NT$1,250'],
])('formats %d minor units', (amount, market, expected) => {
  expect(formatMoney(amount, market)).toBe(expected);
});

test.each([
  ['12', 1200],
  ['12.5', 1250],
  ['12,50', 1250],
  ['.5', 50],
  ['19.99', 1999],
  [' S$ 1,234.50 ', 123_450],
  ['$120', 12_000],
  ['120 sgd', 12_000],
  ['１２０', 12_000],
  ['120元', 12_000],
])('parses %p', (text, expected) => {
  expect(parseAmount(text, singapore)).toBe(expected);
});

test.each(['', 'abc', '-5', '1.234', '1e3', '1,23,4', 'HK$20', 'US$20', '12 50'])('rejects %p', (text) => {
  expect(parseAmount(text, singapore)).toBeNull();
});

test('parses every formatted amount back to itself', () => {
  const property = fc.property(fc.nat(1_000_000_000), (amount) => {
    expect(parseAmount(formatMoney(amount, singapore), singapore)).toBe(amount);
  });

  fc.assert(property, { seed: 1 });
});

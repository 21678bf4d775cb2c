import { parseSearchTerms } from './searchTerms';

test.each(['OR-7K2M9QXD', ' or 7k2m 9qxd ', '#7K2M9QXD', 'ＯＲ－７Ｋ２Ｍ９ＱＸＤ'])(
  'reads %s as a reference',
  (text) => {
    expect(parseSearchTerms(text, 'SG')?.referencePrefix).toBe('OR-7K2M9QXD');
  },
);

test('reads the letters O, I and L in a reference as digits', () => {
  expect(parseSearchTerms('OR-7OIL', 'SG')?.referencePrefix).toBe('OR-7011');
});

test.each(['GBK 4821 M', 'gbk-4821m'])('reads %s as a plate', (text) => {
  expect(parseSearchTerms(text, 'SG')?.platePrefix).toBe('GBK4821M');
});

test.each(['0912 345 678', '+886 0912-345-678', '０９１２３４５６７８'])(
  'reads %s as a phone number in Taiwan',
  (text) => {
    expect(parseSearchTerms(text, 'TW')?.phone).toBe('+886912345678');
  },
);

test('does not search for fewer than three characters', () => {
  expect(parseSearchTerms('OR-', 'SG')).toBeNull();
});

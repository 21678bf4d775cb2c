import { isMobilePhone, normalizePhone } from './phone';

test.each(['0912 345 678', '+886 0912-345-678', '０９１２３４５６７８', '(0912) 345678'])(
  'normalises %p to E.164',
  (text) => {
    expect(normalizePhone(text, 'TW')).toBe('+886912345678');
  },
);

test('prefers a typed calling code to the default country', () => {
  expect(normalizePhone('+65 9123 4567', 'TW')).toBe('+6591234567');
});

test.each(['', '9123', 'call me'])('returns null for %p', (text) => {
  expect(normalizePhone(text, 'SG')).toBeNull();
});

test('does not count a fixed line as a mobile number', () => {
  expect(isMobilePhone('+6561234567')).toBe(false);
});

import { redactSensitiveText } from './logging';

test.each([
  ['an E.164 number', 'cannot reach +6591234567.', 'cannot reach [number].'],
  ['a formatted number', 'cannot reach +886 912-345-678', 'cannot reach [number]'],
  ['a sign-in code', 'text "048213 is your code"', 'text "[number] is your code"'],
  ['a token', 'Bearer eyJhbGciOiJub25lIn0.eyJ1aWQiOiIxIn0.c2ln was refused', 'Bearer [token] was refused'],
])('redacts %s', (_name, text, expectedText) => {
  expect(redactSensitiveText(text)).toBe(expectedText);
});

test('keeps ids and stack positions', () => {
  const text = 'order a2345678-1234-4123-8123-123456789012 at index.js:20481:17';

  expect(redactSensitiveText(text)).toBe(text);
});

import { getClientAddress } from './clientAddress';

test('ignores X-Forwarded-For entries that the caller supplied', () => {
  expect(getClientAddress('198.51.100.1, 203.0.113.7', '127.0.0.1')).toBe('203.0.113.7');
});

test('uses the socket address without X-Forwarded-For', () => {
  expect(getClientAddress(undefined, '127.0.0.1')).toBe('127.0.0.1');
});

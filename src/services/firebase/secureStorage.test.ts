import * as SecureStore from 'expo-secure-store';
import { secureStorage } from './secureStorage';

const FIREBASE_KEY = 'firebase:authUser:key:[DEFAULT]';
const LONG_VALUE = '鳥'.repeat(3000);

const mockItems = new Map<string, string>();

// Enforces the documented limits of SecureStore.
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockItems.get(key) ?? null,
  deleteItemAsync: async (key: string) => mockItems.delete(key),
  setItemAsync: jest.fn(async (key: string, value: string) => {
    if (!/^[\w.-]+$/.test(key) || Buffer.byteLength(value) > 2048) {
      throw new Error(`SecureStore rejects the item ${key}`);
    }
    mockItems.set(key, value);
  }),
}));

beforeEach(() => mockItems.clear());

test("stores a long value under Firebase's key", async () => {
  await secureStorage.setItem(FIREBASE_KEY, LONG_VALUE);

  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
});

test('keeps the old value when a write is interrupted', async () => {
  await secureStorage.setItem(FIREBASE_KEY, LONG_VALUE);
  jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('interrupted'));

  await expect(secureStorage.setItem(FIREBASE_KEY, 'x'.repeat(3000))).rejects.toThrow('interrupted');

  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
});

test('leaves no chunk behind after a replaced value is removed', async () => {
  await secureStorage.setItem(FIREBASE_KEY, LONG_VALUE);
  await secureStorage.setItem(FIREBASE_KEY, 'short');

  await secureStorage.removeItem(FIREBASE_KEY);

  expect(mockItems.size).toBe(0);
});

test('returns null for a key that was never set', async () => {
  expect(await secureStorage.getItem(FIREBASE_KEY)).toBeNull();
});

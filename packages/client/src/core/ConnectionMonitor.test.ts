import { DomainError, MINUTE_MS } from '@oriole/domain';
import { ConnectionMonitor } from './ConnectionMonitor';

const networkError = new DomainError('network_unavailable', 'fetch failed');

function createStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

async function startMonitor(fetchServerTime, storage = createStorage()) {
  const monitor = new ConnectionMonitor(fetchServerTime, storage);
  await monitor.start();
  return monitor;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('corrects a device clock that is 10 minutes slow', async () => {
  const monitor = await startMonitor(async () => Date.now() + 10 * MINUTE_MS);

  expect(monitor.getServerTime()).toBe(Date.now() + 10 * MINUTE_MS);
});

test('keeps the clock offset after a restart without a connection', async () => {
  const storage = createStorage();
  await startMonitor(async () => Date.now() + 10 * MINUTE_MS, storage);

  const monitor = await startMonitor(() => Promise.reject(networkError), storage);

  expect(monitor.getServerTime()).toBe(Date.now() + 10 * MINUTE_MS);
});

test('goes offline when a request times out', async () => {
  const monitor = await startMonitor(async () => Date.now());

  await monitor.observeRequest(Promise.reject(new DomainError('timeout', 'no response'))).catch(() => {});

  expect(monitor.isOnline()).toBe(false);
});

test('stays online when the server refuses a request', async () => {
  const monitor = await startMonitor(async () => Date.now());

  await monitor.observeRequest(Promise.reject(new DomainError('promo_expired', 'expired'))).catch(() => {});

  expect(monitor.isOnline()).toBe(true);
});

test('returns online when a later probe succeeds', async () => {
  const fetchServerTime = jest.fn(async () => Date.now()).mockRejectedValueOnce(networkError);
  const monitor = await startMonitor(fetchServerTime);

  await jest.advanceTimersByTimeAsync(3000);

  expect(monitor.isOnline()).toBe(true);
});

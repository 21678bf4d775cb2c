import { FunctionsError } from 'firebase/functions';
import { awaitRequest } from './callFunction';

afterEach(() => jest.useRealTimers());

test('rejects with timeout after 15 seconds without a response', async () => {
  jest.useFakeTimers();
  const result = awaitRequest(new Promise(() => {})).catch((error) => error);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({ code: 'timeout' });
});

test("keeps the code and details of the server's refusal", async () => {
  const refusal = new FunctionsError('failed-precondition', 'total differs', { code: 'price_changed', total: 1600 });

  await expect(awaitRequest(Promise.reject(refusal))).rejects.toMatchObject({
    code: 'price_changed',
    details: { total: 1600 },
  });
});

test('reports a failed fetch as network_unavailable', async () => {
  const fetchFailure = new FunctionsError('internal', 'internal');

  await expect(awaitRequest(Promise.reject(fetchFailure))).rejects.toMatchObject({ code: 'network_unavailable' });
});

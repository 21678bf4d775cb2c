import { applyJobAction, DomainError, SECOND_MS, type ErrorCode, type JobAction } from '@oriole/domain';
import { createJobFixture } from '../../../test/fixtures/orders';
import { FakePhone } from '../../../test/phone/FakePhone';

const SIGNATURE = { contentType: 'image/png', base64: 'c2lnbmF0dXJl' } as const;
const ARRIVE_AT_PICKUP = { type: 'arrive', stopSeq: 0 } as const;
const PICK_UP = { type: 'pick_up', isCashCollected: false, purchase: null } as const;
const ARRIVE_AT_DROPOFF = { type: 'arrive', stopSeq: 1 } as const;
const COMPLETE_DROPOFF: JobAction = {
  type: 'complete_stop',
  stopSeq: 1,
  isCashCollected: false,
  signerName: 'Daniel Koh',
  signature: SIGNATURE,
  photo: null,
  position: null,
};

const callFunction = jest.fn();
let phone: FakePhone;

function failRequests(code: ErrorCode) {
  callFunction.mockRejectedValue(new DomainError(code, code));
}

async function enqueueActions(...actions: JobAction[]) {
  for (const action of actions) {
    await phone.queue.enqueue(action);
  }
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  callFunction.mockReset().mockResolvedValue(null);
  phone = new FakePhone(callFunction);
  await phone.restart();
  await phone.receiveJob(createJobFixture({ podRequired: true }));
});

afterEach(() => {
  phone.stop();
  jest.useRealTimers();
});

test('stores an action before sending it', async () => {
  let storedAtRequest = '';
  callFunction.mockImplementation(async () => (storedAtRequest = phone.storage.items.get('actionQueue:driver')!));

  await enqueueActions(ARRIVE_AT_PICKUP);

  expect(JSON.parse(storedAtRequest).unsentActions).toMatchObject([{ action: ARRIVE_AT_PICKUP }]);
});

test('sends one action at a time', async () => {
  callFunction.mockReturnValue(new Promise(() => {}));

  await enqueueActions(ARRIVE_AT_PICKUP, PICK_UP);

  expect(callFunction).toHaveBeenCalledTimes(1);
});

test.each<ErrorCode>(['unauthenticated', 'rate_limited', 'timeout', 'network_unavailable', 'internal'])(
  'keeps the action after %s, and sends it again unchanged',
  async (code) => {
    failRequests(code);
    await enqueueActions(ARRIVE_AT_PICKUP);
    expect(phone.countUnsentActions()).toBe(1);

    callFunction.mockResolvedValue(null);
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    expect(callFunction.mock.calls[1]).toEqual(callFunction.mock.calls[0]);
    expect(phone.store.getState()).toMatchObject({ unsentActions: [], refusedActions: [] });
  },
);

test('doubles the retry delay up to 30 s', async () => {
  const requestTimes: number[] = [];
  callFunction.mockImplementation(async () => {
    requestTimes.push(Date.now());
    throw new DomainError('internal', 'internal');
  });

  await enqueueActions(ARRIVE_AT_PICKUP);
  await jest.advanceTimersByTimeAsync(100 * SECOND_MS);

  const delaysS = requestTimes.slice(1).map((time, index) => (time - requestTimes[index]!) / SECOND_MS);
  expect(delaysS).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('sends at once when the connection returns', async () => {
  failRequests('network_unavailable');
  phone.reportConnection(false);
  await enqueueActions(ARRIVE_AT_PICKUP);

  callFunction.mockResolvedValue(null);
  phone.reportConnection(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.countUnsentActions()).toBe(0);
});

test('drops a refused action and returns to its step', async () => {
  await enqueueActions(ARRIVE_AT_PICKUP, PICK_UP, ARRIVE_AT_DROPOFF);
  failRequests('signature_blank');

  await enqueueActions(COMPLETE_DROPOFF);

  expect(phone.store.getState().refusedActions).toMatchObject([
    { errorCode: 'signature_blank', stopTitle: 'Building 1' },
  ]);
  expect(phone.getStep()).toMatchObject({ type: 'complete_stop' });
});

test('does not step back while the listener lags behind an acknowledged action', async () => {
  await enqueueActions(ARRIVE_AT_PICKUP, PICK_UP);

  await phone.receiveJob(applyJobAction(createJobFixture(), ARRIVE_AT_PICKUP, 0));

  expect(phone.getStep()).toMatchObject({ type: 'arrive', stop: { seq: 1 } });
});

test('keeps its step after a restart with a stale query cache', async () => {
  await enqueueActions(ARRIVE_AT_PICKUP, PICK_UP);

  await phone.restart();
  await phone.receiveJob(createJobFixture());

  expect(phone.getStep()).toMatchObject({ type: 'arrive', stop: { seq: 1 } });
});

test('queues one action for two simultaneous taps', async () => {
  failRequests('network_unavailable');

  await Promise.allSettled([phone.queue.enqueue(ARRIVE_AT_PICKUP), phone.queue.enqueue(ARRIVE_AT_PICKUP)]);

  expect(phone.countUnsentActions()).toBe(1);
});

test('refuses a drop-off without its required signature before storing it', async () => {
  await enqueueActions(ARRIVE_AT_PICKUP, PICK_UP, ARRIVE_AT_DROPOFF);

  const result = phone.queue.enqueue({ ...COMPLETE_DROPOFF, signature: null });

  await expect(result).rejects.toMatchObject({ code: 'signature_required' });
});

test('stays at the step when the storage write fails', async () => {
  jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await expect(phone.queue.enqueue(ARRIVE_AT_PICKUP)).rejects.toThrow('disk full');

  expect(phone.getStep()).toMatchObject({ type: 'arrive', stop: { seq: 0 } });
});

test('keeps image bytes in a file, outside the storage row', async () => {
  failRequests('network_unavailable');

  await enqueueActions(ARRIVE_AT_PICKUP, PICK_UP, ARRIVE_AT_DROPOFF, COMPLETE_DROPOFF);

  expect([...phone.imageFiles.contents.values()]).toEqual([SIGNATURE.base64]);
  expect(phone.storage.items.get('actionQueue:driver')).not.toContain(SIGNATURE.base64);
});

test('deletes the image files of a sent action', async () => {
  await enqueueActions(ARRIVE_AT_PICKUP, PICK_UP, ARRIVE_AT_DROPOFF, COMPLETE_DROPOFF);

  expect(phone.imageFiles.contents.size).toBe(0);
});

test('does not load the actions of another user', async () => {
  failRequests('network_unavailable');
  await enqueueActions(ARRIVE_AT_PICKUP);

  await phone.restart('another-driver');

  expect(phone.countUnsentActions()).toBe(0);
});

test('sends an action stored in the documented format', async () => {
  const queued = { id: 'a1', orderId: 'o1', orderReference: 'OR-1', stopTitle: '', occurredAt: 5, action: PICK_UP };
  phone.storage.items.set('actionQueue:driver', JSON.stringify({ unsentActions: [queued] }));

  await phone.restart();
  await jest.advanceTimersByTimeAsync(0);

  expect(callFunction.mock.calls[0][1]).toEqual({ actionId: 'a1', orderId: 'o1', occurredAt: 5, action: PICK_UP });
});

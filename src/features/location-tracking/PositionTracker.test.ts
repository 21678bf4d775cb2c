import { IDLE_POSITION_INTERVAL_MS, JOB_POSITION_INTERVAL_MS, MINUTE_MS, SECOND_MS } from '@oriole/domain';
import { FakeLocationSource } from '../../../dev/fakes/driver/FakeLocationSource';
import { MemoryStorage } from '../../../test/phone/MemoryStorage';
import { PositionTracker } from './PositionTracker';

const POSITION = { lat: 1.9, lng: 105.5 };
const SETTINGS = {
  intervalMs: JOB_POSITION_INTERVAL_MS,
  clockOffsetMs: 0,
  notification: { title: 'Online', body: '' },
};

const writePosition = jest.fn();
let source: FakeLocationSource;
let storage: MemoryStorage;
let tracker: PositionTracker;

async function deliverPositions(count: number, gapMs: number) {
  for (let index = 0; index < count; index += 1) {
    await source.moveTo(POSITION);
    jest.advanceTimersByTime(gapMs);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  writePosition.mockReset().mockResolvedValue(undefined);
  source = new FakeLocationSource();
  storage = new MemoryStorage();
  tracker = new PositionTracker({ source, storage, writePosition });
});

afterEach(() => jest.useRealTimers());

test.each([
  [JOB_POSITION_INTERVAL_MS, 12],
  [IDLE_POSITION_INTERVAL_MS, 4],
])('at an interval of %i ms, reports a stationary driver %i times a minute', async (intervalMs, reportCount) => {
  await tracker.start({ ...SETTINGS, intervalMs });

  await deliverPositions(60, SECOND_MS);

  expect(writePosition).toHaveBeenCalledTimes(reportCount);
});

test('reports an update that arrives slightly early', async () => {
  await tracker.start(SETTINGS);

  await deliverPositions(3, JOB_POSITION_INTERVAL_MS - 300);

  expect(writePosition).toHaveBeenCalledTimes(3);
});

test('corrects capturedAt to server time', async () => {
  await tracker.start({ ...SETTINGS, clockOffsetMs: 10 * MINUTE_MS });

  await source.moveTo(POSITION);

  expect(writePosition).toHaveBeenCalledWith({ ...POSITION, heading: null, capturedAt: Date.now() + 10 * MINUTE_MS });
});

test('reports from the stored settings when no UI has started it', async () => {
  await tracker.start(SETTINGS);
  new PositionTracker({ source, storage, writePosition });

  await source.moveTo(POSITION);

  expect(writePosition).toHaveBeenCalledTimes(1);
});

test('stops a leftover background task when no settings are stored', async () => {
  await source.start(SETTINGS);

  await source.moveTo(POSITION);

  expect(source.intervalMs).toBeNull();
  expect(writePosition).not.toHaveBeenCalled();
});

test('restarts the updates when they stop arriving', async () => {
  await tracker.start(SETTINGS);
  jest.advanceTimersByTime(20 * SECOND_MS);

  await tracker.ensureUpdates();

  expect(source.startCount).toBe(2);
});

test('leaves arriving updates alone', async () => {
  await tracker.start(SETTINGS);
  await deliverPositions(10, JOB_POSITION_INTERVAL_MS);

  await tracker.ensureUpdates();

  expect(source.startCount).toBe(1);
});

test('is interrupted from a failed start until the next position', async () => {
  jest.spyOn(source, 'start').mockRejectedValueOnce(new Error('location services are off'));
  await tracker.start(SETTINGS);
  expect(tracker.getState().isInterrupted).toBe(true);

  await tracker.ensureUpdates();
  await source.moveTo(POSITION);

  expect(tracker.getState().isInterrupted).toBe(false);
});

test('does not send a failed position again', async () => {
  writePosition.mockRejectedValue(new Error('offline'));
  await tracker.start(SETTINGS);

  await source.moveTo(POSITION);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(writePosition).toHaveBeenCalledTimes(1);
});

test('forgets the position when tracking stops', async () => {
  await tracker.start(SETTINGS);
  await source.moveTo(POSITION);

  await tracker.stop();

  expect(tracker.getState().position).toBeNull();
});

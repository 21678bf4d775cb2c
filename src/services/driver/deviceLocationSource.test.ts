import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import { startBackgroundTimers, stopBackgroundTimers } from './backgroundTimers';
import { deviceLocationSource } from './deviceLocationSource';

jest.mock('./backgroundTimers');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasStartedLocationUpdatesAsync: jest.fn(async () => true),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

// Read before any test runs: importing the module alone must define the task.
const [taskName, runTask] = jest.mocked(TaskManager.defineTask).mock.calls[0] as [
  string,
  (body: object) => Promise<void>,
];
const OPTIONS = { intervalMs: 5000, notification: { title: 'Online', body: 'Sharing' } };

function createLocation(timestamp: number, heading: number) {
  return { timestamp, coords: { latitude: 1.9, longitude: 105.5, heading, speed: 8 } };
}

beforeEach(() => jest.clearAllMocks());

test('delivers only the newest position of a batch', async () => {
  const listener = jest.fn();
  deviceLocationSource.setListener(listener);

  await runTask({ data: { locations: [createLocation(1, 10), createLocation(2, 90)] }, error: null });

  expect(listener.mock.calls).toEqual([[{ lat: 1.9, lng: 105.5, heading: 90, measuredAt: 2 }]]);
});

test('maps the unknown heading of iOS to null', async () => {
  const listener = jest.fn();
  deviceLocationSource.setListener(listener);

  await runTask({ data: { locations: [createLocation(1, -1)] }, error: null });

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ heading: null }));
});

test('starts a foreground service that also reports while standing still', async () => {
  AppState.currentState = 'active';

  await deviceLocationSource.start(OPTIONS);

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      timeInterval: 5000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ notificationTitle: 'Online', killServiceOnDestroy: false }),
    }),
  );
});

test('keeps timers running in the background once updates start', async () => {
  AppState.currentState = 'active';

  await deviceLocationSource.start(OPTIONS);

  expect(startBackgroundTimers).toHaveBeenCalled();
});

test('lets timers pause in the background once updates stop', async () => {
  await deviceLocationSource.stop();

  expect(stopBackgroundTimers).toHaveBeenCalled();
});

test('leaves the running task alone in the background, where it could not start again', async () => {
  AppState.currentState = 'background';

  await expect(deviceLocationSource.start(OPTIONS)).rejects.toThrow('active app state');

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

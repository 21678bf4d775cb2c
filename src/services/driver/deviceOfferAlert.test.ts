import { createAudioPlayer } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { AppState, Vibration } from 'react-native';
import { deviceOfferAlert } from './deviceOfferAlert';

jest.mock('@/assets/sounds/offer.wav', () => 1);
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), pause: jest.fn(), remove: jest.fn(), release: jest.fn() })),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { MAX: 7 },
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const NOTIFICATION = { title: 'New job', body: 'Earn S$30.00' };

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

beforeEach(() => jest.clearAllMocks());

test('stops the sound and the vibration together', () => {
  AppState.currentState = 'active';
  const cancelVibration = jest.spyOn(Vibration, 'cancel');

  deviceOfferAlert.start(NOTIFICATION)();

  expect(jest.mocked(createAudioPlayer).mock.results[0]!.value.pause).toHaveBeenCalled();
  expect(cancelVibration).toHaveBeenCalled();
});

test('posts a notification in the background, in place of ringing', async () => {
  AppState.currentState = 'background';

  deviceOfferAlert.start(NOTIFICATION);
  await flushPromises();

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ content: { ...NOTIFICATION, sound: 'offer.wav' } }),
  );
  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('dismisses a notification that was stopped before it appeared', async () => {
  AppState.currentState = 'background';

  deviceOfferAlert.start(NOTIFICATION)();
  await flushPromises();

  const [scheduleOrder] = jest.mocked(Notifications.scheduleNotificationAsync).mock.invocationCallOrder;
  const [dismissOrder] = jest.mocked(Notifications.dismissNotificationAsync).mock.invocationCallOrder;
  expect(dismissOrder).toBeGreaterThan(scheduleOrder!);
});

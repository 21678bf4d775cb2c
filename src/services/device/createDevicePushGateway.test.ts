import * as Notifications from 'expo-notifications';
import { createOfflineServices } from '../../../test/phone/renderComponent';
import { createDevicePushGateway } from './createDevicePushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const createGateway = () => createDevicePushGateway(createOfflineServices().client);

function launchFromNotification(data: object) {
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValue({ notification: { request: { content: { data } } } });
}

beforeEach(() => jest.clearAllMocks());

test('delivers the tap that launched the app, with the null fields that the system dropped', () => {
  launchFromNotification({ id: 'first', type: 'picked_up', orderId: 'order', createdAt: 1 });
  const handleTap = jest.fn();

  createGateway().onTap(handleTap);

  expect(handleTap).toHaveBeenCalledWith(expect.objectContaining({ orderId: 'order', supportRequestId: null }));
});

test('ignores a tap on a notification that it did not present', () => {
  launchFromNotification({});
  const handleTap = jest.fn();

  createGateway().onTap(handleTap);

  expect(handleTap).not.toHaveBeenCalled();
});

test('does not prompt once the permission is blocked', async () => {
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValue({ granted: false, canAskAgain: false, status: 'denied' });

  expect(await createGateway().register('Orders')).toBe('blocked');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

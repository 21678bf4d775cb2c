import { getNotificationTarget } from './notificationTarget';

test('an answer from support opens its request, also when it is about an order', () => {
  expect(getNotificationTarget({ supportRequestId: 'r1', orderId: 'o1' }).path).toBe('/help?requestId=r1');
});

test('a change to an order opens that order', () => {
  expect(getNotificationTarget({ supportRequestId: null, orderId: 'o1' }).path).toBe('/orders/o1');
});

test('a notification without an order or a request opens the wallet', () => {
  expect(getNotificationTarget({ supportRequestId: null, orderId: null }).path).toBe('/wallet');
});

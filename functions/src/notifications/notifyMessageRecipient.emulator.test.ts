import {
  createCustomer,
  createDriver,
  getAdminContext,
  listData,
  setUpEmulatorTests,
  waitUntil,
  type SignedInUser,
} from '../../../test/harness';
import { createTestServerContext } from '../../../test/harness/inProcess';
import { assignOrder, NEAR_PICKUP, sendChatMessage } from '../../../test/server/accountScenarios';
import { notifyMessageRecipient } from './notifyMessageRecipient';

setUpEmulatorTests();

const { collections } = getAdminContext();
let users: Record<'customer' | 'driver', SignedInUser>;
let orderId: string;
beforeEach(async () => {
  users = {
    customer: await createCustomer({ balance: 10_000 }),
    driver: await createDriver({ position: NEAR_PICKUP }),
  };
  orderId = await assignOrder(users.customer, users.driver);
});

async function listMessageNotifications({ id }: SignedInUser) {
  return listData(await collections.notifications(id).where('type', '==', 'new_message').get());
}

const waitForNotification = (user: SignedInUser) => waitUntil(async () => (await listMessageNotifications(user))[0]);

test.each([
  ['customer', 'driver'],
  ['driver', 'customer'],
] as const)('a message from the %s notifies only the %s', async (sender, recipient) => {
  await sendChatMessage(users[sender], orderId, 'At the gate');

  expect(await waitForNotification(users[recipient])).toMatchObject({ orderId });
  expect(await listMessageNotifications(users[sender])).toEqual([]);
});

test('a repeated delivery of the trigger notifies once', async () => {
  await sendChatMessage(users.customer, orderId, 'At the gate');
  const notification = await waitForNotification(users.driver);
  const [messageSnapshot] = (await collections.messages(orderId).get()).docs;

  await notifyMessageRecipient(createTestServerContext(), messageSnapshot);

  expect(await listMessageNotifications(users.driver)).toEqual([notification]);
});

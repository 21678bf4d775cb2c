import { randomUUID } from 'node:crypto';
import { listenToNotifications } from '@oriole/client/core';
import { screen } from '@testing-library/react-native';
import {
  createCustomer,
  createStaff,
  getAdminContext,
  listData,
  setUpEmulatorTests,
  type SignedInUser,
} from '../../../../test/harness';
import { fillField, press } from '../../../../test/phone/interactions';
import { launchApp } from '../../../../test/phone/launchApp';

const QUESTION = 'Can a van take a sofa?';
const ANSWER = 'Yes, up to 1.7 m long.';

setUpEmulatorTests();

async function openNewThread(customer: SignedInUser) {
  const phone = await launchApp(customer);
  await press('Profile', 'tab');
  await press('Help');
  await press('Contact support');
  await screen.findByText('How can we help?');
  return phone;
}

async function listRequests() {
  return listData(await getAdminContext().collections.supportRequests.get());
}

async function answerRequest(requestId: string) {
  const staff = await createStaff();
  await staff.api.answerSupportRequest({ actionId: randomUUID(), requestId, text: ANSWER, shouldClose: false });
}

test('shows the answer of staff in the open thread', async () => {
  await openNewThread(await createCustomer());
  await fillField('Message support', QUESTION);
  await press('Send');
  await screen.findByText('Sent. Our answer will appear here.');

  await answerRequest((await listRequests())[0].id);

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
});

test('stores a message once when it is sent again after a lost response', async () => {
  const phone = await openNewThread(await createCustomer());
  await fillField('Message support', QUESTION);
  await phone.setNetwork('losing_responses');
  await press('Send');
  await screen.findByText(/Check your internet/);
  await phone.setNetwork('connected');

  await press('Send');
  await screen.findByDisplayValue('');

  expect((await listRequests()).flatMap(({ messages }) => messages)).toMatchObject([{ text: QUESTION }]);
});

test('opens the thread from the banner that announces an answer', async () => {
  const customer = await createCustomer();
  const requestId = randomUUID();
  await customer.api.sendSupportMessage({ requestId, messageId: randomUUID(), orderId: null, text: QUESTION });
  await launchApp(customer, ({ pushGateway, client }) => {
    pushGateway.onMessage = (handler) => listenToNotifications(client, handler);
  });
  await screen.findByRole('tab', { name: 'Book' });

  await answerRequest(requestId);
  await press(/Support has answered/);

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
});

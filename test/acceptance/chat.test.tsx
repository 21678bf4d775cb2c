import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';
import { performSteps, startJob, STEP_COUNTS, type JobFixture } from '../server/orderScenarios';
import { getAdminContext, listData, setUpEmulatorTests } from '../harness';
import { fillField, press } from '../phone/interactions';
import { launchAtOrder } from './orderSteps';

setUpEmulatorTests();

async function listStoredTexts({ orderId }: JobFixture) {
  return listData(await getAdminContext().collections.messages(orderId).get()).map(({ text }) => text);
}

async function sendDriverMessage({ orderId, driver }: JobFixture, text: string) {
  const id = randomUUID();
  const message = { id, orderId, senderId: driver.id, driverId: driver.id, text, sentAt: Timestamp.now() };
  await getAdminContext().collections.messages(orderId).doc(id).set(message);
}

async function launchAtChat() {
  const job = await startJob();
  const phone = await launchAtOrder(job.customer);
  await press('Chat');
  await screen.findByText(/^No messages yet/);
  return { job, phone };
}

test('stores a typed message', async () => {
  const { job } = await launchAtChat();

  await fillField(/^Message /, ' Two boxes are fragile ');
  await press('Send');

  await waitFor(async () => expect(await listStoredTexts(job)).toEqual(['Two boxes are fragile']));
});

test('sends a quick reply that was tapped offline after reconnecting', async () => {
  const { job, phone } = await launchAtChat();
  await phone.setNetwork('disconnected');
  await press('Please call me');
  await screen.findByText('Sending…');

  await phone.setNetwork('connected');

  await waitFor(async () => expect(await listStoredTexts(job)).toEqual(['Please call me']));
});

test("counts the driver's messages as unread until the chat is opened", async () => {
  const job = await startJob();
  await launchAtOrder(job.customer);
  await sendDriverMessage(job, 'I am at the loading bay');

  await press(/^Chat\D+1/);
  await screen.findByText('I am at the loading bay');
  await press('Back');

  expect(await screen.findByRole('button', { name: /^Chat$/ })).toBeOnTheScreen();
});

test('closes when the order ends', async () => {
  const { job } = await launchAtChat();

  await performSteps(job, STEP_COUNTS.completed);

  expect(await screen.findByText('This chat has closed')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { cancelAsStaff, createStops, startJob, STEP_COUNTS } from '../../../../test/server/orderScenarios';
import { listEvents, listProofs } from '../../../../test/server/storedData';
import { createStaff, getAdminContext, listData, setUpEmulatorTests, waitUntil } from '../../../../test/harness';
import { press } from '../../../../test/phone/interactions';
import { launchApp, type TestPhone } from '../../../../test/phone/launchApp';
import {
  deliverWithSignature,
  drawSignature,
  openProofCapture,
  waitForOrderState,
} from '../../../../test/phone/driverInteractions';

setUpEmulatorTests();

async function launchOffline(driver: { customToken: string }) {
  const phone = await launchApp(driver);
  await screen.findByRole('button', { name: 'Navigate' });
  await phone.setNetwork('disconnected');
  return phone;
}

function listQueuedCompletionTimes(phone: TestPhone, driverId: string): number[] {
  const { unsentActions } = JSON.parse(phone.storage.items.get(`actionQueue:${driverId}`)!);
  return unsentActions
    .filter(({ action }: { action: { type: string } }) => action.type === 'complete_stop')
    .map(({ occurredAt }: { occurredAt: number }) => occurredAt);
}

test.each([
  ['assigned', STEP_COUNTS.assigned, 'Arrived at pickup'],
  ['at_pickup', STEP_COUNTS.atPickup, 'Picked up'],
  ['in_transit', STEP_COUNTS.pickedUp, 'Arrived at stop 1'],
  ['in_transit at a drop-off', STEP_COUNTS.atFirstDropoff, 'Complete stop'],
])('returns to the same step after an offline restart in %s', async (_state, stepCount, stepLabel) => {
  const phone = await launchOffline((await startJob({}, stepCount)).driver);

  await phone.restart();

  expect(await screen.findByRole('button', { name: stepLabel })).toBeOnTheScreen();
});

test('delivers three proofs signed offline, each to its own stop with its own time', async () => {
  const { driver, orderId } = await startJob(
    { podRequired: true, stops: createStops({}, {}, {}) },
    STEP_COUNTS.pickedUp,
  );
  const phone = await launchOffline(driver);
  await deliverWithSignature(1, 'Aisha');
  await deliverWithSignature(2, 'Ben');
  await deliverWithSignature(3, 'Chen');
  await screen.findByText('6 to send');
  const [firstAt, secondAt, thirdAt] = listQueuedCompletionTimes(phone, driver.id);

  await phone.setNetwork('connected');

  await waitForOrderState(orderId, 'completed');
  expect(await listProofs(orderId)).toMatchObject([
    { stopId: `${orderId}-1`, signerName: 'Aisha', capturedAt: firstAt },
    { stopId: `${orderId}-2`, signerName: 'Ben', capturedAt: secondAt },
    { stopId: `${orderId}-3`, signerName: 'Chen', capturedAt: thirdAt },
  ]);
});

test('completes a stop once, with its original time, when the app is killed during the proof upload', async () => {
  const { driver, orderId } = await startJob({ podRequired: true }, STEP_COUNTS.atFirstDropoff);
  const phone = await launchApp(driver);
  await openProofCapture();
  await phone.setNetwork('losing_responses');
  await drawSignature();
  await press('Complete stop');
  await waitForOrderState(orderId, 'completed');
  const queuedTimes = listQueuedCompletionTimes(phone, driver.id);

  await phone.restart();
  await phone.setNetwork('connected');

  await waitUntil(() => listQueuedCompletionTimes(phone, driver.id).length === 0);
  const completions = (await listEvents(orderId)).filter(({ type }) => type === 'stop_completed');
  expect(completions.map(({ occurredAt }) => occurredAt)).toEqual(queuedTimes);
  expect(screen.queryByText(/wasn’t accepted/)).toBeNull();
});

test('queues the action and advances the screen when requests hang on a full signal', async () => {
  const phone = await launchApp((await startJob()).driver);
  await screen.findByRole('button', { name: 'Arrived at pickup' });
  await phone.setNetwork('hanging');

  await press('Arrived at pickup');

  expect(await screen.findByRole('button', { name: 'Picked up' })).toBeOnTheScreen();
  expect(await screen.findByText('1 to send')).toBeOnTheScreen();
});

test('explains the refusal, and gives staff the proof and cash, when the order was cancelled while offline', async () => {
  const booking = { podRequired: true, stops: createStops({ codAmount: 4500 }) };
  const { driver, orderId } = await startJob(booking, STEP_COUNTS.atFirstDropoff);
  const phone = await launchOffline(driver);
  await cancelAsStaff(await createStaff(), orderId);
  await openProofCapture();
  await drawSignature();
  await press('I have collected the cash', 'checkbox');
  await press('Complete stop');
  await screen.findByText('1 to send');

  await phone.setNetwork('connected');

  await screen.findByText('This order was cancelled');
  await screen.findByText('1 step wasn’t accepted');
  expect(screen.getByText('This order has ended.')).toBeOnTheScreen();
  expect(listData(await getAdminContext().collections.refusedActions.get())).toMatchObject([
    { cashAmount: 4500, action: { signature: expect.any(String) } },
  ]);
});

test('shows a cancellation that happened while the app was closed', async () => {
  const { driver, orderId } = await startJob();
  const phone = await launchApp(driver);
  await screen.findByRole('button', { name: 'Arrived at pickup' });
  screen.unmount();
  await cancelAsStaff(await createStaff(), orderId);

  await phone.open();

  expect(await screen.findByText('This order was cancelled')).toBeOnTheScreen();
});

test('gives staff the cash of an action whose image file is missing', async () => {
  const booking = { podRequired: true, stops: createStops({ codAmount: 4500 }) };
  const phone = await launchOffline((await startJob(booking, STEP_COUNTS.atFirstDropoff)).driver);
  await openProofCapture();
  await drawSignature();
  await press('I have collected the cash', 'checkbox');
  await press('Complete stop');
  await screen.findByText('1 to send');
  phone.services.driver.imageFiles.contents.clear();

  await phone.setNetwork('connected');

  await screen.findByText('1 step wasn’t accepted');
  expect(listData(await getAdminContext().collections.refusedActions.get())).toMatchObject([
    { errorCode: 'invalid_image', cashAmount: 4500 },
  ]);
});

test('shows the amount of the current cash stop while offline', async () => {
  const { driver } = await startJob(
    { stops: createStops({ codAmount: 1000 }, { codAmount: 2550 }) },
    STEP_COUNTS.atFirstDropoff,
  );
  await launchOffline(driver);
  await openProofCapture();
  await press('I have collected the cash', 'checkbox');
  await press('Complete stop');

  await press('Arrived at stop 2');
  await openProofCapture();

  expect(screen.getByText(/25\.50$/)).toBeOnTheScreen();
});

test('refuses to sign out with unsent actions', async () => {
  await launchOffline((await startJob({}, STEP_COUNTS.atFirstDropoff)).driver);
  await openProofCapture();
  await press('Complete stop');
  await press('Back to jobs');

  await press('Profile', 'tab');
  await press('Sign out');

  expect(await screen.findByText(/Some of your steps haven’t been sent yet/)).toBeOnTheScreen();
});

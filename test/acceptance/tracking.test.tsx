import { randomUUID } from 'node:crypto';
import { DAY_MS, JOB_POSITION_INTERVAL_MS, MATCHING_TIMEOUT_MS, MINUTE_MS } from '@oriole/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  cancelAsStaff,
  createFundedCustomer,
  INITIAL_BALANCE,
  performSteps,
  startJob,
  STEP_COUNTS,
} from '../server/orderScenarios';
import { getOrder } from '../server/storedData';
import {
  advanceClock,
  createHttpClient,
  createStaff,
  getServerTime,
  offsetPosition,
  placeOrder,
  SAMPLE_PLACES,
  setDriverPosition,
  setUpEmulatorTests,
  type SignedInUser,
} from '../harness';
import { press } from '../phone/interactions';
import { launchApp } from '../phone/launchApp';
import { getVehiclePosition, launchAtOrder } from './orderSteps';

setUpEmulatorTests();

async function launchAtUnmatchedOrder() {
  const customer = await createFundedCustomer();
  await placeOrder(customer);
  const phone = await launchAtOrder(customer);
  await screen.findByText('Finding your driver');
  await advanceClock(MATCHING_TIMEOUT_MS);
  await screen.findByText('No driver took this order');
  return phone;
}

async function moveDriverPin(driver: SignedInUser, distanceFromPickupM: number): Promise<void> {
  const { lat, lng } = offsetPosition(SAMPLE_PLACES.pickup, distanceFromPickupM, 270);
  await setDriverPosition(driver, { lat, lng });
  await waitFor(() => expect(getVehiclePosition()).toBe(`${lat},${lng}`));
}

test('acceptance 8: with no drivers online, the order is unmatched after 5 minutes and the wallet is refunded', async () => {
  await launchAtUnmatchedOrder();
  expect(screen.getByText(/refunded to your wallet$/)).toBeOnTheScreen();

  await press('Back');
  await press('Wallet', 'tab');

  expect(await screen.findByText('Refund')).toBeOnTheScreen();
  expect(screen.getByText(`S$${(INITIAL_BALANCE / 100).toLocaleString('en')}.00`)).toBeOnTheScreen();
});

test('Try again after an unmatched order places a new one', async () => {
  await launchAtUnmatchedOrder();

  await press('Try again');
  await press('Place order');

  expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
});

test("acceptance 9: the driver's phone moves, and the customer's map pin follows within 10 seconds", async () => {
  const { customer, driver } = await startJob();
  const { locationSource } = (await launchApp(driver)).services.driver;
  await waitFor(() => expect(locationSource.intervalMs).toBe(JOB_POSITION_INTERVAL_MS));
  // Both apps stay mounted, and `screen` refers to the customer's from here on.
  await launchAtOrder(customer);
  await screen.findByTestId('map-vehicle');
  const { lat, lng } = offsetPosition(SAMPLE_PLACES.pickup, 100, 270);

  await locationSource.moveTo({ lat, lng });

  await waitFor(() => expect(getVehiclePosition()).toBe(`${lat},${lng}`), { timeout: 10_000 });
});

test('a position update does not re-render the driver card or the stop rows', async () => {
  const { customer, driver, orderId } = await startJob();
  const { queryClient } = (await launchAtOrder(customer)).services.client;
  await screen.findByTestId('map-vehicle');
  // The first snapshot of the proofs renders the rows again. One move later, React has committed that render.
  await waitFor(() => expect(queryClient.getQueryData(['proofs', orderId])).toEqual([]));
  await moveDriverPin(driver, 200);
  // A host element keeps its props object until its component renders again.
  const listProps = () => [driver.name, SAMPLE_PLACES.firstDropoff.title].map((text) => screen.getByText(text).props);
  const [cardProps, rowProps] = listProps();

  await moveDriverPin(driver, 100);

  expect(listProps()[0]).toBe(cardProps);
  expect(listProps()[1]).toBe(rowProps);
});

test("shows the driver's name and plate", async () => {
  const { customer, orderId } = await startJob();
  const { driver } = await getOrder(orderId);

  await launchAtOrder(customer);

  expect(await screen.findByText(driver.name)).toBeOnTheScreen();
  expect(screen.getByText(driver.plate)).toBeOnTheScreen();
});

test('shows "last updated Ns ago" when position updates stop', async () => {
  const phone = await launchAtOrder((await startJob()).customer);
  await screen.findByTestId('map-vehicle');

  await advanceClock(40_000);
  await phone.services.client.connection.probe();

  expect(await screen.findByText(/^Last updated \d+s ago$/)).toBeOnTheScreen();
});

test('tells the customer when a job stalls between stops', async () => {
  const phone = await launchAtOrder((await startJob({}, STEP_COUNTS.pickedUp)).customer);

  await advanceClock(60 * MINUTE_MS);
  await phone.services.client.connection.probe();

  expect(await screen.findByText(/taking longer than planned/)).toBeOnTheScreen();
});

test('shows a state that changed while the app was suspended once it reconnects', async () => {
  const job = await startJob();
  const phone = await launchAtOrder(job.customer);
  await screen.findByText('Your driver is on the way to the pickup');
  await phone.setNetwork('hanging');
  await performSteps(job, STEP_COUNTS.pickedUp);

  await phone.setNetwork('connected');

  expect(await screen.findByText('On the way to drop-off 1 of 1')).toBeOnTheScreen();
});

test('cancels with the chosen reason', async () => {
  const { customer, orderId } = await startJob();
  await launchAtOrder(customer);

  await press('Cancel order');
  await press('My plans changed', 'radio');
  await press('Confirm cancellation');

  await screen.findByText('Order cancelled');
  expect(await getOrder(orderId)).toMatchObject({ state: 'cancelled', cancelReason: 'changed_plans' });
});

test('offers Contact support instead of Cancel once the driver is at the pickup', async () => {
  await launchAtOrder((await startJob({}, STEP_COUNTS.atPickup)).customer);

  expect(await screen.findByRole('button', { name: 'Contact support' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
});

test('shows the reason when staff cancel the order', async () => {
  const { customer, orderId } = await startJob();
  await launchAtOrder(customer);

  await cancelAsStaff(await createStaff(), orderId);

  expect(await screen.findByText('Sender asked by phone')).toBeOnTheScreen();
});

test('shows a scheduled order as scheduled', async () => {
  const customer = await createFundedCustomer();
  await placeOrder(customer, { scheduledAt: getServerTime() + DAY_MS });

  await launchAtOrder(customer);

  expect(await screen.findByText('Pickup scheduled')).toBeOnTheScreen();
});

test('shares a tracking link that opens without an account', async () => {
  const phone = await launchAtOrder((await startJob()).customer);

  await press('Share tracking link');
  await press(new RegExp(SAMPLE_PLACES.firstDropoff.title));
  await waitFor(() => expect(phone.services.links.sharedMessages).toHaveLength(1));

  const [, token] = phone.services.links.sharedMessages[0].split('/track/');
  const { destination } = await createHttpClient(null).getSharedTracking({ token });
  expect(destination.title).toBe(SAMPLE_PLACES.firstDropoff.title);
});

test('a tap on a notification opens its order', async () => {
  const { customer, orderId } = await startJob();
  const phone = await launchApp(customer);
  await screen.findByRole('tab', { name: 'Orders' });
  const notification = {
    id: randomUUID(),
    type: 'driver_assigned',
    orderId,
    orderReference: null,
    stopSeq: null,
    supportRequestId: null,
    createdAt: getServerTime(),
  };

  act(() => phone.services.pushGateway.tap(notification));

  expect(await screen.findByText('Your driver is on the way to the pickup')).toBeOnTheScreen();
});

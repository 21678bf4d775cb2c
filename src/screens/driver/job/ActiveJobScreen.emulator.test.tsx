import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createStops, performSteps, startJob, STEP_COUNTS } from '../../../../test/server/orderScenarios';
import { getOrder, listLedgerPostings, listProofs, listStops } from '../../../../test/server/storedData';
import {
  createStaff,
  getAdminContext,
  SAMPLE_IMAGES,
  SAMPLE_MARKET,
  SAMPLE_PLACES,
  setUpEmulatorTests,
} from '../../../../test/harness';
import { fillField, press } from '../../../../test/phone/interactions';
import { launchApp } from '../../../../test/phone/launchApp';
import {
  drawSignature,
  openProofCapture,
  reviewDriver,
  waitForOrderState,
} from '../../../../test/phone/driverInteractions';

setUpEmulatorTests();

function launchWithCamera(driver: { customToken: string }) {
  return launchApp(
    driver,
    (services) => (services.imagePicker.result = { status: 'picked', image: SAMPLE_IMAGES.photo }),
  );
}

test('takes a job through its four steps to the summary, and back to Jobs', async () => {
  const { driver, orderId } = await startJob();
  await launchApp(driver);

  await press('Arrived at pickup');
  await press('Picked up');
  await press('Arrived at stop 1');
  await openProofCapture();
  await press('Complete stop');
  await screen.findByText('Job complete');
  await press('Back to jobs');

  expect(await screen.findByText('Looking for jobs')).toBeOnTheScreen();
  await waitForOrderState(orderId, 'completed');
});

test('records the cash fare at pickup', async () => {
  const { driver, orderId } = await startJob({ paymentMethod: 'cash' }, STEP_COUNTS.atPickup);
  await launchApp(driver);

  await press('Picked up');
  await press('I have collected the cash', 'checkbox');
  await press('Picked up');

  const { total } = await waitForOrderState(orderId, 'in_transit');
  expect(await listLedgerPostings(driver)).toEqual([['cash_fare', -total]]);
});

test('records the cost and receipt of a purchase', async () => {
  const { driver, orderId } = await startJob(
    { purchaseRequest: { items: 'Egg tarts', budget: 2000 } },
    STEP_COUNTS.atPickup,
  );
  await launchWithCamera(driver);

  await press('Picked up');
  await fillField('What you paid', '12.50');
  await press(/Add a photo of the receipt/);
  await screen.findByText('Photo added');
  await press('Picked up');

  expect((await waitForOrderState(orderId, 'in_transit')).purchase).toEqual({
    cost: 1250,
    receiptUrl: expect.any(String),
  });
});

test('adds a return stop after a failed drop-off', async () => {
  const { driver, orderId } = await startJob({}, STEP_COUNTS.atFirstDropoff);
  await launchWithCamera(driver);

  await press('Can’t deliver');
  await press('Nobody there', 'radio');
  await press(/Add a photo of the place/);
  await screen.findByText('Photo added');
  await press('Report failed drop-off');
  await press('Arrived at sender');
  await openProofCapture();
  await press('Complete stop');

  await waitForOrderState(orderId, 'completed');
  expect(await listStops(orderId)).toMatchObject([{}, { failure: { reason: 'recipient_absent' } }, { kind: 'return' }]);
});

test('includes the cash of the last stop in the summary once the order has ended', async () => {
  const job = await startJob({ stops: createStops({ codAmount: 12_000 }) }, STEP_COUNTS.atFirstDropoff);
  await launchApp(job.driver);
  await screen.findByRole('button', { name: 'Complete stop' });

  await performSteps(job, 1);

  await screen.findByText('Cash collected');
  expect(screen.getByText(/120\.00$/)).toBeOnTheScreen();
});

test('stores the position with the proof', async () => {
  const { driver, orderId } = await startJob({ podRequired: true }, STEP_COUNTS.atFirstDropoff);
  const { lat, lng } = SAMPLE_PLACES.firstDropoff;
  const phone = await launchApp(driver);
  await openProofCapture();

  await phone.services.driver.locationSource.moveTo({ lat, lng });
  await drawSignature();
  await press('Complete stop');

  await waitForOrderState(orderId, 'completed');
  expect(await listProofs(orderId)).toMatchObject([{ lat, lng, signerName: 'Daniel Wong' }]);
});

test('releases the job before pickup', async () => {
  const { driver, orderId } = await startJob();
  await launchApp(driver);

  await press('More');
  await press('Release this job');
  await press('The goods don’t fit', 'radio');
  await press('Release job');

  expect(await screen.findByText('Looking for jobs')).toBeOnTheScreen();
  expect((await getOrder(orderId)).state).toBe('matching');
});

test('alerts the driver when staff give the job to another driver', async () => {
  const { driver, orderId } = await startJob();
  const { haptics } = (await launchApp(driver)).services;
  await screen.findByRole('button', { name: 'Arrived at pickup' });

  await (await createStaff()).api.rematchOrder({ actionId: randomUUID(), orderId });

  expect(await screen.findByText('This job is no longer yours')).toBeOnTheScreen();
  await waitFor(() => expect(haptics.playedEffects).toContain('warning'));
});

test('shows no banner for a removed job over a handover form', async () => {
  const { driver, orderId } = await startJob({}, STEP_COUNTS.atFirstDropoff);
  const { pushGateway } = (await launchApp(driver)).services;
  await openProofCapture();
  const details = { orderReference: null, stopSeq: null, supportRequestId: null, createdAt: Date.now() };

  act(() => pushGateway.deliver({ id: randomUUID(), type: 'job_removed', orderId, ...details }));

  expect(screen.queryByText('Job withdrawn')).toBeNull();
});

test('lets a suspended driver finish the job', async () => {
  const { driver, orderId } = await startJob({}, STEP_COUNTS.atFirstDropoff);
  await reviewDriver(driver.id, 'suspend', 'Your licence has expired.');
  await launchApp(driver);

  await openProofCapture();
  await press('Complete stop');

  await waitForOrderState(orderId, 'completed');
});

test('shows the accepted earning after prices change during the job', async () => {
  const { driver, orderId } = await startJob({ stops: createStops({}, {}) }, STEP_COUNTS.atFirstDropoff + 2);
  await launchApp(driver);
  const { collections } = getAdminContext();
  const acceptedEarning = (await getOrder(orderId)).driverEarning!;

  await collections.vehicleTypes(SAMPLE_MARKET.id).doc('van').update({ baseFare: 9900 });
  await collections.markets.doc(SAMPLE_MARKET.id).update({ commissionPercent: 50 });
  await openProofCapture();
  await press('Complete stop');

  await screen.findByText('Job complete');
  expect(screen.getAllByText(`${SAMPLE_MARKET.currencySymbol}${(acceptedEarning / 100).toFixed(2)}`)).toHaveLength(2);
});

import { randomUUID } from 'node:crypto';
import { MATCHING_TIMEOUT_MS, MINUTE_MS } from '@oriole/domain';
import { advanceClock, createDriver, createStaff, setUpEmulatorTests } from '../../../test/harness';
import {
  acceptPendingOffer,
  createDriverAt,
  createOfferedOrder,
  INITIAL_BALANCE,
  performSteps,
  startJob,
  STEP_COUNTS,
  type JobFixture,
} from '../../../test/server/orderScenarios';
import {
  getBalance,
  getLocation,
  getOrder,
  listEvents,
  listLedgerPostings,
  listNotificationTypes,
  listOfferResults,
  listStops,
} from '../../../test/server/storedData';

setUpEmulatorTests();

function releaseJob({ driver, orderId }: JobFixture, actionId = randomUUID()) {
  return driver.api.releaseJob({ actionId, orderId, reason: 'vehicle_problem' });
}

async function rematchOrder({ orderId }: JobFixture) {
  return (await createStaff()).api.rematchOrder({ actionId: randomUUID(), orderId });
}

describe.each([
  ['releaseJob', releaseJob],
  ['rematchOrder', rematchOrder],
])('%s', (_, returnToMatching) => {
  test('offers the order to another driver at once', async () => {
    const job = await startJob();
    const nextDriver = await createDriverAt(1000);

    await returnToMatching(job);

    expect(await getOrder(job.orderId)).toMatchObject({ state: 'matching', matchingAttempt: 2, driver: null });
    expect(await listOfferResults(nextDriver)).toEqual(['pending']);
  });

  test('closes the live position and frees the driver', async () => {
    const job = await startJob();

    await returnToMatching(job);

    expect(await getLocation(job.driver)).toMatchObject({ isAvailable: true, activeCustomerId: null });
  });

  test('never offers the order to that driver again', async () => {
    const job = await startJob();

    await returnToMatching(job);
    await advanceClock(2 * MINUTE_MS, { reportingDrivers: [job.driver] });

    expect(await listOfferResults(job.driver)).toEqual(['accepted']);
  });

  test('is refused after pickup', async () => {
    const job = await startJob({}, STEP_COUNTS.pickedUp);

    await expect(returnToMatching(job)).rejects.toMatchObject({ code: 'job_already_picked_up' });
  });

  test('is refused for an order without a driver', async () => {
    await expect(returnToMatching(await createOfferedOrder())).rejects.toMatchObject({ code: 'job_not_assigned' });
  });
});

test('a released order gets a new 5 minutes', async () => {
  const job = await startJob();
  await advanceClock(10 * MINUTE_MS);

  await releaseJob(job);
  await advanceClock(4 * MINUTE_MS);

  expect(await getOrder(job.orderId)).toMatchObject({ state: 'matching' });
});

test('a released order that finds no driver is refunded', async () => {
  const job = await startJob();

  await releaseJob(job);
  await advanceClock(MATCHING_TIMEOUT_MS);

  expect(await getBalance(job.customer)).toBe(INITIAL_BALANCE);
});

test('a release at the pickup clears the arrival and the approach', async () => {
  const job = await startJob({}, STEP_COUNTS.atPickup);

  await releaseJob(job);

  expect((await listStops(job.orderId))[0]).toMatchObject({ arrivedAt: null, leg: null });
});

test('only the driver who completes a released order is paid', async () => {
  const job = await startJob({}, STEP_COUNTS.atPickup);
  const nextDriver = await createDriverAt(1000);
  await releaseJob(job);
  await acceptPendingOffer(nextDriver);

  await performSteps({ ...job, driver: nextDriver }, STEP_COUNTS.completed);

  expect(await listLedgerPostings(job.driver)).toEqual([]);
  expect(await listLedgerPostings(nextDriver)).toEqual([['earning', expect.any(Number)]]);
});

test('a replayed release leaves the next driver on the order', async () => {
  const job = await startJob();
  const nextDriver = await createDriverAt(1000);
  const actionId = randomUUID();
  await releaseJob(job, actionId);
  await acceptPendingOffer(nextDriver);

  await releaseJob(job, actionId);

  expect(await getOrder(job.orderId)).toMatchObject({ state: 'assigned', driverId: nextDriver.id });
});

test('a release records its reason for staff', async () => {
  const job = await startJob();

  await releaseJob(job);

  expect((await listEvents(job.orderId)).at(-1)).toMatchObject({ type: 'released', releaseReason: 'vehicle_problem' });
});

test('a driver cannot release the job of another driver', async () => {
  const job = await startJob();

  await expect(releaseJob({ ...job, driver: await createDriver() })).rejects.toMatchObject({
    code: 'job_not_assigned',
  });
});

test('a rematch notifies the driver and the customer', async () => {
  const job = await startJob();

  await rematchOrder(job);

  expect(await listNotificationTypes(job.driver)).toContain('job_removed');
  expect(await listNotificationTypes(job.customer)).toContain('order_rematching');
});

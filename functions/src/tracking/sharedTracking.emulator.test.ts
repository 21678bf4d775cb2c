import { DAY_MS, MINUTE_MS } from '@oriole/domain';
import {
  advanceClock,
  createCustomer,
  createHttpClient,
  getServerTime,
  offsetPosition,
  SAMPLE_PLACES,
  setDriverPosition,
  setUpEmulatorTests,
} from '../../../test/harness';
import {
  createCompleteStop,
  createOfferedOrder,
  createStops,
  performSteps,
  startJob,
  STEP_COUNTS,
  submitAction,
  type JobFixture,
} from '../../../test/server/orderScenarios';

setUpEmulatorTests();

const signedOutClient = createHttpClient(null);
const twoDropoffs = createStops({ contactName: 'Nadia Karim', codAmount: 7777 }, { codAmount: 300 });

function createLink({ customer, orderId }: JobFixture, stopSeq = 1) {
  return customer.api.createTrackingLink({ orderId, stopSeq });
}

describe('createTrackingLink', () => {
  test('returns the same token for the same drop-off', async () => {
    const job = await createOfferedOrder();

    expect(await createLink(job)).toEqual(await createLink(job));
  });

  test('returns a separate 128-bit token for each drop-off', async () => {
    const job = await createOfferedOrder({ stops: twoDropoffs });

    const [first, second] = [await createLink(job, 1), await createLink(job, 2)];

    expect(first.token).toMatch(/^[0-9a-f]{32}$/);
    expect(second.token).not.toBe(first.token);
  });

  test('refuses a drop-off that the order does not have', async () => {
    await expect(createLink(await createOfferedOrder(), 2)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('refuses the order of another customer', async () => {
    const job = { ...(await createOfferedOrder()), customer: await createCustomer() };

    await expect(createLink(job)).rejects.toMatchObject({ code: 'permission_denied' });
  });
});

describe('getSharedTracking', () => {
  test.each([
    [STEP_COUNTS.assigned, 'picking_up'],
    [STEP_COUNTS.pickedUp, 'on_the_way'],
    [STEP_COUNTS.atFirstDropoff, 'arrived'],
    [STEP_COUNTS.completed, 'delivered'],
  ])('after %d driver steps shows %s', async (stepCount, status) => {
    const job = await startJob();
    const link = await createLink(job);

    await performSteps(job, stepCount);

    expect(await signedOutClient.getSharedTracking(link)).toMatchObject({ status });
  });

  test('reveals no other stop and no phone number', async () => {
    const job = await startJob({ stops: twoDropoffs }, STEP_COUNTS.pickedUp);
    const { pickup, firstDropoff } = SAMPLE_PLACES;

    const trackingJson = JSON.stringify(await signedOutClient.getSharedTracking(await createLink(job, 2)));

    const hiddenDetails = [pickup.title, firstDropoff.title, String(firstDropoff.lng), 'Nadia Karim', ':7777', '+65'];
    expect(hiddenDetails.filter((detail) => trackingJson.includes(detail))).toEqual([]);
  });

  test('shows an arrival time and no position while another drop-off comes first', async () => {
    const job = await startJob({ stops: twoDropoffs }, STEP_COUNTS.pickedUp);

    const tracking = await signedOutClient.getSharedTracking(await createLink(job, 2));

    expect(tracking.driverPosition).toBeNull();
    expect(tracking.estimatedArrivalAt).toBeGreaterThan(tracking.serverTime);
  });

  test.each([
    [50, false],
    [500, true],
  ])('with the driver %i m from the previous drop-off, shows the position: %s', async (distanceM, isShown) => {
    const job = await startJob({ stops: twoDropoffs }, STEP_COUNTS.atFirstDropoff + 1);
    await setDriverPosition(job.driver, offsetPosition(SAMPLE_PLACES.firstDropoff, distanceM, 0));

    const { driverPosition } = await signedOutClient.getSharedTracking(await createLink(job, 2));

    expect(driverPosition !== null).toBe(isShown);
  });

  test('stops showing the position once the drop-off is done', async () => {
    const job = await startJob({ stops: twoDropoffs }, STEP_COUNTS.atFirstDropoff + 1);

    expect(await signedOutClient.getSharedTracking(await createLink(job, 1))).toMatchObject({ driverPosition: null });
  });

  test('shows a cancellation', async () => {
    const job = await startJob();
    const link = await createLink(job);

    await job.customer.api.cancelOrder({ orderId: job.orderId, reason: 'other' });

    expect(await signedOutClient.getSharedTracking(link)).toMatchObject({ status: 'cancelled', driverPosition: null });
  });

  test('expires an hour after the order ends, whatever the clock of the driver said', async () => {
    const job = await startJob({}, STEP_COUNTS.atFirstDropoff);
    const link = await createLink(job);
    await submitAction(job, createCompleteStop(1), getServerTime() + DAY_MS);

    await advanceClock(60 * MINUTE_MS);

    await expect(signedOutClient.getSharedTracking(link)).rejects.toMatchObject({ code: 'tracking_link_expired' });
  });

  test('answers an unknown token like an expired one', async () => {
    await expect(signedOutClient.getSharedTracking({ token: 'a'.repeat(32) })).rejects.toMatchObject({
      code: 'tracking_link_expired',
    });
  });
});

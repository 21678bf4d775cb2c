import { getDayKey, HOUR_MS, MINUTE_MS } from '@oriole/domain';
import {
  advanceClock,
  getAdminContext,
  getServerTime,
  listData,
  SAMPLE_IMAGES,
  SAMPLE_MARKET,
  SAMPLE_PLACES,
  seedPromo,
  setUpEmulatorTests,
} from '../../../test/harness';
import { createInProcessClient } from '../../../test/harness/inProcess';
import {
  createActionInput,
  createCompleteStop,
  createStops,
  INITIAL_BALANCE,
  listOutcomes,
  performSteps,
  startJob,
  STEP_COUNTS,
  submitAction,
} from '../../../test/server/orderScenarios';
import {
  getBalance,
  getDriver,
  getLocation,
  getOrder,
  listEvents,
  listLedgerPostings,
  listNotificationTypes,
  listProofs,
  listStops,
  listWalletPostings,
} from '../../../test/server/storedData';

setUpEmulatorTests();

const PICK_UP = { type: 'pick_up', isCashCollected: false, purchase: null } as const;
const { signature, photo, receipt } = SAMPLE_IMAGES;

describe('progress', () => {
  test.each([
    [STEP_COUNTS.atPickup, 'at_pickup'],
    [STEP_COUNTS.pickedUp, 'in_transit'],
    [STEP_COUNTS.atFirstDropoff, 'in_transit'],
    [STEP_COUNTS.completed, 'completed'],
  ])('after %d steps the order is %s', async (stepCount, state) => {
    const { orderId } = await startJob({}, stepCount);

    expect(await getOrder(orderId)).toMatchObject({ state });
  });

  test('the customer is notified of each stage', async () => {
    const { customer } = await startJob({ stops: createStops({}, {}) }, STEP_COUNTS.completed);

    expect(await listNotificationTypes(customer)).toEqual([
      'driver_assigned',
      'driver_at_pickup',
      'picked_up',
      'stop_completed',
      'order_completed',
    ]);
  });

  test('completion frees the driver and hides the phone number and the position', async () => {
    const { driver, orderId } = await startJob({}, STEP_COUNTS.completed);

    expect(await getOrder(orderId)).toMatchObject({ driver: { name: driver.name, phone: null } });
    expect(await getDriver(driver)).toMatchObject({ activeOrderId: null });
    expect(await getLocation(driver)).toMatchObject({ isAvailable: true, activeCustomerId: null });
  });

  test.each([
    [50, true],
    [56, false],
  ])('an order completed after %i minutes has isWithinPromise %s', async (minuteCount, isWithinPromise) => {
    const job = await startJob();
    await advanceClock(minuteCount * MINUTE_MS);

    await performSteps(job, STEP_COUNTS.completed);

    expect(await getOrder(job.orderId)).toMatchObject({ isWithinPromise });
  });

  test('a suspended driver can finish the job, and is offline afterwards', async () => {
    const job = await startJob();
    await getAdminContext().collections.drivers.doc(job.driver.id).update({ status: 'suspended' });

    await performSteps(job, STEP_COUNTS.completed);

    expect(await getOrder(job.orderId)).toMatchObject({ state: 'completed' });
    expect(await getDriver(job.driver)).toMatchObject({ online: false });
  });
});

describe('timestamps', () => {
  test('an action sent 20 minutes late keeps its time and raises no implausible_timestamp', async () => {
    const job = await startJob({}, STEP_COUNTS.atPickup);
    const occurredAt = getServerTime();
    await advanceClock(20 * MINUTE_MS);

    await submitAction(job, PICK_UP, occurredAt);

    const order = await getOrder(job.orderId);
    expect(order.pickedUpAt).toBe(occurredAt);
    expect(order.alerts).not.toContain('implausible_timestamp');
  });

  test('a time in the future is kept and flagged', async () => {
    const job = await startJob({}, STEP_COUNTS.atPickup);
    const occurredAt = getServerTime() + HOUR_MS;

    await submitAction(job, PICK_UP, occurredAt);

    expect(await getOrder(job.orderId)).toMatchObject({ pickedUpAt: occurredAt, alerts: ['implausible_timestamp'] });
  });
});

describe('proofs', () => {
  test('three stops signed offline each get their own proof, with their own time', async () => {
    const job = await startJob({ podRequired: true, stops: createStops({}, {}, {}) }, STEP_COUNTS.pickedUp);
    const offlineAt = getServerTime();
    await advanceClock(30 * MINUTE_MS);

    for (const stopSeq of [1, 2, 3]) {
      const signedAt = offlineAt + stopSeq * MINUTE_MS;
      await submitAction(job, { type: 'arrive', stopSeq }, signedAt);
      await submitAction(job, createCompleteStop(stopSeq, { signature, signerName: `Signer ${stopSeq}` }), signedAt);
    }

    const [, ...dropoffs] = await listStops(job.orderId);
    expect(await listProofs(job.orderId)).toMatchObject(
      dropoffs.map(({ id, seq }) => ({
        stopId: id,
        signerName: `Signer ${seq}`,
        capturedAt: offlineAt + seq * MINUTE_MS,
      })),
    );
  });

  test('the signature is stored as an image that belongs to the order', async () => {
    const { customer, orderId } = await startJob({ podRequired: true }, STEP_COUNTS.completed);

    const [proof] = await listProofs(orderId);
    const image = (await getAdminContext().firestore.doc(proof!.signatureUrl!).get()).data();
    expect(image).toMatchObject({ kind: 'signature', customerId: customer.id, orderId });
  });

  test('an upload that is sent three times at once completes the stop once, with the original time', async () => {
    const job = await startJob({ stops: createStops({ codAmount: 2500 }) }, STEP_COUNTS.atFirstDropoff);
    const input = createActionInput(job, createCompleteStop(1, { signature, isCashCollected: true }));

    const outcomes = await listOutcomes([input, input, input].map(createInProcessClient(job.driver).submitJobAction));

    expect(outcomes).toEqual(['succeeded', 'succeeded', 'succeeded']);
    const completions = (await listEvents(job.orderId)).filter(({ type }) => type === 'stop_completed');
    expect(completions).toMatchObject([{ occurredAt: input.occurredAt }]);
  });
});

describe('money', () => {
  test('picking up a cash order debits the total from the ledger', async () => {
    const { driver, orderId } = await startJob({ paymentMethod: 'cash' }, STEP_COUNTS.pickedUp);

    expect(await listLedgerPostings(driver)).toEqual([['cash_fare', -(await getOrder(orderId)).total]]);
  });

  test('a purchase refunds the unspent budget and credits the cost to the driver', async () => {
    const job = await startJob({ purchaseRequest: { items: 'Rice', budget: 4000 } }, STEP_COUNTS.atPickup);

    await submitAction(job, { ...PICK_UP, purchase: { cost: 3150, receipt } });

    expect((await listWalletPostings(job.orderId)).at(-1)).toEqual(['refund', 850]);
    expect(await listLedgerPostings(job.driver)).toEqual([['purchase', 3150]]);
  });

  test('a cash-on-delivery stop moves its own amount from the driver to the customer', async () => {
    const stops = createStops({ codAmount: 2500 }, { codAmount: 700 });

    const { driver, orderId } = await startJob({ stops }, STEP_COUNTS.atFirstDropoff + 1);

    expect((await listWalletPostings(orderId)).at(-1)).toEqual(['cod_payout', 2500]);
    expect(await listLedgerPostings(driver)).toEqual([['cod_collected', -2500]]);
  });

  test('completion credits the earning, which a promo does not reduce', async () => {
    await seedPromo();

    const { driver, orderId } = await startJob({ promoCode: 'SAVE20' }, STEP_COUNTS.completed);

    const { fareSubtotal } = await getOrder(orderId);
    expect(await listLedgerPostings(driver)).toEqual([['earning', fareSubtotal - Math.floor(fareSubtotal * 0.15)]]);
  });

  test('the accepted earning stands when prices and commission change during the job', async () => {
    const job = await startJob();
    const { driverEarning } = await getOrder(job.orderId);
    const { collections } = getAdminContext();
    await collections.markets.doc(SAMPLE_MARKET.id).update({ commissionPercent: 50 });
    await collections.vehicleTypes(SAMPLE_MARKET.id).doc('van').update({ baseFare: 1 });

    await performSteps(job, STEP_COUNTS.completed);

    expect(await getDriver(job.driver)).toMatchObject({ balance: driverEarning });
  });

  test('completion adds the job to the day of the market', async () => {
    const { driver, orderId } = await startJob({}, STEP_COUNTS.completed);

    const { endedAt, driverEarning, distanceM } = await getOrder(orderId);
    expect(listData(await getAdminContext().collections.driverDailyEarnings(driver.id).get())).toEqual([
      { dayKey: getDayKey(endedAt!, SAMPLE_MARKET.timeZone), earning: driverEarning, jobCount: 1, distanceM },
    ]);
  });
});

describe('a failed drop-off', () => {
  async function failFirstDropoff() {
    const job = await startJob({ stops: createStops({ codAmount: 2500 }, {}) }, STEP_COUNTS.atFirstDropoff);
    await submitAction(job, { type: 'fail_stop', stopSeq: 1, reason: 'recipient_absent', note: '', photo });
    return job;
  }

  test('adds a routed return stop at the pickup address, after the last drop-off', async () => {
    const { orderId } = await failFirstDropoff();

    const { title, lat, lng } = SAMPLE_PLACES.pickup;
    const leg = { polyline: expect.any(String) };
    expect((await listStops(orderId))[3]).toMatchObject({ kind: 'return', title, lat, lng, leg });
  });

  test('shares one return stop with a second failure', async () => {
    const job = await failFirstDropoff();
    await performSteps(job, 1);

    await submitAction(job, { type: 'fail_stop', stopSeq: 2, reason: 'no_access', note: '', photo });

    expect((await listStops(job.orderId)).map(({ kind }) => kind)).toEqual(['pickup', 'dropoff', 'dropoff', 'return']);
  });

  test('pays no cash on delivery, costs nothing more, and leaves the earning whole', async () => {
    const job = await failFirstDropoff();

    await performSteps(job, STEP_COUNTS.completed);

    const { total, driverEarning } = await getOrder(job.orderId);
    expect(await getBalance(job.customer)).toBe(INITIAL_BALANCE - total);
    expect(await listLedgerPostings(job.driver)).toEqual([['earning', driverEarning]]);
  });
});

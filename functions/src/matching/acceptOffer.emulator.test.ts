import { randomUUID } from 'node:crypto';
import { MATCHING_TIMEOUT_MS, SECOND_MS } from '@oriole/domain';
import {
  advanceClock,
  advanceClockWithoutTasks,
  createDriver,
  getAdminContext,
  getServerTime,
  placeOrder,
  SAMPLE_MARKET,
  setUpEmulatorTests,
  type SignedInUser,
} from '../../../test/harness';
import { createInProcessClient, createTestServerContext } from '../../../test/harness/inProcess';
import {
  acceptPendingOffer,
  createDriverAt,
  createFundedCustomer,
  createOfferedOrder,
  INITIAL_BALANCE,
  listOutcomes,
  startJob,
} from '../../../test/server/orderScenarios';
import {
  getBalance,
  getDriver,
  getLocation,
  getOrder,
  getPendingOffer,
  listOfferResults,
  listOrders,
  listStops,
} from '../../../test/server/storedData';
import { advanceMatching } from './advanceMatching';
import { getOfferLocks } from './matchingStore';

setUpEmulatorTests();

async function createOrderOfferedToThree() {
  const drivers = await Promise.all([100, 300, 600].map((distanceM) => createDriverAt(distanceM)));
  const orderId = await placeOrder(await createFundedCustomer());
  return { drivers, orderId, offers: await Promise.all(drivers.map(getPendingOffer)) };
}

function acceptInProcess(driver: SignedInUser, { id }: { id: string }) {
  return createInProcessClient(driver).acceptOffer({ offerId: id });
}

describe('an accept', () => {
  test('copies the driver and the offered earning into the order', async () => {
    const { driver, orderId } = await createOfferedOrder();
    const { earning } = await getPendingOffer(driver);

    await acceptPendingOffer(driver);

    expect(await getOrder(orderId)).toMatchObject({
      state: 'assigned',
      driverId: driver.id,
      driver: { name: driver.name, phone: driver.phone, plate: (await getDriver(driver)).plate, rating: null },
      driverEarning: earning,
    });
  });

  test('opens the live position to the customer', async () => {
    const { customer, driver } = await startJob();

    expect(await getLocation(driver)).toMatchObject({ isAvailable: false, activeCustomerId: customer.id });
  });

  test('plans the pickup from the approach of the driver', async () => {
    const { orderId } = await startJob();

    const [{ assignedAt }, [pickup]] = await Promise.all([getOrder(orderId), listStops(orderId)]);
    expect(pickup!.plannedArrivalAt).toBe(assignedAt! + pickup!.leg!.durationS * SECOND_MS);
  });

  test('withdraws the other offers', async () => {
    const { drivers } = await createOrderOfferedToThree();

    await acceptPendingOffer(drivers[1]!);

    expect(await Promise.all(drivers.map(listOfferResults))).toEqual([['withdrawn'], ['accepted'], ['withdrawn']]);
  });

  test('succeeds again when it is replayed', async () => {
    const { driver, orderId } = await createOfferedOrder();
    const { id: offerId } = await getPendingOffer(driver);
    await driver.api.acceptOffer({ offerId });

    expect(await driver.api.acceptOffer({ offerId })).toEqual({ orderId });
  });

  test('stops the matching timeout', async () => {
    const { orderId } = await startJob();

    await advanceClock(2 * MATCHING_TIMEOUT_MS);

    expect(await getOrder(orderId)).toMatchObject({ state: 'assigned' });
  });

  test('is refused after expiresAt, even when the expiry task is late', async () => {
    const { driver } = await createOfferedOrder();

    await advanceClockWithoutTasks(15 * SECOND_MS);

    await expect(acceptPendingOffer(driver)).rejects.toMatchObject({ code: 'offer_expired' });
  });

  test.each([
    ['driver_not_approved', { status: 'suspended' }],
    ['driver_cash_limit_reached', { balance: -SAMPLE_MARKET.maxDriverCashBalance }],
  ] as const)('is refused with %s when the driver changed after the offer', async (code, changes) => {
    const { driver } = await createOfferedOrder({ paymentMethod: 'cash' });
    await getAdminContext().collections.drivers.doc(driver.id).update(changes);

    await expect(acceptPendingOffer(driver)).rejects.toMatchObject({ code });
  });

  test('is refused for the offer of another driver', async () => {
    const [{ driver }, otherDriver] = await Promise.all([createOfferedOrder(), createDriver()]);

    await expect(otherDriver.api.acceptOffer({ offerId: (await getPendingOffer(driver)).id })).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  test('is refused for an unknown offer', async () => {
    const driver = await createDriver();

    await expect(driver.api.acceptOffer({ offerId: randomUUID() })).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('races', () => {
  test('of three concurrent accepts one wins and two are told that the order is taken', async () => {
    const { drivers, offers, orderId } = await createOrderOfferedToThree();

    const outcomes = await listOutcomes(drivers.map((driver, index) => acceptInProcess(driver, offers[index]!)));

    expect(outcomes.toSorted()).toEqual(['offer_taken', 'offer_taken', 'succeeded']);
    expect((await getOrder(orderId)).driverId).toBe(drivers[outcomes.indexOf('succeeded')]!.id);
  });

  test('a driver who accepts two orders at once gets one', async () => {
    const { customer, driver } = await createOfferedOrder();
    const firstOffer = await getPendingOffer(driver);
    // The lock normally prevents the second offer, so the guard in acceptOffer is tested without it.
    await getOfferLocks(createTestServerContext()).doc(driver.id).delete();
    const secondOffer = { id: `${await placeOrder(customer)}-0` };

    const outcomes = await listOutcomes([acceptInProcess(driver, firstOffer), acceptInProcess(driver, secondOffer)]);

    expect(outcomes.sort()).toEqual(['driver_has_active_job', 'succeeded']);
    expect((await listOrders()).map(({ state }) => state).sort()).toEqual(['assigned', 'matching']);
  });

  test('an accept that races a cancellation leaves a refunded order and a free driver', async () => {
    const { customer, driver, orderId } = await createOfferedOrder();
    const offer = await getPendingOffer(driver);

    await listOutcomes([
      acceptInProcess(driver, offer),
      createInProcessClient(customer).cancelOrder({ orderId, reason: 'other' }),
    ]);

    expect(await getOrder(orderId)).toMatchObject({ state: 'cancelled' });
    expect(await getBalance(customer)).toBe(INITIAL_BALANCE);
    expect(await getDriver(driver)).toMatchObject({ activeOrderId: null });
  });

  test('an accept that races the timeout has one outcome, and the money agrees with it', async () => {
    const customer = await createFundedCustomer();
    const orderId = await placeOrder(customer);
    const { createdAt, total } = await getOrder(orderId);
    await advanceClockWithoutTasks(createdAt + 290 * SECOND_MS - getServerTime());
    const driver = await createDriverAt(300);
    await advanceClock(0);
    const offer = await getPendingOffer(driver);

    const [acceptOutcome] = await listOutcomes([
      acceptInProcess(driver, offer),
      advanceMatching(createTestServerContext(), { orderId, dueAt: createdAt + MATCHING_TIMEOUT_MS }),
    ]);

    expect([
      ['succeeded', 'assigned', INITIAL_BALANCE - total],
      ['offer_taken', 'unmatched', INITIAL_BALANCE],
    ]).toContainEqual([acceptOutcome, (await getOrder(orderId)).state, await getBalance(customer)]);
  });
});

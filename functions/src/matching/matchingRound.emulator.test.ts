import { MINUTE_MS, SECOND_MS } from '@oriole/domain';
import {
  advanceClock,
  createDriver,
  createStopFixture,
  placeOrder,
  SAMPLE_MARKET,
  SAMPLE_PLACES,
  setUpEmulatorTests,
} from '../../../test/harness';
import { createInProcessClient } from '../../../test/harness/inProcess';
import {
  createDriverAt,
  createFundedCustomer,
  createOfferedOrder,
  createOrderInput,
  createStops,
  declinePendingOffer,
  startJob,
} from '../../../test/server/orderScenarios';
import {
  getOrder,
  getPendingOffer,
  listNotificationTypes,
  listOfferResults,
  listOffers,
} from '../../../test/server/storedData';

setUpEmulatorTests();

const createDriversAt = (...distancesM: number[]) =>
  Promise.all(distancesM.map((distanceM) => createDriverAt(distanceM)));
const listAllOfferResults = (drivers: { id: string }[]) => Promise.all(drivers.map(listOfferResults));

describe('the first round', () => {
  test('offers the order to the three nearest drivers before createOrder returns', async () => {
    const drivers = await createDriversAt(100, 300, 600, 2500);

    await placeOrder(await createFundedCustomer());

    expect(await listAllOfferResults(drivers)).toEqual([['pending'], ['pending'], ['pending'], []]);
  });

  test('finds the nearest drivers where 70 more are within a kilometre', async () => {
    const nearestDrivers = await createDriversAt(0, 10, 20);
    await createDriversAt(...Array.from({ length: 70 }, (_, index) => 500 + 5 * index));

    await placeOrder(await createFundedCustomer());

    expect(await listAllOfferResults(nearestDrivers)).toEqual([['pending'], ['pending'], ['pending']]);
  });

  test('passes over the closest driver when a river lies between', async () => {
    const pickup = { title: '18 Kim Swee Street', subtitle: '', lat: 1.905547, lng: 105.502688 };
    // 430 m away and 5.5 km by road, against 830 m away and 1 km by road.
    const driverAcrossRiver = await createDriver({ position: { lat: 1.908209, lng: 105.49986 } });
    const driversOnSameBank = await Promise.all(
      [1, 2, 3].map(() => createDriver({ position: { lat: 1.898745, lng: 105.499608 } })),
    );

    await placeOrder(await createFundedCustomer(), {
      stops: [createStopFixture(pickup), createStopFixture(SAMPLE_PLACES.firstDropoff)],
    });

    expect(await listOfferResults(driverAcrossRiver)).toEqual([]);
    expect(await listAllOfferResults(driversOnSameBank)).toEqual([['pending'], ['pending'], ['pending']]);
  });

  test.each([
    ['has another vehicle type', { vehicleTypeId: 'lorry' }],
    ['is suspended', { driver: { status: 'suspended' } }],
    ['is not approved yet', { driver: { status: 'pending' } }],
    ['is offline', { driver: { online: false } }],
  ] as const)('skips a driver who %s', async (_, options) => {
    const driver = await createDriverAt(300, options);

    await placeOrder(await createFundedCustomer());

    expect(await listOffers(driver)).toEqual([]);
  });

  test('skips a driver last seen more than 60 s ago', async () => {
    const driver = await createDriverAt(300);
    await advanceClock(61 * SECOND_MS);

    await placeOrder(await createFundedCustomer());

    expect(await listOffers(driver)).toEqual([]);
  });

  test('skips a driver who has a job', async () => {
    const { customer, driver } = await startJob();

    await placeOrder(customer);

    expect(await listOfferResults(driver)).toEqual(['accepted']);
  });

  test.each([
    ['cash', []],
    ['wallet', ['pending']],
  ] as const)('a driver at the cash limit gets, for a %s order, the offers %j', async (paymentMethod, expected) => {
    const driver = await createDriverAt(300, { driver: { balance: -SAMPLE_MARKET.maxDriverCashBalance } });

    await placeOrder(await createFundedCustomer(), { paymentMethod });

    expect(await listOfferResults(driver)).toEqual(expected);
  });
});

describe('an offer', () => {
  test('pays the subtotal less commission', async () => {
    const { driver, orderId } = await createOfferedOrder();

    const { fareSubtotal } = await getOrder(orderId);
    expect((await getPendingOffer(driver)).earning).toBe(fareSubtotal - Math.floor(fareSubtotal * 0.15));
  });

  test('holds no contact details', async () => {
    const contact = { contactName: 'Nadia Karim', contactPhone: '+6598765432', unit: '#12-34', note: 'Gate code 77' };

    const { driver } = await createOfferedOrder({ stops: createStops(contact) });

    const offerJson = JSON.stringify(await getPendingOffer(driver));
    expect(Object.values(contact).filter((detail) => offerJson.includes(detail))).toEqual([]);
  });

  test('comes with a notification', async () => {
    const { driver } = await createOfferedOrder();

    expect(await listNotificationTypes(driver)).toEqual(['new_offer']);
  });

  test('expires 15 s after it was sent', async () => {
    const { driver } = await createOfferedOrder();
    const { sentAt } = await getPendingOffer(driver);

    await advanceClock(15 * SECOND_MS);

    expect(await listOffers(driver)).toMatchObject([{ result: 'expired', expiresAt: sentAt + 15 * SECOND_MS }]);
  });

  test('is withdrawn when the driver goes offline, and passes to the next driver', async () => {
    const drivers = await createDriversAt(100, 300, 600, 2500);
    await placeOrder(await createFundedCustomer());

    await drivers[0]!.api.setDriverOnline({ online: false });

    expect(await listAllOfferResults(drivers)).toEqual([['withdrawn'], ['pending'], ['pending'], ['pending']]);
  });
});

describe('later rounds', () => {
  test.each([
    [2900, 0],
    [3100, 1],
    [6100, 2],
  ])('reach a driver %i m away in round %i', async (distanceM, roundIndex) => {
    const driver = await createDriverAt(distanceM);
    const { createdAt } = await getOrder(await placeOrder(await createFundedCustomer()));

    await advanceClock(MINUTE_MS, { reportingDrivers: [driver] });

    const [offer] = await listOffers(driver);
    expect(Math.floor((offer!.sentAt - createdAt) / (20 * SECOND_MS))).toBe(roundIndex);
  });

  test('repeat an expired offer in the first round that is 60 s after the expiry', async () => {
    const { driver, orderId } = await createOfferedOrder();
    const { createdAt } = await getOrder(orderId);

    await advanceClock(90 * SECOND_MS, { reportingDrivers: [driver] });

    const roundIndexes = (await listOffers(driver)).map(({ sentAt }) => Math.floor((sentAt - createdAt) / 20_000));
    expect(roundIndexes).toEqual([0, 4]);
  });

  test('prefer drivers who have not seen the order to a nearer one who let it expire', async () => {
    const { driver } = await createOfferedOrder();
    await advanceClock(65 * SECOND_MS, { reportingDrivers: [driver] });
    const newDrivers = await createDriversAt(1500, 2000, 2500);

    await advanceClock(20 * SECOND_MS, { reportingDrivers: [driver] });

    expect(await listAllOfferResults([driver, ...newDrivers])).toEqual([
      ['expired'],
      ['pending'],
      ['pending'],
      ['pending'],
    ]);
  });
});

describe('a decline', () => {
  test('passes the slot to the next driver at once', async () => {
    const drivers = await createDriversAt(100, 300, 600, 1500, 2800);
    await placeOrder(await createFundedCustomer());

    await declinePendingOffer(drivers[0]!);

    expect(await listAllOfferResults(drivers)).toEqual([['declined'], ['pending'], ['pending'], ['pending'], []]);
  });

  test('keeps the order from that driver until it ends', async () => {
    const { driver } = await createOfferedOrder();
    await declinePendingOffer(driver);

    await advanceClock(5 * MINUTE_MS, { reportingDrivers: [driver] });

    expect(await listOfferResults(driver)).toEqual(['declined']);
  });

  test('frees the driver for another order', async () => {
    const { customer, driver } = await createOfferedOrder();
    await declinePendingOffer(driver);

    const orderId = await placeOrder(customer);

    expect(await getPendingOffer(driver)).toMatchObject({ orderId });
  });

  test('is refused for the offer of another driver', async () => {
    const { driver } = await createOfferedOrder();
    const otherDriver = await createDriver();

    await expect(otherDriver.api.declineOffer({ offerId: (await getPendingOffer(driver)).id })).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });
});

describe('competing orders', () => {
  test('a driver with a pending offer gets no second one', async () => {
    const { customer, driver } = await createOfferedOrder();

    await placeOrder(customer);

    expect(await listOfferResults(driver)).toEqual(['pending']);
  });

  test('two concurrent orders share six drivers, one offer each', async () => {
    const drivers = await createDriversAt(100, 200, 300, 400, 600, 800);
    const customers = await Promise.all([createFundedCustomer(), createFundedCustomer()]);
    const inputs = await Promise.all([createOrderInput(), createOrderInput()]);

    await Promise.all(customers.map((customer, index) => createInProcessClient(customer).createOrder(inputs[index]!)));

    expect(await listAllOfferResults(drivers)).toEqual(Array(6).fill(['pending']));
  });
});

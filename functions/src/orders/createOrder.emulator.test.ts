import { DAY_MS, MINUTE_MS } from '@oriole/domain';
import {
  createCustomer,
  createStopFixture,
  getAdminContext,
  getServerTime,
  placeOrder,
  SAMPLE_MARKET,
  SAMPLE_PLACES,
  setUpEmulatorTests,
} from '../../../test/harness';
import { createInProcessClient } from '../../../test/harness/inProcess';
import {
  createFundedCustomer,
  createOrderInput,
  createStops,
  INITIAL_BALANCE,
  listOutcomes,
} from '../../../test/server/orderScenarios';
import { getBalance, getOrder, listOrders, listStops, listWalletPostings } from '../../../test/server/storedData';

setUpEmulatorTests();

function raiseVanBaseFare(increase: number) {
  const van = getAdminContext().collections.vehicleTypes(SAMPLE_MARKET.id).doc('van');
  return van.update({ baseFare: 500 + increase });
}

describe('placement', () => {
  test('stores an immediate order in matching, with the fare of its route and add-ons', async () => {
    const stops = createStops({ codAmount: 1000 }, { codAmount: 250 });

    const order = await getOrder(await placeOrder(await createFundedCustomer(), { stops }));

    const expectedTotal = 500 + 100 * Math.ceil(order.distanceM / 1000) + 200 + 200;
    expect(order).toMatchObject({ state: 'matching', total: expectedTotal, addOns: ['cod'], codAmount: 1250 });
  });

  test('stores each drop-off with the road that leads to it', async () => {
    const orderId = await placeOrder(await createFundedCustomer(), { stops: createStops({}, {}) });

    const routedLeg = expect.objectContaining({ polyline: expect.any(String) });
    expect(await listStops(orderId)).toMatchObject([
      { kind: 'pickup', leg: null },
      { kind: 'dropoff', leg: routedLeg },
      { kind: 'dropoff', leg: routedLeg },
    ]);
  });

  test('returns a reference that a person can quote', async () => {
    const customer = await createFundedCustomer();

    const { reference } = await customer.api.createOrder(await createOrderInput());

    expect(reference).toMatch(/^OR-[0-9A-Z]{8}$/);
  });

  test('refuses a changed price and reports the new total', async () => {
    const customer = await createFundedCustomer();
    const input = await createOrderInput();
    await raiseVanBaseFare(300);

    await expect(customer.api.createOrder(input)).rejects.toMatchObject({
      code: 'price_changed',
      details: { total: input.expectedTotal + 300 },
    });
  });

  test('refuses a stop outside the service area and names it', async () => {
    const customer = await createFundedCustomer();
    const input = await createOrderInput();
    input.booking.stops.push(createStopFixture(SAMPLE_PLACES.firstDropoff, { lat: 10, lng: 110 }));

    await expect(customer.api.createOrder(input)).rejects.toMatchObject({
      code: 'outside_service_area',
      details: { stopIndex: 2 },
    });
  });

  test.each([
    ['pickup_too_soon', 29 * MINUTE_MS],
    ['pickup_too_late', 31 * DAY_MS],
  ])('refuses with %s a pickup %i ms ahead', async (code, leadMs) => {
    const customer = await createFundedCustomer();

    await expect(placeOrder(customer, { scheduledAt: getServerTime() + leadMs })).rejects.toMatchObject({ code });
  });
});

describe('wallet charge', () => {
  test('charges the total', async () => {
    const orderId = await placeOrder(await createFundedCustomer());

    expect(await listWalletPostings(orderId)).toEqual([['charge', -(await getOrder(orderId)).total]]);
  });

  test('charges the purchase budget with the total', async () => {
    const customer = await createFundedCustomer();

    const { total } = await getOrder(await placeOrder(customer, { purchaseRequest: { items: 'Rice', budget: 4000 } }));

    expect(await getBalance(customer)).toBe(INITIAL_BALANCE - total - 4000);
  });

  test('charges nothing for a cash order', async () => {
    const orderId = await placeOrder(await createCustomer(), { paymentMethod: 'cash' });

    expect(await listWalletPostings(orderId)).toEqual([]);
  });

  test('stores no order when the balance is one minor unit short', async () => {
    const input = await createOrderInput();
    const customer = await createCustomer({ balance: input.expectedTotal - 1 });

    await expect(customer.api.createOrder(input)).rejects.toMatchObject({ code: 'insufficient_balance' });
    expect(await listOrders()).toEqual([]);
  });

  test('places one of two orders that race for a balance that covers one', async () => {
    const inputs = [await createOrderInput(), await createOrderInput()];
    const customer = await createCustomer({ balance: inputs[0]!.expectedTotal });

    const outcomes = await listOutcomes(inputs.map(createInProcessClient(customer).createOrder));

    expect(outcomes.sort()).toEqual(['insufficient_balance', 'succeeded']);
    expect(await getBalance(customer)).toBe(0);
  });
});

describe('idempotency', () => {
  test('five concurrent requests make one order and one charge', async () => {
    const customer = await createFundedCustomer();
    const input = await createOrderInput();

    const outcomes = await listOutcomes(Array(5).fill(input).map(createInProcessClient(customer).createOrder));

    expect(outcomes).toEqual(Array(5).fill('succeeded'));
    expect(await listOrders()).toHaveLength(1);
    expect(await getBalance(customer)).toBe(INITIAL_BALANCE - input.expectedTotal);
  });

  test('a retry after a lost response returns the same order, even when the price has changed', async () => {
    const customer = await createFundedCustomer();
    const input = await createOrderInput();
    const firstResponse = await customer.api.createOrder(input);
    await raiseVanBaseFare(300);

    expect(await customer.api.createOrder(input)).toEqual(firstResponse);
  });

  test('refuses the id of an order of another customer', async () => {
    const [owner, otherCustomer] = await Promise.all([createFundedCustomer(), createFundedCustomer()]);
    const input = await createOrderInput();
    await owner.api.createOrder(input);

    await expect(otherCustomer.api.createOrder(input)).rejects.toMatchObject({ code: 'permission_denied' });
  });
});

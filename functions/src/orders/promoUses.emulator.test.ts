import { MATCHING_TIMEOUT_MS } from '@oriole/domain';
import {
  advanceClock,
  createCustomer,
  placeOrder,
  SAMPLE_MARKET,
  seedPromo,
  setUpEmulatorTests,
} from '../../../test/harness';
import { createInProcessClient } from '../../../test/harness/inProcess';
import { createFundedCustomer, createOrderInput, listOutcomes } from '../../../test/server/orderScenarios';
import { getOrder, getPromo, listOrders } from '../../../test/server/storedData';

setUpEmulatorTests();

const marketId = SAMPLE_MARKET.id;

describe('checkPromo', () => {
  test.each(['SAVE20', ' save20 ', 'ｓａｖｅ２０'])('returns only the discount terms for "%s"', async (code) => {
    await seedPromo();
    const customer = await createCustomer();

    expect(await customer.api.checkPromo({ marketId, code })).toEqual({
      code: 'SAVE20',
      percentOff: 20,
      amountOff: null,
      maxDiscount: 200,
    });
  });

  test.each(['UNKNOWN', '', 'A/B/C'])('refuses "%s" as promo_not_found', async (code) => {
    const customer = await createCustomer();

    await expect(customer.api.checkPromo({ marketId, code })).rejects.toMatchObject({ code: 'promo_not_found' });
  });

  test.each([
    ['promo_expired', { validFrom: 0, validTo: 1 }],
    ['promo_not_started', { validFrom: Date.UTC(2100, 0), validTo: Date.UTC(2101, 0) }],
    ['promo_exhausted', { usesLeft: 0 }],
  ])('refuses with %s', async (code, overrides) => {
    await seedPromo(overrides);
    const customer = await createCustomer();

    await expect(customer.api.checkPromo({ marketId, code: 'SAVE20' })).rejects.toMatchObject({ code });
  });
});

describe('reservation', () => {
  test('applies a code typed with spaces in lower case', async () => {
    await seedPromo({ maxDiscount: 100 });

    const orderId = await placeOrder(await createFundedCustomer(), { promoCode: ' save20 ' });

    expect(await getOrder(orderId)).toMatchObject({ promoCode: 'SAVE20', discount: 100 });
  });

  test('placement takes one use', async () => {
    await seedPromo({ usesLeft: 5 });

    await placeOrder(await createFundedCustomer(), { promoCode: 'SAVE20' });

    expect(await getPromo()).toMatchObject({ usesLeft: 4, useCount: 1 });
  });

  test('a refused placement takes no use', async () => {
    await seedPromo({ usesLeft: 5 });

    const placement = placeOrder(await createCustomer(), { promoCode: 'SAVE20' });

    await expect(placement).rejects.toMatchObject({ code: 'insufficient_balance' });
    expect(await getPromo()).toMatchObject({ usesLeft: 5, useCount: 0 });
  });

  test('the per-user limit follows the phone number to a new account', async () => {
    await seedPromo({ perUserLimit: 1 });
    const firstAccount = await createCustomer();
    await placeOrder(firstAccount, { promoCode: 'SAVE20', paymentMethod: 'cash' });
    const secondAccount = await createCustomer({ phone: firstAccount.phone });

    await expect(placeOrder(secondAccount, { promoCode: 'SAVE20', paymentMethod: 'cash' })).rejects.toMatchObject({
      code: 'promo_user_limit_reached',
    });
  });

  test('one of 20 concurrent orders gets the last use', async () => {
    await seedPromo({ usesLeft: 1 });
    const customers = await Promise.all(Array.from({ length: 20 }, () => createCustomer()));
    const inputs = await Promise.all(
      customers.map(() => createOrderInput({ promoCode: 'SAVE20', paymentMethod: 'cash' })),
    );

    const outcomes = await listOutcomes(
      customers.map((customer, index) => createInProcessClient(customer).createOrder(inputs[index]!)),
    );

    expect(outcomes.sort()).toEqual([...Array(19).fill('promo_exhausted'), 'succeeded']);
    expect(await listOrders()).toHaveLength(1);
    expect(await getPromo()).toMatchObject({ usesLeft: 0, useCount: 1 });
  });
});

describe('restoration', () => {
  test('a repeated cancellation restores the use once', async () => {
    await seedPromo({ usesLeft: 5 });
    const customer = await createFundedCustomer();
    const orderId = await placeOrder(customer, { promoCode: 'SAVE20' });

    await customer.api.cancelOrder({ orderId, reason: 'other' });
    await customer.api.cancelOrder({ orderId, reason: 'other' });

    expect(await getPromo()).toMatchObject({ usesLeft: 5, useCount: 0 });
  });

  test('an unmatched order restores the use once', async () => {
    await seedPromo({ usesLeft: 5 });
    await placeOrder(await createFundedCustomer(), { promoCode: 'SAVE20' });

    await advanceClock(2 * MATCHING_TIMEOUT_MS);

    expect(await getPromo()).toMatchObject({ usesLeft: 5, useCount: 0 });
  });

  test('a restored use no longer counts towards the per-user limit', async () => {
    await seedPromo({ perUserLimit: 1 });
    const customer = await createFundedCustomer();
    const orderId = await placeOrder(customer, { promoCode: 'SAVE20' });

    await customer.api.cancelOrder({ orderId, reason: 'other' });

    expect(await customer.api.checkPromo({ marketId, code: 'SAVE20' })).toMatchObject({ code: 'SAVE20' });
  });
});

import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@oriole/domain';
import {
  advanceClock,
  createCustomer,
  createStaff,
  getAdminContext,
  getServerTime,
  listData,
  listSmsMessages,
  placeOrder,
  setUpEmulatorTests,
} from '../../../test/harness';
import { createInProcessClient, createTestServerContext } from '../../../test/harness/inProcess';
import {
  cancelAsStaff,
  createFundedCustomer,
  createOfferedOrder,
  INITIAL_BALANCE,
  startJob,
  STEP_COUNTS,
} from '../../../test/server/orderScenarios';
import {
  getBalance,
  getDriver,
  getLocation,
  getOrder,
  listLedgerPostings,
  listNotificationTypes,
  listOfferResults,
  listWalletPostings,
} from '../../../test/server/storedData';

setUpEmulatorTests();

const reason = 'changed_plans';

describe('cancelOrder', () => {
  test('refunds the total and the purchase budget of an order in matching', async () => {
    const customer = await createFundedCustomer();
    const orderId = await placeOrder(customer, { purchaseRequest: { items: 'Rice', budget: 4000 } });

    await customer.api.cancelOrder({ orderId, reason });

    const order = await getOrder(orderId);
    expect(order).toMatchObject({ state: 'cancelled', cancelledBy: 'customer', refundedAmount: order.total + 4000 });
    expect(await getBalance(customer)).toBe(INITIAL_BALANCE);
  });

  test('refunds once when it is repeated', async () => {
    const customer = await createFundedCustomer();
    const orderId = await placeOrder(customer);

    await customer.api.cancelOrder({ orderId, reason });
    await customer.api.cancelOrder({ orderId, reason });

    expect(await getBalance(customer)).toBe(INITIAL_BALANCE);
  });

  test('withdraws the pending offers', async () => {
    const { customer, driver, orderId } = await createOfferedOrder();

    await customer.api.cancelOrder({ orderId, reason });

    expect(await listOfferResults(driver)).toEqual(['withdrawn']);
  });

  test('frees the assigned driver and closes the live position', async () => {
    const { customer, driver, orderId } = await startJob();

    await customer.api.cancelOrder({ orderId, reason });

    expect(await getDriver(driver)).toMatchObject({ activeOrderId: null });
    expect(await getLocation(driver)).toMatchObject({ isAvailable: true, activeCustomerId: null });
  });

  test('notifies the assigned driver', async () => {
    const { customer, driver, orderId } = await startJob();

    await customer.api.cancelOrder({ orderId, reason });

    expect(await listNotificationTypes(driver)).toEqual(['new_offer', 'job_removed']);
  });

  test('keeps a scheduled order out of matching', async () => {
    const customer = await createFundedCustomer();
    const orderId = await placeOrder(customer, { scheduledAt: getServerTime() + DAY_MS });

    await customer.api.cancelOrder({ orderId, reason });
    await advanceClock(DAY_MS);

    expect(await getOrder(orderId)).toMatchObject({ state: 'cancelled', matchingAttempt: 0 });
  });

  test.each([
    ['order_not_cancellable', STEP_COUNTS.atPickup],
    ['order_not_cancellable', STEP_COUNTS.pickedUp],
    ['order_ended', STEP_COUNTS.completed],
  ])('refuses with %s after %d driver steps', async (code, stepCount) => {
    const { customer, orderId } = await startJob({}, stepCount);

    await expect(customer.api.cancelOrder({ orderId, reason })).rejects.toMatchObject({ code });
  });

  test('refuses the order of another customer', async () => {
    const orderId = await placeOrder(await createFundedCustomer());
    const otherCustomer = await createCustomer();

    await expect(otherCustomer.api.cancelOrder({ orderId, reason })).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });
});

describe('cancelOrderAsStaff', () => {
  const terms = { refundAmount: 400, driverPay: 300 };

  test('refunds in full before pickup, whatever the terms say', async () => {
    const { customer, driver, orderId } = await startJob({}, STEP_COUNTS.atPickup);

    await cancelAsStaff(await createStaff(), orderId, terms);

    expect(await getBalance(customer)).toBe(INITIAL_BALANCE);
    expect(await listLedgerPostings(driver)).toEqual([]);
  });

  test('posts the chosen refund and driver pay after pickup', async () => {
    const { driver, orderId } = await startJob({}, STEP_COUNTS.pickedUp);

    await cancelAsStaff(await createStaff(), orderId, terms);

    expect(await listWalletPostings(orderId)).toEqual([
      ['charge', expect.any(Number)],
      ['refund', 400],
    ]);
    expect(await listLedgerPostings(driver)).toEqual([['cancellation_pay', 300]]);
  });

  test('adds the driver pay to the daily earnings without counting a job', async () => {
    const { driver, orderId } = await startJob({}, STEP_COUNTS.pickedUp);

    await cancelAsStaff(await createStaff(), orderId, terms);

    const days = listData(await getAdminContext().collections.driverDailyEarnings(driver.id).get());
    expect(days).toMatchObject([{ earning: 300, jobCount: 0 }]);
  });

  test('refuses a refund above the total', async () => {
    const { orderId } = await startJob({}, STEP_COUNTS.pickedUp);
    const { total } = await getOrder(orderId);

    await expect(
      cancelAsStaff(await createStaff(), orderId, { refundAmount: total + 1, driverPay: 0 }),
    ).rejects.toMatchObject({ code: 'amount_out_of_range', details: { limit: total } });
  });

  test('refuses an order that has ended', async () => {
    const { orderId } = await startJob({}, STEP_COUNTS.completed);

    await expect(cancelAsStaff(await createStaff(), orderId)).rejects.toMatchObject({ code: 'order_ended' });
  });

  test('sends one SMS to the customer and one to the driver, also when it is replayed', async () => {
    const [{ customer, driver, orderId }, staff] = await Promise.all([startJob(), createStaff()]);
    const input = { actionId: randomUUID(), orderId, reason: 'Prohibited goods', ...terms };

    await staff.api.cancelOrderAsStaff(input);
    await staff.api.cancelOrderAsStaff(input);

    const expectedMessages = [{ text: expect.stringContaining((await getOrder(orderId)).reference) }];
    expect(await listSmsMessages(customer.phone)).toMatchObject(expectedMessages);
    expect(await listSmsMessages(driver.phone)).toMatchObject(expectedMessages);
  });

  test('writes the SMS in the language of the customer', async () => {
    const customer = await createCustomer({ language: 'zh-Hant' });

    await cancelAsStaff(await createStaff(), await placeOrder(customer, { paymentMethod: 'cash' }));

    expect(await listSmsMessages(customer.phone)).toMatchObject([{ text: expect.stringContaining('已取消訂單') }]);
  });

  test('succeeds when the SMS gateway fails', async () => {
    const [orderId, staff] = await Promise.all([placeOrder(await createFundedCustomer()), createStaff()]);
    const context = createTestServerContext({ smsSender: { send: () => Promise.reject(new Error('status 503')) } });

    await cancelAsStaff({ ...staff, api: createInProcessClient(staff, context) }, orderId);

    expect(await getOrder(orderId)).toMatchObject({ state: 'cancelled', cancelledBy: 'staff' });
  });

  test('records the posted amounts in the audit log', async () => {
    const [{ orderId }, staff] = await Promise.all([startJob({}, STEP_COUNTS.pickedUp), createStaff()]);

    await cancelAsStaff(staff, orderId, terms);

    expect(listData(await getAdminContext().collections.auditLog.get())).toMatchObject([
      { staffId: staff.id, targetPath: `orders/${orderId}`, details: terms },
    ]);
  });
});

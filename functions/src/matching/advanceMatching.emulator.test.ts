import { DAY_MS, HOUR_MS, MATCHING_TIMEOUT_MS, MINUTE_MS, SECOND_MS } from '@oriole/domain';
import {
  advanceClock,
  advanceClockWithoutTasks,
  dropTask,
  getServerTime,
  listPendingTasks,
  listSmsMessages,
  placeOrder,
  runScheduledFunctions,
  runTask,
  setUpEmulatorTests,
} from '../../../test/harness';
import { createInProcessClient, createTestServerContext } from '../../../test/harness/inProcess';
import {
  acceptPendingOffer,
  createDriverAt,
  createFundedCustomer,
  INITIAL_BALANCE,
} from '../../../test/server/orderScenarios';
import { getBalance, getOrder, listNotificationTypes, listOfferResults } from '../../../test/server/storedData';

setUpEmulatorTests();

async function placeFundedOrder(scheduledAt: number | null = null) {
  const customer = await createFundedCustomer();
  return { customer, orderId: await placeOrder(customer, { scheduledAt }) };
}

async function dropPendingTasks() {
  await Promise.all((await listPendingTasks()).map(dropTask));
}

describe('with no driver', () => {
  test('the order is still matching after the last round', async () => {
    const { orderId } = await placeFundedOrder();

    await advanceClock(281 * SECOND_MS);

    expect(await getOrder(orderId)).toMatchObject({ state: 'matching' });
  });

  test('the order is unmatched and refunded after 5 minutes', async () => {
    const { customer, orderId } = await placeFundedOrder();

    await advanceClock(MATCHING_TIMEOUT_MS);

    expect(await getOrder(orderId)).toMatchObject({ state: 'unmatched' });
    expect(await getBalance(customer)).toBe(INITIAL_BALANCE);
  });

  test('the customer of an immediate order gets a notification and no SMS', async () => {
    const { customer } = await placeFundedOrder();

    await advanceClock(MATCHING_TIMEOUT_MS);

    expect(await listNotificationTypes(customer)).toEqual(['order_unmatched']);
    expect(await listSmsMessages(customer.phone)).toEqual([]);
  });

  test('the customer of a scheduled order gets an SMS', async () => {
    const { customer, orderId } = await placeFundedOrder(getServerTime() + HOUR_MS);

    await advanceClock(HOUR_MS);

    const { reference } = await getOrder(orderId);
    expect(await listSmsMessages(customer.phone)).toMatchObject([{ text: expect.stringContaining(reference) }]);
  });
});

describe('an order scheduled 29 days ahead', () => {
  const LEAD_MS = 29 * DAY_MS;

  test('waits in draft with its charge held until 30 minutes before pickup', async () => {
    const { customer, orderId } = await placeFundedOrder(getServerTime() + LEAD_MS);

    await advanceClock(LEAD_MS - 31 * MINUTE_MS);

    const { state, total } = await getOrder(orderId);
    expect(state).toBe('draft');
    expect(await getBalance(customer)).toBe(INITIAL_BALANCE - total);
  });

  test('enters matching 30 minutes before pickup', async () => {
    const scheduledAt = getServerTime() + LEAD_MS;
    const [{ orderId }, driver] = await Promise.all([placeFundedOrder(scheduledAt), createDriverAt(300)]);

    await advanceClock(scheduledAt - 30 * MINUTE_MS - getServerTime(), { reportingDrivers: [driver] });

    expect(await getOrder(orderId)).toMatchObject({ state: 'matching', matchingAttempt: 1 });
    expect(await listOfferResults(driver)).toEqual(['pending']);
  });
});

describe('task faults', () => {
  test('after a lost task, recovery runs the round and the order is assigned', async () => {
    const { orderId } = await placeFundedOrder();
    await dropPendingTasks();
    await advanceClock(MINUTE_MS);
    const driver = await createDriverAt(300);

    await runScheduledFunctions('recoverOverdueOrders');
    await acceptPendingOffer(driver);

    expect(await getOrder(orderId)).toMatchObject({ state: 'assigned' });
  });

  test('after a lost task, recovery ends an overdue order with a refund', async () => {
    const { customer, orderId } = await placeFundedOrder();
    await dropPendingTasks();
    await advanceClock(MATCHING_TIMEOUT_MS);

    await runScheduledFunctions('recoverOverdueOrders');

    expect(await getOrder(orderId)).toMatchObject({ state: 'unmatched' });
    expect(await getBalance(customer)).toBe(INITIAL_BALANCE);
  });

  test('after a lost task, recovery starts a scheduled order', async () => {
    const { orderId } = await placeFundedOrder(getServerTime() + HOUR_MS);
    await dropPendingTasks();
    await advanceClock(31 * MINUTE_MS);

    await runScheduledFunctions('recoverOverdueOrders');

    expect(await getOrder(orderId)).toMatchObject({ state: 'matching' });
  });

  test('when the queue is unreachable, placement succeeds and recovery ends the order', async () => {
    const customer = await createFundedCustomer();
    const context = createTestServerContext({
      taskScheduler: { schedule: () => Promise.reject(new Error('status 503')) },
    });
    const orderId = await placeOrder({ api: createInProcessClient(customer, context) });
    await advanceClock(MATCHING_TIMEOUT_MS);

    await runScheduledFunctions('recoverOverdueOrders');

    expect(await getOrder(orderId)).toMatchObject({ state: 'unmatched' });
  });

  test('a repeated round task sends no further offers', async () => {
    await placeFundedOrder();
    const [task] = await listPendingTasks();
    await advanceClockWithoutTasks(20 * SECOND_MS);
    const drivers = await Promise.all([100, 300, 600, 2500].map((distanceM) => createDriverAt(distanceM)));

    await runTask(task!);
    await runTask(task!);

    expect((await Promise.all(drivers.map(listOfferResults))).flat()).toHaveLength(3);
  });

  test('a task that arrives after the timeout, twice, refunds once', async () => {
    const { customer, orderId } = await placeFundedOrder();
    const [task] = await listPendingTasks();
    await advanceClockWithoutTasks(2 * MATCHING_TIMEOUT_MS);

    await runTask(task!);
    await runTask(task!);

    expect(await getOrder(orderId)).toMatchObject({ state: 'unmatched' });
    expect(await getBalance(customer)).toBe(INITIAL_BALANCE);
  });

  test('a task that arrives slightly early still does its work', async () => {
    const driver = await createDriverAt(300);
    await placeFundedOrder();
    const [task] = await listPendingTasks();
    await advanceClockWithoutTasks(task!.runAt - 2 * SECOND_MS - getServerTime());

    await runTask(task!);

    expect(await listOfferResults(driver)).toEqual(['expired']);
  });
});

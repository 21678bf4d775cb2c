import { getDayKey, getDayRange, MINUTE_MS } from '@oriole/domain';
import {
  advanceClock,
  createCustomer,
  createDriver,
  createStaff,
  getAdminContext,
  getServerTime,
  placeOrder,
  SAMPLE_MARKET,
  setUpEmulatorTests,
  type SignedInUser,
} from '../../../test/harness';
import { assignOrder, completeOrder, finishJob, NEAR_PICKUP } from '../../../test/server/accountScenarios';
import { getOrder } from '../../../test/server/storedData';

setUpEmulatorTests();

const { id: marketId, timeZone } = SAMPLE_MARKET;
let customer: SignedInUser;
let staff: SignedInUser;
beforeEach(async () => {
  // Each test starts at midnight in the market, so that its orders fall on one day.
  getAdminContext().clock.advanceTo(getDayRange(getDayKey(getServerTime(), timeZone), timeZone).endAt);
  [customer, staff] = await Promise.all([createCustomer({ balance: 10_000 }), createStaff()]);
});

async function getDays(dayCount: number, lastDayKey = getDayKey(getServerTime(), timeZone)) {
  return (await staff.api.getDailyOverview({ marketId, lastDayKey, dayCount })).days;
}

test('lists the days oldest first, across the end of a month', async () => {
  const days = await getDays(3, '2024-03-01');

  expect(days.map(({ dayKey }) => dayKey)).toEqual(['2024-02-28', '2024-02-29', '2024-03-01']);
});

test('a day without orders has no revenue and no mean match duration', async () => {
  expect(await getDays(1)).toMatchObject([{ orderCount: 0, grossRevenue: 0, netRevenue: 0, meanMatchDurationS: null }]);
});

test("counts an order on its day in the market's time zone", async () => {
  await placeOrder(customer);

  expect((await getDays(2)).map(({ orderCount }) => orderCount)).toEqual([0, 1]);
});

test('counts orders by outcome', async () => {
  await customer.api.cancelOrder({ orderId: await placeOrder(customer), reason: 'other' });
  await placeOrder(customer);
  await advanceClock(6 * MINUTE_MS);
  await completeOrder(customer, await createDriver({ position: NEAR_PICKUP }));

  expect(await getDays(1)).toMatchObject([
    { orderCount: 3, matchedCount: 1, unmatchedCount: 1, cancelledCount: 1, completedCount: 1 },
  ]);
});

test('takes revenue and match duration from the completed order alone', async () => {
  await customer.api.cancelOrder({ orderId: await placeOrder(customer), reason: 'other' });
  const orderId = await completeOrder(customer, await createDriver({ position: NEAR_PICKUP }));
  const { total, driverEarning, matchDurationS } = await getOrder(orderId);

  expect(await getDays(1)).toMatchObject([
    { grossRevenue: total, netRevenue: total - Number(driverEarning), meanMatchDurationS: matchDurationS },
  ]);
});

test('a delivery of 56 minutes is outside the promise', async () => {
  const driver = await createDriver({ position: NEAR_PICKUP });
  await completeOrder(customer, driver);
  const slowOrderId = await assignOrder(customer, driver);
  await advanceClock(56 * MINUTE_MS);
  await finishJob({ customer, driver, orderId: slowOrderId });

  expect(await getDays(1)).toMatchObject([{ immediateCompletedCount: 2, withinPromiseCount: 1 }]);
});

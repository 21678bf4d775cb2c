import { randomUUID } from 'node:crypto';
import {
  createCustomer,
  createDriver,
  createStaff,
  createStopFixture,
  SAMPLE_PLACES,
  setUpEmulatorTests,
  type SignedInUser,
} from '../../../test/harness';
import { createInProcessClient } from '../../../test/harness/inProcess';
import { completeOrder, NEAR_PICKUP, requestWithdrawal } from '../../../test/server/accountScenarios';
import { createActionInput, createCompleteStop, createStops, startJob } from '../../../test/server/orderScenarios';
import { getBalance, getDriver, listNotificationTypes } from '../../../test/server/storedData';

setUpEmulatorTests();

let customer: SignedInUser;
let staff: SignedInUser;
beforeEach(async () => {
  [customer, staff] = await Promise.all([createCustomer({ balance: 5000 }), createStaff()]);
});

describe('requestWithdrawal', () => {
  test('debits the wallet at once', async () => {
    const withdrawal = await requestWithdrawal(customer, 3000);

    expect(withdrawal).toMatchObject({ amount: -3000, status: 'succeeded', payoutStatus: 'requested' });
    expect(await getBalance(customer)).toBe(2000);
  });

  test('debits a replay once', async () => {
    const { id } = await requestWithdrawal(customer, 3000);

    await requestWithdrawal(customer, 3000, id);

    expect(await getBalance(customer)).toBe(2000);
  });

  test('refuses more than the balance', async () => {
    await expect(requestWithdrawal(customer, 5001)).rejects.toMatchObject({ code: 'insufficient_balance' });
  });

  test('two requests that race for one balance debit it once', async () => {
    const racingCustomer = { ...customer, api: createInProcessClient(customer) };

    await Promise.allSettled([requestWithdrawal(racingCustomer, 3000), requestWithdrawal(racingCustomer, 3000)]);

    expect(await getBalance(customer)).toBe(2000);
  });
});

describe('resolveWithdrawal', () => {
  let transactionId: string;
  beforeEach(async () => {
    transactionId = (await requestWithdrawal(customer, 3000)).id;
  });

  const resolve = (outcome: 'paid' | 'rejected') =>
    staff.api.resolveWithdrawal({ actionId: randomUUID(), transactionId, outcome });

  test.each([
    ['paid', 2000],
    ['rejected', 5000],
  ] as const)('a %s withdrawal leaves a balance of %i', async (outcome, expectedBalance) => {
    await resolve(outcome);

    expect(await getBalance(customer)).toBe(expectedBalance);
  });

  test('a paid withdrawal cannot be rejected', async () => {
    await resolve('paid');

    await expect(resolve('rejected')).rejects.toMatchObject({ code: 'transaction_already_resolved' });
  });

  test('notifies the customer', async () => {
    await resolve('paid');

    expect(await listNotificationTypes(customer)).toEqual(['withdrawal_paid']);
  });
});

describe('getUnsettledDriverCash', () => {
  let driver: SignedInUser;
  let transactionId: string;
  beforeEach(async () => {
    driver = await createDriver({ position: NEAR_PICKUP });
    const dropoff = createStopFixture(SAMPLE_PLACES.firstDropoff, { codAmount: 20_000 });
    await completeOrder(customer, driver, { stops: [createStopFixture(SAMPLE_PLACES.pickup), dropoff] });
    transactionId = (await requestWithdrawal(customer, 20_000)).id;
  });

  test("lists what the collecting driver still owes for the customer's cash", async () => {
    const { balance } = await getDriver(driver);

    expect(await staff.api.getUnsettledDriverCash({ transactionId })).toEqual({
      drivers: [{ driverId: driver.id, name: driver.name, amount: -balance }],
    });
  });

  test('omits a driver who has settled', async () => {
    await staff.api.recordDriverSettlement({ actionId: randomUUID(), driverId: driver.id, amount: 20_000 });

    expect(await staff.api.getUnsettledDriverCash({ transactionId })).toEqual({ drivers: [] });
  });
});

test('getUnsettledDriverCash lists a driver who collected the cash after staff had rematched the order', async () => {
  const job = await startJob({ stops: createStops({ codAmount: 2500 }) });
  const completion = createActionInput(job, createCompleteStop(1, { isCashCollected: true }));
  await staff.api.rematchOrder({ actionId: randomUUID(), orderId: job.orderId });
  await expect(job.driver.api.submitJobAction(completion)).rejects.toMatchObject({ code: 'job_not_assigned' });
  await job.customer.api.cancelOrder({ orderId: job.orderId, reason: 'other' });
  await staff.api.postRefusedCash({ actionId: randomUUID(), refusedActionId: completion.actionId });
  const { id: transactionId } = await requestWithdrawal(job.customer, 2500);

  const { drivers } = await staff.api.getUnsettledDriverCash({ transactionId });

  expect(drivers).toMatchObject([{ driverId: job.driver.id, amount: 2500 }]);
});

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

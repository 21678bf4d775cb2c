import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@oriole/domain';
import {
  createBookingFixture,
  createCustomer,
  createDriver,
  createStaff,
  createUser,
  estimateTotal,
  getAdminContext,
  getServerTime,
  listData,
  placeOrder,
  SAMPLE_MARKET,
  seedPromo,
  setUpEmulatorTests,
  type SignedInUser,
} from '../../../test/harness';
import { createInProcessClient } from '../../../test/harness/inProcess';
import {
  assignOrder,
  completeOrder,
  NEAR_PICKUP,
  requestWithdrawal,
  startBankTransfer,
} from '../../../test/server/accountScenarios';
import { getBalance, getDriver, getOrder, listOfferResults } from '../../../test/server/storedData';

setUpEmulatorTests();

const { collections, auth } = getAdminContext();
let customer: SignedInUser;
let staff: SignedInUser;
beforeEach(async () => {
  [customer, staff] = await Promise.all([createCustomer({ balance: 5000 }), createStaff()]);
});

const listSettlements = async () => listData(await collections.accountSettlements.get());

async function closeSettlement() {
  const [{ id: settlementId }] = await listSettlements();
  await staff.api.closeAccountSettlement({ actionId: randomUUID(), settlementId });
}

async function registerAgain({ phone }: SignedInUser, role: 'customer' | 'driver') {
  const user = await createUser({ phone });
  await user.api.selectRole({ role, name: 'New Name' });
  return user;
}

describe('an active order', () => {
  test('shows in the summary', async () => {
    await placeOrder(customer);

    expect((await customer.api.getDeletionSummary({})).hasActiveOrder).toBe(true);
  });

  test('blocks the customer, even when it is only scheduled', async () => {
    await placeOrder(customer, { scheduledAt: getServerTime() + DAY_MS });

    await expect(customer.api.deleteAccount({})).rejects.toMatchObject({ code: 'account_has_active_order' });
  });

  test('blocks its driver', async () => {
    const driver = await createDriver({ position: NEAR_PICKUP });
    await assignOrder(customer, driver);

    await expect(driver.api.deleteAccount({})).rejects.toMatchObject({ code: 'account_has_active_order' });
  });

  test('cannot be placed while the deletion succeeds', async () => {
    const client = createInProcessClient(customer);
    const booking = createBookingFixture();
    const input = { orderId: randomUUID(), booking, expectedTotal: await estimateTotal(booking) };

    const results = await Promise.allSettled([client.createOrder(input), client.deleteAccount({})]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('a deleted account', () => {
  test('has no Auth user', async () => {
    await customer.api.deleteAccount({});

    await expect(auth.getUser(customer.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('cannot use its unexpired token', async () => {
    await customer.api.deleteAccount({});

    await expect(startBankTransfer(customer, 2000)).rejects.toMatchObject({ code: 'account_deleted' });
  });

  test('gets the same settlement reference from a retry', async () => {
    const result = await customer.api.deleteAccount({});

    expect(await customer.api.deleteAccount({})).toEqual(result);
  });

  test("passes a driver's pending offer on to the next driver", async () => {
    const driver = await createDriver({ position: NEAR_PICKUP });
    await placeOrder(customer);
    const nextDriver = await createDriver({ position: NEAR_PICKUP });

    await driver.api.deleteAccount({});

    expect(await listOfferResults(nextDriver)).toEqual(['pending']);
  });

  test('keeps the prices and times of its orders', async () => {
    const orderId = await completeOrder(customer, await createDriver({ position: NEAR_PICKUP }));
    const { total, fareLines, driverEarning, endedAt } = await getOrder(orderId);

    await customer.api.deleteAccount({});

    expect(await getOrder(orderId)).toMatchObject({ state: 'completed', total, fareLines, driverEarning, endedAt });
  });
});

describe('open money', () => {
  const openBalance = { currency: 'SGD', balance: 4000, pendingTopUpAmount: 2000, pendingWithdrawalAmount: 1000 };
  let topUpId: string;
  beforeEach(async () => {
    topUpId = (await startBankTransfer(customer, 2000)).id;
    await requestWithdrawal(customer, 1000);
  });

  test('shows in the summary', async () => {
    expect((await customer.api.getDeletionSummary({})).openBalances).toEqual([openBalance]);
  });

  test('becomes a settlement with the returned reference', async () => {
    const { settlementReference } = await customer.api.deleteAccount({});

    expect(await listSettlements()).toMatchObject([{ ...openBalance, reference: settlementReference, status: 'open' }]);
  });

  test('can no longer be confirmed as a top-up', async () => {
    await customer.api.deleteAccount({});

    await expect(
      staff.api.resolveTopUp({ actionId: randomUUID(), transactionId: topUpId, outcome: 'succeeded' }),
    ).rejects.toMatchObject({ code: 'transaction_already_resolved' });
  });

  test('leaves the wallet when staff close the settlement', async () => {
    await customer.api.deleteAccount({});

    await closeSettlement();

    expect(await getBalance(customer)).toBe(0);
  });

  test('cannot be settled twice', async () => {
    await customer.api.deleteAccount({});
    await closeSettlement();

    await expect(closeSettlement()).rejects.toMatchObject({ code: 'transaction_already_resolved' });
  });
});

test('an account without open money leaves no settlement', async () => {
  const { api } = await createCustomer();

  expect(await api.deleteAccount({})).toEqual({ settlementReference: null });
});

describe('a new registration with the same phone number', () => {
  async function deleteIndebtedDriver() {
    const driver = await createDriver();
    await staff.api.recordDriverSettlement({ actionId: randomUUID(), driverId: driver.id, amount: -3000 });
    await driver.api.deleteAccount({});
    return driver;
  }

  test('takes over the debt from the deleted driver', async () => {
    const driver = await deleteIndebtedDriver();

    const newDriver = await registerAgain(driver, 'driver');

    expect([(await getDriver(driver)).balance, (await getDriver(newDriver)).balance]).toEqual([0, -3000]);
  });

  test("closes the debt's settlement", async () => {
    await registerAgain(await deleteIndebtedDriver(), 'driver');

    expect(await listSettlements()).toMatchObject([{ balance: -3000, status: 'settled' }]);
  });

  test('takes over the debt after a customer account in between', async () => {
    const driver = await deleteIndebtedDriver();
    await (await registerAgain(driver, 'customer')).api.deleteAccount({});

    expect((await getDriver(await registerAgain(driver, 'driver'))).balance).toBe(-3000);
  });

  test('does not take over a debt that staff have collected', async () => {
    const driver = await deleteIndebtedDriver();
    await closeSettlement();

    expect((await getDriver(await registerAgain(driver, 'driver'))).balance).toBe(0);
  });

  test('stays suspended', async () => {
    const driver = await createDriver({ driver: { status: 'suspended' } });
    await driver.api.deleteAccount({});

    expect((await getDriver(await registerAgain(driver, 'driver'))).status).toBe('suspended');
  });

  test('keeps its promo limit', async () => {
    const { code } = await seedPromo({ perUserLimit: 1 });
    await completeOrder(customer, await createDriver({ position: NEAR_PICKUP }), { promoCode: code });
    await customer.api.deleteAccount({});

    const { api } = await registerAgain(customer, 'customer');

    await expect(api.checkPromo({ marketId: SAMPLE_MARKET.id, code })).rejects.toMatchObject({
      code: 'promo_user_limit_reached',
    });
  });
});

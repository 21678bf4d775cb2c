import { randomUUID } from 'node:crypto';
import type { CallableInput } from '@oriole/domain';
import { FakeTopUpProvider, setFakeTopUpOutcome } from '../../../dev/functions/FakeTopUpProvider';
import {
  createCustomer,
  createStaff,
  getAdminContext,
  SAMPLE_MARKET,
  setUpEmulatorTests,
  type SignedInUser,
} from '../../../test/harness';
import { createInProcessClient, createTestServerContext } from '../../../test/harness/inProcess';
import {
  BANK_ACCOUNT,
  requestWithdrawal,
  roundToWholeUnits,
  startBankTransfer,
} from '../../../test/server/accountScenarios';
import { getBalance, listNotificationTypes } from '../../../test/server/storedData';
import { BankTransferTopUpProvider } from './BankTransferTopUpProvider';

setUpEmulatorTests();

let customer: SignedInUser;
beforeEach(async () => {
  customer = await createCustomer();
});

function createInput(overrides: Partial<CallableInput<'createTopUp'>> = {}): CallableInput<'createTopUp'> {
  return { transactionId: randomUUID(), marketId: SAMPLE_MARKET.id, amount: 2000, method: 'card', ...overrides };
}

describe('createTopUp', () => {
  test.each([
    ['succeeded', 2000],
    ['failed', 0],
    ['pending', 0],
  ] as const)('a %s card payment leaves a balance of %i', async (status, expectedBalance) => {
    await setFakeTopUpOutcome(customer.id, status);

    const topUp = await customer.api.createTopUp(createInput());

    expect(topUp).toMatchObject({ type: 'topup', amount: 2000, status });
    expect(await getBalance(customer)).toBe(expectedBalance);
  });

  test('credits concurrent requests with one transactionId once', async () => {
    const client = createInProcessClient(customer);
    const input = createInput();

    await Promise.all([client.createTopUp(input), client.createTopUp(input), client.createTopUp(input)]);

    expect(await getBalance(customer)).toBe(2000);
  });

  test('a replay with another amount returns the first top-up', async () => {
    const input = createInput();
    const topUp = await customer.api.createTopUp(input);

    expect(await customer.api.createTopUp({ ...input, amount: 9000 })).toEqual(topUp);
  });

  test('a retry finishes a top-up whose provider call failed', async () => {
    const topUpProvider = new FakeTopUpProvider();
    jest.spyOn(topUpProvider, 'startTopUp').mockRejectedValueOnce(new Error('provider timeout'));
    const client = createInProcessClient(customer, createTestServerContext({ topUpProvider }));
    const input = createInput();
    await expect(client.createTopUp(input)).rejects.toMatchObject({ code: 'internal' });

    await client.createTopUp(input);

    expect(await getBalance(customer)).toBe(2000);
  });

  test("refuses another customer's transactionId", async () => {
    const input = createInput();
    await customer.api.createTopUp(input);
    const otherCustomer = await createCustomer();

    await expect(otherCustomer.api.createTopUp(input)).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test.each([
    [SAMPLE_MARKET.minTopUp - 1, 'top_up_amount_out_of_range'],
    [SAMPLE_MARKET.maxTopUp + 1, 'top_up_amount_out_of_range'],
    [-2000, 'invalid_input'],
    [2000.5, 'invalid_input'],
    [NaN, 'invalid_input'],
  ])('refuses an amount of %d with %s and stores nothing', async (amount, code) => {
    await expect(customer.api.createTopUp(createInput({ amount }))).rejects.toMatchObject({ code });

    expect((await getAdminContext().collections.walletTransactions.get()).size).toBe(0);
  });

  test('refuses an amount that is not a multiple of the rounding unit', async () => {
    await roundToWholeUnits();

    await expect(customer.api.createTopUp(createInput({ amount: 2050 }))).rejects.toMatchObject({
      code: 'amount_not_rounded',
    });
  });
});

describe('with the production provider', () => {
  const createClient = () => {
    const topUpProvider = new BankTransferTopUpProvider({ SGD: BANK_ACCOUNT });
    return createInProcessClient(customer, createTestServerContext({ topUpProvider }));
  };

  test('listTopUpMethods reports only bank transfer', async () => {
    expect(await createClient().listTopUpMethods({ marketId: SAMPLE_MARKET.id })).toEqual({
      methods: ['bank_transfer'],
    });
  });

  test('a bank transfer stays pending, with the account and a reference', async () => {
    expect(await createClient().createTopUp(createInput({ method: 'bank_transfer' }))).toMatchObject({
      status: 'pending',
      bankAccount: BANK_ACCOUNT,
      providerRef: expect.stringMatching(/^TU[0-9A-Z]{10}$/),
    });
  });

  test('a card is refused', async () => {
    await expect(createClient().createTopUp(createInput())).rejects.toMatchObject({
      code: 'top_up_method_unavailable',
    });
  });
});

describe('resolveTopUp', () => {
  let staff: SignedInUser;
  let transactionId: string;
  beforeEach(async () => {
    staff = await createStaff();
    transactionId = (await startBankTransfer(customer, 2000)).id;
  });

  const resolve = (outcome: 'succeeded' | 'failed', actionId = randomUUID()) =>
    staff.api.resolveTopUp({ actionId, transactionId, outcome });

  test('a confirmation that arrives twice credits once', async () => {
    const actionId = randomUUID();

    await resolve('succeeded', actionId);
    await resolve('succeeded', actionId);

    expect(await getBalance(customer)).toBe(2000);
  });

  test('concurrent confirmations by two staff members credit once', async () => {
    const clients = [staff, await createStaff()].map((user) => createInProcessClient(user));

    await Promise.allSettled(
      clients.map((client) => client.resolveTopUp({ actionId: randomUUID(), transactionId, outcome: 'succeeded' })),
    );

    expect(await getBalance(customer)).toBe(2000);
  });

  test('a confirmation after a failure credits nothing', async () => {
    await resolve('failed');

    await expect(resolve('succeeded')).rejects.toMatchObject({ code: 'transaction_already_resolved' });
    expect(await getBalance(customer)).toBe(0);
  });

  test.each(['succeeded', 'failed'] as const)('notifies the customer that the top-up %s', async (outcome) => {
    await resolve(outcome);

    expect(await listNotificationTypes(customer)).toEqual([`top_up_${outcome}`]);
  });

  test('refuses a transaction that is not a top-up', async () => {
    await resolve('succeeded');
    transactionId = (await requestWithdrawal(customer, 500)).id;

    await expect(resolve('succeeded')).rejects.toMatchObject({ code: 'not_found' });
  });
});

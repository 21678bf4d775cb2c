import { randomUUID } from 'node:crypto';
import type { CallableInput } from '@oriole/domain';
import {
  createCustomer,
  createDriver,
  createStaff,
  getAdminContext,
  listData,
  placeOrder,
  setUpEmulatorTests,
  type SignedInUser,
} from '../../../test/harness';
import { assignOrder, finishJob, NEAR_PICKUP, roundToWholeUnits } from '../../../test/server/accountScenarios';
import {
  getDriver,
  getLocation,
  getOrder,
  listNotificationTypes,
  listOfferResults,
} from '../../../test/server/storedData';

setUpEmulatorTests();

const { collections } = getAdminContext();
let customer: SignedInUser;
let staff: SignedInUser;
beforeEach(async () => {
  [customer, staff] = await Promise.all([createCustomer({ balance: 10_000 }), createStaff()]);
});

const createApplicant = () => createDriver({ driver: { status: 'pending', applicationState: 'submitted' } });
const createOnlineDriver = () => createDriver({ position: NEAR_PICKUP });

function review(
  { id: driverId }: SignedInUser,
  decision: CallableInput<'reviewDriver'>['decision'],
  reason = 'Expired',
) {
  return staff.api.reviewDriver({ actionId: randomUUID(), driverId, decision, reason });
}

describe('setDriverOnline', () => {
  test('creates an available location document', async () => {
    const driver = await createDriver();

    await driver.api.setDriverOnline({ online: true });

    expect(await getLocation(driver)).toMatchObject({ vehicleTypeId: 'van', isOnline: true, isAvailable: true });
  });

  test('refuses a driver who is not approved', async () => {
    const { api } = await createApplicant();

    await expect(api.setDriverOnline({ online: true })).rejects.toMatchObject({ code: 'driver_not_approved' });
  });

  test('switching off withdraws the pending offer', async () => {
    const driver = await createOnlineDriver();
    await placeOrder(customer);

    await driver.api.setDriverOnline({ online: false });

    expect(await listOfferResults(driver)).toEqual(['withdrawn']);
  });

  test('refuses to switch off during a job', async () => {
    const driver = await createOnlineDriver();
    await assignOrder(customer, driver);

    await expect(driver.api.setDriverOnline({ online: false })).rejects.toMatchObject({
      code: 'driver_has_active_job',
    });
  });

  test('switching on during a job keeps the driver with the customer', async () => {
    const driver = await createOnlineDriver();
    await assignOrder(customer, driver);

    await driver.api.setDriverOnline({ online: true });

    expect(await getLocation(driver)).toMatchObject({ isAvailable: false, activeCustomerId: customer.id });
  });
});

describe('reviewDriver', () => {
  test.each([
    ['approve', { status: 'approved', applicationState: 'accepted', reviewReason: null }],
    ['return', { status: 'pending', applicationState: 'returned', reviewReason: 'Expired' }],
    ['suspend', { status: 'suspended', reviewReason: 'Expired' }],
  ] as const)('applies %s to a submitted application', async (decision, expectedFields) => {
    const driver = await createApplicant();

    await review(driver, decision);

    expect(await getDriver(driver)).toMatchObject(expectedFields);
  });

  test('notifies the driver', async () => {
    const driver = await createApplicant();

    await review(driver, 'approve');

    expect(await listNotificationTypes(driver)).toEqual(['application_approved']);
  });

  test('refuses to approve a draft', async () => {
    const driver = await createDriver({ driver: { status: 'pending', applicationState: 'draft' } });

    await expect(review(driver, 'approve')).rejects.toMatchObject({ code: 'invalid_driver_transition' });
  });

  test('requires a reason for a suspension', async () => {
    await expect(review(await createDriver(), 'suspend', ' ')).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test.each([
    ['accepted', 'approved'],
    ['submitted', 'pending'],
  ] as const)('reinstates a driver whose application is %s as %s', async (applicationState, expectedStatus) => {
    const driver = await createDriver({ driver: { status: 'suspended', applicationState } });

    await review(driver, 'reinstate');

    expect((await getDriver(driver)).status).toBe(expectedStatus);
  });

  test('a suspension withdraws the pending offer', async () => {
    const driver = await createOnlineDriver();
    await placeOrder(customer);

    await review(driver, 'suspend');

    expect(await listOfferResults(driver)).toEqual(['withdrawn']);
  });

  test('a suspended driver gets no offer', async () => {
    const driver = await createOnlineDriver();
    await review(driver, 'suspend');

    await placeOrder(customer);

    expect(await listOfferResults(driver)).toEqual([]);
  });

  describe('a suspension during a job', () => {
    let driver: SignedInUser;
    let orderId: string;
    beforeEach(async () => {
      driver = await createOnlineDriver();
      orderId = await assignOrder(customer, driver);
      await review(driver, 'suspend');
    });

    test('flags the order', async () => {
      expect((await getOrder(orderId)).alerts).toEqual(['driver_suspended']);
    });

    test("keeps the driver's position open to the customer", async () => {
      expect((await getLocation(driver)).activeCustomerId).toBe(customer.id);
    });

    test('lets the driver finish, and then takes the driver offline', async () => {
      await finishJob({ customer, driver, orderId });

      expect(await getLocation(driver)).toMatchObject({ isOnline: false, isAvailable: false });
    });

    test('loses its flag on reinstatement', async () => {
      await review(driver, 'reinstate');

      expect((await getOrder(orderId)).alerts).toEqual([]);
    });
  });
});

describe('recordDriverSettlement', () => {
  test('adds the amount to the balance and the ledger once', async () => {
    const driver = await createDriver();
    const input = { actionId: randomUUID(), driverId: driver.id, amount: -1500 };

    await staff.api.recordDriverSettlement(input);
    await staff.api.recordDriverSettlement(input);

    expect((await getDriver(driver)).balance).toBe(-1500);
    expect(listData(await collections.driverLedgerEntries(driver.id).get())).toMatchObject([{ amount: -1500 }]);
  });

  test('refuses an amount that is not a multiple of the rounding unit', async () => {
    const { id: driverId } = await createDriver();
    await roundToWholeUnits();

    await expect(
      staff.api.recordDriverSettlement({ actionId: randomUUID(), driverId, amount: -150 }),
    ).rejects.toMatchObject({ code: 'amount_not_rounded' });
  });

  test('refuses a user who is not a driver', async () => {
    await expect(
      staff.api.recordDriverSettlement({ actionId: randomUUID(), driverId: customer.id, amount: 100 }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

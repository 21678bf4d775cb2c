import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@oriole/domain';
import { seedBusyMarket } from '../../../dev/seed/busyMarket';
import { cancelAsStaff, performSteps, STEP_COUNTS } from '../../../test/server/orderScenarios';
import { createCustomer, createDriver, getServerTime, placeOrder, seedPromo } from '../../../test/harness';
import { createApplicant, requestBankTransfer, requestWithdrawal } from '../../web/staff/staffFixtures';
import type { Scenario } from '../scenario';
import { createStaffScenario } from '../staffFixtures';
import { createWebBooking, createWebCustomer, startWebJob } from '../webFixtures';

const drivers = createStaffScenario('drivers', async (context) => {
  const { market, text, userOptions, openPage, press, captureLoaded, captureDialog } = context;
  const applicant = await createApplicant({ ...userOptions, name: 'Hafiz Osman', driver: { plate: 'GBH 7730 K' } });
  await createApplicant({
    ...userOptions,
    name: 'Grace Ong',
    vehicleTypeId: 'motorcycle',
    driver: { plate: 'FBR 219 A' },
  });
  await createApplicant({
    ...userOptions,
    name: 'Muhammad Firdaus bin Abdul Rahman Al-Haddad Kamaruddin',
    vehicleTypeId: 'lorry',
  });
  const suspendedDriver = await createDriver({
    ...userOptions,
    driver: { status: 'suspended', reviewReason: 'Licence expired', docs: [] },
  });
  const job = await startWebJob(context, await createWebCustomer(context));
  await performSteps(job, STEP_COUNTS.completed);
  await seedBusyMarket({ marketId: market.id, activeOrderCount: 6, driverCount: 24 });

  await openPage('/drivers');
  await captureLoaded('staff-drivers-review');
  await press(text.drivers.tabs.approved, 'tab');
  await captureLoaded('staff-drivers-approved');
  await openPage(`/drivers/${applicant.id}`);
  await captureLoaded('staff-driver-application');
  await captureDialog(text.review.approve.action, 'staff-driver-approve');
  await captureDialog(text.review.return.action, 'staff-driver-return');
  await openPage(`/drivers/${job.driver.id}`);
  await captureLoaded('staff-driver-ledger');
  await captureDialog(text.settlement.action, 'staff-driver-settlement');
  await openPage(`/drivers/${suspendedDriver.id}`);
  await captureLoaded('staff-driver-suspended');
  await openPage('/drivers/unknown');
  await captureLoaded('staff-driver-not-found');
});

const pricing = createStaffScenario(
  'pricing',
  async ({ page, market, t, text, variant, openPage, press, captureLoaded, captureDialog }) => {
    const [marketId, now] = [market.id, getServerTime()];
    await seedPromo({ marketId, code: 'HELLO20', maxDiscount: 500, useCount: 412, usesLeft: 588, perUserLimit: 1 });
    await seedPromo({
      marketId,
      code: 'MOVE10',
      percentOff: null,
      amountOff: 1000,
      maxDiscount: null,
      useCount: 200,
      usesLeft: 0,
    });
    await seedPromo({ marketId, code: 'NEW-YEAR', percentOff: 8, maxDiscount: null, validFrom: now + 9 * DAY_MS });
    await seedPromo({
      marketId,
      code: 'LAUNCH',
      validFrom: now - 90 * DAY_MS,
      validTo: now - 30 * DAY_MS,
      useCount: 1804,
    });
    const getEditLabel = (name = ''): string => text.prices.editItem.replace('{{name}}', name);

    await openPage('/prices');
    await captureLoaded('staff-prices');
    await captureDialog(getEditLabel(market.vehicleTypes[1]?.name[variant.language]), 'staff-prices-vehicle');
    await captureDialog(getEditLabel(t('catalog.addOns.pet')), 'staff-prices-add-on');
    await press(text.prices.addVehicle);
    await press(t('common.save'));
    await page.getByRole('alert').first().waitFor();
    await captureLoaded('staff-prices-vehicle-invalid');
    await openPage('/promos');
    await captureLoaded('staff-promos');
    await captureDialog(getEditLabel('MOVE10'), 'staff-promo-edit');
    await press(text.promos.add);
    await press(t('common.save'));
    await captureLoaded('staff-promo-invalid');
  },
);

const payments = createStaffScenario('payments', async (context) => {
  const { page, market, staff, text, userOptions, openPage, press, captureLoaded, captureDialog } = context;
  const { topUps, withdrawals, settlements } = text.payments;
  const job = await startWebJob(context, await createWebCustomer(context));
  await performSteps(job, STEP_COUNTS.completed);
  const otherCustomer = await createCustomer({ ...userOptions, name: 'Daniel Koh', balance: 50_000 });
  await requestBankTransfer(otherCustomer, 20_000);
  await requestBankTransfer(job.customer, 5000);
  await requestWithdrawal(otherCustomer, 7500);
  await requestWithdrawal(job.customer, 12_000);
  const leavingCustomer = await createWebCustomer(context, 3250);
  await requestBankTransfer(leavingCustomer, 5000);
  await leavingCustomer.api.deleteAccount({});

  await openPage('/payments');
  await captureLoaded('staff-payments-transfers');
  await context.failCallable('resolveTopUp', 'transaction_already_resolved');
  await press(topUps.accept.action);
  await captureLoaded('staff-payments-confirm');
  await page.getByRole('dialog').getByRole('button', { name: topUps.accept.action }).click();
  await page.getByRole('alert').waitFor();
  await captureLoaded('staff-payments-confirm-error');
  await page.keyboard.press('Escape');
  await press(withdrawals.tab, 'tab');
  await captureLoaded('staff-payments-withdrawals');
  await captureDialog(withdrawals.accept.action, 'staff-payments-pay');
  await press(settlements.tab, 'tab');
  await captureLoaded('staff-payments-settlements');
  await captureDialog(settlements.action, 'staff-payments-settle');

  const createActionId = (): { actionId: string } => ({ actionId: randomUUID() });
  const { id: transactionId } = await requestBankTransfer(otherCustomer, 10_000);
  await staff.api.resolveTopUp({ ...createActionId(), transactionId, outcome: 'succeeded' });
  await staff.api.recordDriverSettlement({ ...createActionId(), driverId: job.driver.id, amount: 5000 });
  await staff.api.reviewDriver({
    ...createActionId(),
    driverId: job.driver.id,
    decision: 'suspend',
    reason: 'Cash overdue',
  });
  await staff.api.saveAddOn({ ...createActionId(), marketId: market.id, addOn: { id: 'pet', fee: 800 } });
  for (const vehicleType of market.vehicleTypes.slice(1, 2)) {
    await staff.api.saveVehicleType({ ...createActionId(), marketId: market.id, vehicleType });
  }
  await staff.api.savePromo({
    ...createActionId(),
    promo: await seedPromo({ marketId: market.id }),
    expectedUseCount: 0,
  });
  await cancelAsStaff(staff, await placeOrder(otherCustomer, createWebBooking(context)));
  await openPage('/audit');
  await page.getByText('SAVE20').waitFor();
  await captureLoaded('staff-audit');
});

export const scenarios: Scenario[] = [drivers, pricing, payments];

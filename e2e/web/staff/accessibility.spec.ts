import type { Page } from '@playwright/test';
import { cancelAsStaff, createFundedCustomer, startJob, STEP_COUNTS } from '../../../test/server/orderScenarios';
import { createCustomer, createStaff, placeOrder, seedPromo } from '../../../test/harness';
import { expect, listSeriousViolations, test } from '../support';
import {
  clickButton,
  createApplicant,
  openConsole,
  requestBankTransfer,
  requestWithdrawal,
  sendSupportMessage,
} from './staffFixtures';

/** Each entry opens one view with data in it, and returns a text that appears once that data has loaded. */
const VIEWS: Record<string, (page: Page) => Promise<string>> = {
  'the board with an open order': async (page) => {
    const { customer, orderId } = await startJob({ podRequired: true }, STEP_COUNTS.pickedUp);
    await sendSupportMessage(customer, 'Please hurry', orderId);
    await openConsole(page, `?order=${orderId}`);
    return 'Goods picked up';
  },
  'the search results': async (page) => {
    await startJob();
    await openConsole(page, '/audit');
    await page.getByRole('combobox', { name: 'Search' }).fill('GBK');
    return 'Driver assigned';
  },
  'the cancellation dialog': async (page) => {
    await openConsole(page, `/orders?order=${(await startJob({}, STEP_COUNTS.pickedUp)).orderId}`);
    await clickButton(page, 'Cancel order');
    return 'Refund to wallet';
  },
  Orders: async (page) => {
    const { customer } = await startJob();
    await openConsole(page, '/orders');
    return customer.name;
  },
  Drivers: async (page) => {
    const { name } = await createApplicant();
    await openConsole(page, '/drivers');
    return name;
  },
  'an application': async (page) => {
    const { id, name } = await createApplicant();
    await openConsole(page, `/drivers/${id}`);
    return name;
  },
  'a driver with a ledger': async (page) => {
    await openConsole(page, `/drivers/${(await startJob({ paymentMethod: 'cash' }, STEP_COUNTS.completed)).driver.id}`);
    return 'Cash fare collected';
  },
  Support: async (page) => {
    await openConsole(page, `/support?request=${await sendSupportMessage(await createCustomer(), 'Hello')}`);
    return 'Send reply';
  },
  'the bank transfers': async (page) => {
    await requestBankTransfer(await createCustomer());
    await openConsole(page, '/payments');
    return 'Not received';
  },
  'the withdrawal dialog': async (page) => {
    await requestWithdrawal(await createFundedCustomer(), 2000);
    await openConsole(page, '/payments?tab=withdrawals');
    await clickButton(page, 'Pay');
    return 'No driver still holds cash';
  },
  'the deleted accounts': async (page) => {
    await (await createFundedCustomer()).api.deleteAccount({});
    await openConsole(page, '/payments?tab=settlements');
    return 'Unpaid withdrawals';
  },
  'Vehicles & prices': async (page) => {
    await openConsole(page, '/prices');
    return 'Fare preview';
  },
  'the vehicle type dialog': async (page) => {
    await openConsole(page, '/prices');
    await clickButton(page, 'Edit Van');
    return 'Add-ons offered';
  },
  'Promo codes': async (page) => {
    const { code } = await seedPromo();
    await openConsole(page, '/promos');
    return code;
  },
  'the promo dialog': async (page) => {
    await openConsole(page, '/promos');
    await clickButton(page, 'New promo code');
    return 'Percent off';
  },
  Overview: async (page) => {
    await startJob({}, STEP_COUNTS.completed);
    await openConsole(page, '/overview');
    return 'Orders by day';
  },
  'the audit log': async (page) => {
    await cancelAsStaff(await createStaff(), await placeOrder(await createFundedCustomer()));
    await openConsole(page, '/audit');
    return 'Refund to wallet';
  },
};

test('Skip to content moves the keyboard past the sidebar', async ({ page }) => {
  await openConsole(page, '/audit');
  await expect(page.getByText('No changes recorded')).toBeVisible();

  await page.getByRole('button', { name: 'Skip to content' }).press('Enter');
  await page.keyboard.press('Tab');

  await expect(page.getByRole('combobox', { name: 'Search' })).toBeFocused();
});

for (const [name, openView] of Object.entries(VIEWS)) {
  test(`axe finds nothing serious or critical in ${name}`, async ({ page }) => {
    await expect(page.getByText(await openView(page)).first()).toBeVisible();

    expect(await listSeriousViolations(page)).toEqual([]);
  });
}

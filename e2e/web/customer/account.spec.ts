import type { Page } from '@playwright/test';
import { createFundedCustomer } from '../../../test/server/orderScenarios';
import { createCustomer, getAdminContext, listData, placeOrder, requireData } from '../../../test/harness';
import { expect, openWebApp, test } from '../support';

async function selectAccountAction(page: Page, name: string) {
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('menuitem', { name }).click();
}

test('a new name is saved in the profile', async ({ page }) => {
  const customer = await createCustomer();
  await openWebApp(page, customer, '/orders');
  await selectAccountAction(page, 'Edit name');

  await page.getByLabel('Full name').fill('Nadia Karim');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Name saved')).toBeVisible();

  expect(requireData(await getAdminContext().collections.users.doc(customer.id).get()).name).toBe('Nadia Karim');
});

test('deleting an account with a balance shows the amount first and its settlement reference afterwards', async ({
  page,
}) => {
  await openWebApp(page, await createCustomer({ balance: 3250 }), '/orders');
  await selectAccountAction(page, 'Delete account');
  await expect(page.getByRole('region', { name: 'Money still open' })).toContainText('32.50');

  await page.getByLabel('I understand').check();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();

  const [settlement] = listData(await getAdminContext().collections.accountSettlements.get());
  await expect(page.getByText(settlement!.reference)).toBeVisible();
});

test('an active order blocks the deletion', async ({ page }) => {
  const customer = await createFundedCustomer();
  await placeOrder(customer);
  await openWebApp(page, customer, '/orders');

  await selectAccountAction(page, 'Delete account');

  await expect(page.getByRole('heading', { name: 'You can’t delete it yet' })).toBeVisible();
});

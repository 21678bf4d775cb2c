import { createCustomer, createDriver } from '../../../test/harness';
import { expect, openWebApp, test } from '../support';

test('a customer cannot open the console', async ({ page }) => {
  await openWebApp(page, await createCustomer(), '/staff/payments');

  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
  await expect(page.getByRole('navigation', { name: 'Operations' })).toHaveCount(0);
});

test('a driver cannot open the console', async ({ page }) => {
  await openWebApp(page, await createDriver(), '/staff');

  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await expect(page.getByRole('navigation', { name: 'Operations' })).toHaveCount(0);
});

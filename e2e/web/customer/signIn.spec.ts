import type { Page } from '@playwright/test';
import { createCustomer, createDriver, generatePhone, readSignInCode } from '../../../test/harness';
import { expect, openWebApp, test } from '../support';

async function requestCode(page: Page, phone: string) {
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  return readSignInCode(phone);
}

test('a new number creates a customer, who arrives at the requested page', async ({ page }) => {
  await page.goto('/orders');

  const code = await requestCode(page, generatePhone());
  await page.getByLabel('Verification code').fill(code);
  await page.getByLabel('Full name').fill('Nadia Karim');
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByRole('heading', { name: 'No orders yet' })).toBeVisible();
});

test('a wrong code shows an error', async ({ page }) => {
  await page.goto('/');
  const code = await requestCode(page, generatePhone());

  await page.getByLabel('Verification code').fill(code === '000000' ? '111111' : '000000');

  await expect(page.getByRole('alert')).toContainText('Wrong or expired code');
});

test('a driver is directed to the phone app', async ({ page }) => {
  await openWebApp(page, await createDriver());

  await expect(page.getByRole('heading', { name: 'Drive with the phone app' })).toBeVisible();
});

test('the session survives a reload', async ({ page }) => {
  await openWebApp(page, await createCustomer(), '/wallet');

  await page.reload();

  await expect(page.getByText('Available balance')).toBeVisible();
});

test('signing out returns to the sign-in form', async ({ page }) => {
  await openWebApp(page, await createCustomer());

  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();

  await expect(page.getByLabel('Mobile number')).toBeVisible();
});

test('choosing a language translates the page', async ({ page }) => {
  await openWebApp(page, await createCustomer(), '/wallet');

  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('menuitem', { name: '繁體中文' }).click();

  await expect(page.getByRole('heading', { name: '錢包' })).toBeVisible();
});

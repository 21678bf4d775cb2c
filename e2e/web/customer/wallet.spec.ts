import { createCustomer } from '../../../test/harness';
import { expect, openWebApp, test } from '../support';

test.beforeEach(async ({ page }) => {
  await openWebApp(page, await createCustomer({ balance: 5000 }), '/wallet');
});

test('a card top-up raises the balance', async ({ page }) => {
  await page.getByRole('radio', { name: 'Other' }).check();
  await page.getByRole('textbox', { name: 'Amount' }).fill('20');
  await page.getByRole('button', { name: /^Top up/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('link', { name: 'Wallet balance' })).toContainText('70.00');
});

test('a withdrawal lowers the balance', async ({ page }) => {
  await page.getByRole('button', { name: 'Withdraw' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Amount').fill('20');
  await dialog.getByLabel('Bank', { exact: true }).fill('Harbour Bank');
  await dialog.getByLabel('Account name').fill('Mei Ling Tan');
  await dialog.getByLabel('Account number').fill('123-456-789');
  await page.getByRole('button', { name: 'Request withdrawal' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('link', { name: 'Wallet balance' })).toContainText('30.00');
});

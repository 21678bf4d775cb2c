import type { Page } from '@playwright/test';
import { createCustomer, getAdminContext, requireData } from '../../../test/harness';
import { expect, test } from '../support';
import { clickButton, clickDialogButton, openConsole, sendSupportMessage } from './staffFixtures';

async function typeReply(page: Page, text: string) {
  const requestId = await sendSupportMessage(await createCustomer(), 'Can I change the address?');
  await openConsole(page, '/support');
  await page.getByRole('button', { name: 'Can I change the address?' }).click();
  await page.getByRole('textbox', { name: 'Reply' }).fill(text);
  return requestId;
}

test('a reply reaches the request of the customer', async ({ page }) => {
  const requestId = await typeReply(page, 'Yes, until the pickup.');

  await clickButton(page, 'Send reply');
  await expect(page.getByText('Reply sent')).toBeVisible();

  expect(requireData(await getAdminContext().collections.supportRequests.doc(requestId).get())).toMatchObject({
    status: 'answered',
    messages: [{ author: 'user' }, { author: 'staff', text: 'Yes, until the pickup.' }],
  });
});

test('a reply that fails to send stays in its field', async ({ page }) => {
  await typeReply(page, 'Yes, until the pickup.');
  await page.route('**/answerSupportRequest', (route) => route.abort());

  await clickButton(page, 'Send reply');

  await expect(page.getByRole('textbox', { name: 'Reply' })).toHaveAccessibleDescription(/No connection/);
  await expect(page.getByRole('textbox', { name: 'Reply' })).toHaveValue('Yes, until the pickup.');
});

test('leaving the page asks before it discards a reply', async ({ page }) => {
  await typeReply(page, 'Yes, until');

  await page.getByRole('link', { name: 'Orders' }).click();
  await clickDialogButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Reply' })).toHaveValue('Yes, until');
});

import { formatMoney } from '@oriole/domain';
import { createStops, startJob, STEP_COUNTS } from '../../../test/server/orderScenarios';
import { getBalance } from '../../../test/server/storedData';
import { createCustomer, SAMPLE_MARKET } from '../../../test/harness';
import { expect, test } from '../support';
import { clickButton, confirmDialog, openConsole, requestBankTransfer, requestWithdrawal } from './staffFixtures';

test('a confirmed bank transfer credits the wallet', async ({ page }) => {
  const customer = await createCustomer();
  await requestBankTransfer(customer, 5000);
  await openConsole(page, '/payments');

  await clickButton(page, 'Confirm');
  await confirmDialog(page, 'Confirm');

  expect(await getBalance(customer)).toBe(5000);
});

test('a transfer on the second page leaves the queue when it is confirmed', async ({ page }) => {
  for (let customerIndex = 0; customerIndex < 21; customerIndex += 1) {
    await requestBankTransfer(await createCustomer());
  }
  await openConsole(page, '/payments');
  await clickButton(page, 'Show more');
  const confirmButtons = page.getByRole('table').getByRole('button', { name: 'Confirm' });

  await confirmButtons.nth(20).click();
  await confirmDialog(page, 'Confirm');

  await expect(confirmButtons).toHaveCount(20);
});

test('the audit log names who confirmed a transfer, for whom, and the amount', async ({ page }) => {
  const customer = await createCustomer();
  await requestBankTransfer(customer, 5000);
  const staff = await openConsole(page, '/payments');
  await clickButton(page, 'Confirm');
  await confirmDialog(page, 'Confirm');

  await page.getByRole('link', { name: 'Audit log' }).click();

  await expect(page.getByRole('cell')).toContainText([
    staff.name,
    'Handled a transfer',
    customer.name,
    `Confirmed · Amount: ${formatMoney(5000, SAMPLE_MARKET)}`,
  ]);
});

test('a rejected withdrawal returns to the wallet', async ({ page }) => {
  const customer = await createCustomer({ balance: 5000 });
  await requestWithdrawal(customer, 2000);
  await openConsole(page, '/payments?tab=withdrawals');

  await clickButton(page, 'Reject');
  await confirmDialog(page, 'Reject and refund');

  expect(await getBalance(customer)).toBe(5000);
});

test('a withdrawal names the driver who still holds the cash behind it', async ({ page }) => {
  const { customer, driver } = await startJob({ stops: createStops({ codAmount: 9000 }) }, STEP_COUNTS.completed);
  await requestWithdrawal(customer, 9000);
  await openConsole(page, '/payments?tab=withdrawals');

  await clickButton(page, 'Pay');

  await expect(page.getByRole('dialog').getByRole('status')).toContainText(driver.name);
});

test('a settled deleted account leaves the queue', async ({ page }) => {
  await (await createCustomer({ balance: 5000 })).api.deleteAccount({});
  await openConsole(page, '/payments?tab=settlements');

  await clickButton(page, 'Settle');
  await confirmDialog(page, 'Mark as settled');

  await expect(page.getByText('Nothing to settle')).toBeVisible();
});

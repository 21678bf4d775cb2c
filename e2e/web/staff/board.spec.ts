import { formatNationalPhone } from '@oriole/domain';
import {
  cancelAsStaff,
  createCompleteStop,
  createDriverAt,
  createFundedCustomer,
  createStops,
  INITIAL_BALANCE,
  startJob,
  STEP_COUNTS,
  submitAction,
} from '../../../test/server/orderScenarios';
import { getBalance, getOrder, listLedgerPostings } from '../../../test/server/storedData';
import { advanceClock, createStaff, placeOrder, runScheduledFunctions, SAMPLE_IMAGES } from '../../../test/harness';
import { blockMapLibrary, expect, test } from '../support';
import {
  clickButton,
  clickDialogButton,
  confirmDialog,
  getOrderPanel,
  openConsole,
  sendSupportMessage,
} from './staffFixtures';

test('an order appears on the open board when it is placed', async ({ page }) => {
  await openConsole(page);
  await expect(page.getByText('No active orders')).toBeVisible();

  const { reference } = await getOrder(await placeOrder(await createFundedCustomer()));

  await expect(page.getByRole('button', { name: reference })).toContainText('Finding driver');
});

test('an order with an alert is listed before an earlier one without', async ({ page }) => {
  const customer = await createFundedCustomer();
  await placeOrder(customer);
  const orderId = await placeOrder(customer);
  await sendSupportMessage(customer, 'Where is my driver?', orderId);

  await openConsole(page);

  await expect(page.getByRole('button', { name: /^OR-/ }).first()).toContainText((await getOrder(orderId)).reference);
});

test('the board counts the online drivers', async ({ page }) => {
  await startJob();
  await createDriverAt(500);

  await openConsole(page);

  await expect(page.getByRole('definition').filter({ hasText: 'free' }).locator('span')).toHaveText(['2', '1 free']);
});

test('dismissing its alert takes an unmatched order off the board', async ({ page }) => {
  const orderId = await placeOrder(await createFundedCustomer());
  await advanceClock(5 * 60_000);
  await openConsole(page, `?order=${orderId}`);
  await expect(page.getByRole('tab', { name: 'Alerts 1' })).toBeVisible();

  await clickButton(page, 'Dismiss');

  await expect(page.getByText('No active orders')).toBeVisible();
});

test('a cancellation before pickup refunds the whole charge', async ({ page }) => {
  const { customer, orderId } = await startJob();
  await openConsole(page, `?order=${orderId}`);

  await clickButton(page, 'Cancel order');
  await page.getByLabel('Reason').fill('Sender asked by phone');
  await confirmDialog(page, 'Cancel order');

  expect(await getBalance(customer)).toBe(INITIAL_BALANCE);
});

test('a cancellation after pickup moves the amounts that staff chose', async ({ page }) => {
  const { customer, driver, orderId } = await startJob({}, STEP_COUNTS.pickedUp);
  const balance = await getBalance(customer);
  await openConsole(page, `?order=${orderId}`);

  await clickButton(page, 'Cancel order');
  await page.getByLabel('Refund to wallet').fill('4.50');
  await page.getByLabel('Driver’s pay').fill('2');
  await page.getByLabel('Reason').fill('Van broke down');
  await confirmDialog(page, 'Cancel order');

  expect(await getBalance(customer)).toBe(balance + 450);
  expect(await listLedgerPostings(driver)).toEqual([['cancellation_pay', 200]]);
});

test('a refund above the total is refused beside its field', async ({ page }) => {
  const { orderId } = await startJob({}, STEP_COUNTS.pickedUp);
  await openConsole(page, `?order=${orderId}`);

  await clickButton(page, 'Cancel order');
  await page.getByLabel('Refund to wallet').fill('999');
  await clickDialogButton(page, 'Cancel order');

  await expect(page.getByLabel('Refund to wallet')).toHaveAccessibleDescription(/can be up to/);
});

test('a rematch returns the order to matching without its driver', async ({ page }) => {
  const { orderId } = await startJob();
  await openConsole(page, `?order=${orderId}`);

  await clickButton(page, 'Rematch');
  await confirmDialog(page, 'Rematch');

  expect(await getOrder(orderId)).toMatchObject({ state: 'matching', driverId: null });
});

test('a refused action shows its cause and its signature', async ({ page }) => {
  const job = await startJob({}, STEP_COUNTS.atFirstDropoff);
  await cancelAsStaff(await createStaff(), job.orderId);
  const action = createCompleteStop(1, { signerName: 'Daniel Wong', signature: SAMPLE_IMAGES.signature });
  await expect(submitAction(job, action)).rejects.toMatchObject({ code: 'order_ended' });

  await openConsole(page, `?order=${job.orderId}`);

  const refusals = page.getByRole('region', { name: 'Refused steps' });
  await expect(refusals).toContainText('The order had ended');
  await expect(refusals.getByRole('img', { name: 'Signature' })).toBeVisible();
});

test('the cash of a refused drop-off can be credited to the customer', async ({ page }) => {
  const job = await startJob({ stops: createStops({ codAmount: 9000 }) }, STEP_COUNTS.atFirstDropoff);
  await cancelAsStaff(await createStaff(), job.orderId);
  await expect(submitAction(job, createCompleteStop(1, { isCashCollected: true }))).rejects.toMatchObject({
    code: 'order_ended',
  });
  const balance = await getBalance(job.customer);
  await openConsole(page, `?order=${job.orderId}`);

  await clickButton(page, 'Credit the customer');
  await confirmDialog(page, 'Credit the customer');

  expect(await getBalance(job.customer)).toBe(balance + 9000);
});

test('a job that stalls between stops is flagged as late', async ({ page }) => {
  await startJob({}, STEP_COUNTS.pickedUp);
  await advanceClock(60 * 60_000);
  await runScheduledFunctions('refreshOrderAlerts');

  await openConsole(page);

  await expect(page.getByRole('button', { name: /^OR-/ })).toContainText('Running late');
});

test('Escape closes the panel and returns the focus to the row', async ({ page }) => {
  await startJob();
  await openConsole(page);
  const row = page.getByRole('button', { name: /^OR-/ });
  await row.press('Enter');
  await expect(getOrderPanel(page)).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(getOrderPanel(page)).toHaveCount(0);
  await expect(row).toBeFocused();
});

for (const searchKind of ['reference', 'phone', 'contact phone', 'plate'] as const) {
  test(`a search by ${searchKind}, as a person types it, opens the order`, async ({ page }) => {
    const { customer, orderId } = await startJob({ stops: createStops({ contactPhone: '+6581112222' }) });
    const { reference } = await getOrder(orderId);
    const texts = {
      reference: ` ${reference.toLowerCase().replace('-', ' ')}`,
      phone: `+65 ${formatNationalPhone(customer.phone)}`,
      'contact phone': '8111 2222',
      plate: 'gbk-4821t',
    };
    await blockMapLibrary(page);
    await openConsole(page);

    await page.getByRole('combobox', { name: 'Search' }).fill(texts[searchKind]);
    await page.getByRole('option', { name: reference }).click();

    await expect(getOrderPanel(page).getByRole('heading', { name: reference })).toBeVisible();
  });
}

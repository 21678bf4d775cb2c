import type { Page } from '@playwright/test';
import { createFundedCustomer, createStops, startJob, STEP_COUNTS } from '../../test/server/orderScenarios';
import { createDriver, createUser, generatePhone, placeOrder, SAMPLE_PLACES } from '../../test/harness';
import { expect, listSeriousViolations, openWebApp, test } from './support';
import { EXTRA_NAMES, openBooking, openStopDialog, pasteDropoffs, planVanRoute } from './support/bookingPage';

/** Waits for `visibleText`, which identifies the state, and records that state's violations without stopping. */
async function checkState(page: Page, visibleText: string | RegExp) {
  await expect(page.getByText(visibleText).filter({ visible: true }).first()).toBeVisible();
  expect.soft(await listSeriousViolations(page), `violations beside "${visibleText}"`).toEqual([]);
}

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

test.describe('axe reports nothing serious or critical', () => {
  test('during sign-in', async ({ page }) => {
    await page.goto('/');
    await checkState(page, 'Enter your mobile number');
    await page.getByLabel('Mobile number').fill(generatePhone());
    await clickButton(page, 'Send code');
    await checkState(page, 'Enter the 6-digit code');
    await openWebApp(page, await createUser());
    await checkState(page, 'What’s your name?');
    await openWebApp(page, await createDriver());
    await checkState(page, 'Drive with the phone app');
  });

  test('while entering a stop', async ({ page }) => {
    await openBooking(page);
    await checkState(page, 'Delivered within 55 minutes');
    await page.getByRole('combobox').fill('Sapphire');
    await checkState(page, 'Dunmore Row');
    await openStopDialog(page, SAMPLE_PLACES.pickup.title);
    await page.getByLabel('Contact name').clear();
    await clickButton(page, 'Save stop');
    await checkState(page, 'Enter a contact name');
  });

  test('in the three booking steps', async ({ page }) => {
    await openBooking(page);
    await planVanRoute(page);
    await clickButton(page, 'Review order');
    await checkState(page, 'Free to cancel');
    await page.getByRole('link', { name: 'Options' }).click();
    for (const name of EXTRA_NAMES) {
      await page.getByRole('checkbox', { name }).check();
    }
    await page.getByLabel('When').selectOption('Schedule');
    await clickButton(page, 'Review order');
    await checkState(page, 'Enter a budget');
    await page.getByRole('link', { name: 'Edit route' }).click();
    await checkState(page, 'Start over');
  });

  test('in the import', async ({ page }) => {
    await openBooking(page);
    await clickButton(page, 'Import drop-offs');
    await checkState(page, 'Or upload a CSV file');
    await clickButton(page, 'Close');
    await pasteDropoffs(page, 'Sapphire Tower\tDaniel Koh\t91234567', 'Saphire Towr\t\t912');
    await checkState(page, 'We aren’t sure which address');
  });

  test('while an order waits for a driver', async ({ page }) => {
    const customer = await createFundedCustomer();
    await openWebApp(page, customer, `/orders/${await placeOrder(customer)}`);
    await checkState(page, 'Finding your driver');
    await clickButton(page, 'Cancel order');
    await checkState(page, 'Why are you cancelling?');
    await clickButton(page, 'Confirm cancellation');
    await checkState(page, 'refunded to your wallet');
  });

  test('while tracking', async ({ page }) => {
    const { customer, orderId } = await startJob({}, STEP_COUNTS.pickedUp);
    await openWebApp(page, customer, `/orders/${orderId}`);
    await checkState(page, /^Arriving in/);
    await clickButton(page, 'Share tracking link');
    await checkState(page, 'Share with a recipient');
    await clickButton(page, 'Close');
    await clickButton(page, 'Chat');
    await clickButton(page, 'Thank you');
    await checkState(page, /^Picked up at/);
  });

  test('in the order list and the receipt', async ({ page }) => {
    const { customer } = await startJob({ podRequired: true }, STEP_COUNTS.completed);
    await openWebApp(page, customer, '/orders');
    await checkState(page, 'Nothing on the road');
    await page.getByRole('tab', { name: 'Past' }).click();
    await checkState(page, 'Delivered');
    await page.getByRole('link', { name: 'Delivered' }).click();
    await page.getByRole('radio', { name: '5 stars' }).check();
    await checkState(page, 'Send rating');
  });

  test('in the wallet', async ({ page }) => {
    await openWebApp(page, await createFundedCustomer(), '/wallet');
    await page.getByRole('radio', { name: 'Bank transfer' }).check();
    await clickButton(page, /^Top up/);
    await checkState(page, 'Include the reference');
    await clickButton(page, 'Done');
    await checkState(page, 'Pending');
    await clickButton(page, 'Withdraw');
    await checkState(page, 'Withdraw to your bank');
  });

  test('in help and the account menu', async ({ page }) => {
    await openWebApp(page, await createFundedCustomer(), '/help');
    await page.getByLabel('Message support').fill('Where is my refund?');
    await clickButton(page, 'Send');
    await checkState(page, 'Waiting for us');
    await clickButton(page, 'Profile');
    await checkState(page, 'Sign out');
    await page.getByRole('menuitem', { name: 'Delete account' }).click();
    await checkState(page, 'Money still open');
    await page.goto('/no-such-page');
    await checkState(page, 'Page not found');
  });

  test("on the recipient's page", async ({ page }) => {
    const { customer, orderId } = await startJob({ stops: createStops({ codAmount: 1200 }) }, STEP_COUNTS.pickedUp);
    const { token } = await customer.api.createTrackingLink({ orderId, stopSeq: 1 });
    await page.setViewportSize({ width: 360, height: 640 });
    await page.goto(`/track/${token}`);
    await checkState(page, /^Arriving in/);
    await page.goto('/track/unknown-token');
    await checkState(page, 'This link has expired');
  });
});

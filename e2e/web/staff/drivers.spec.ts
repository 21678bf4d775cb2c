import { createFundedCustomer } from '../../../test/server/orderScenarios';
import { getDriver, getPendingOffer, listLedgerPostings } from '../../../test/server/storedData';
import { createDriver, offsetPosition, placeOrder, SAMPLE_PLACES, setDriverPosition } from '../../../test/harness';
import { expect, test } from '../support';
import { clickButton, clickDialogButton, confirmDialog, createApplicant, openConsole } from './staffFixtures';

test('a driver whom staff approve gets an offer', async ({ page }) => {
  const driver = await createApplicant();
  await openConsole(page, '/drivers');

  await page.getByRole('link', { name: driver.name }).click();
  await clickButton(page, 'Approve');
  await confirmDialog(page, 'Approve');
  await driver.api.setDriverOnline({ online: true });
  await setDriverPosition(driver, offsetPosition(SAMPLE_PLACES.pickup, 300));
  const orderId = await placeOrder(await createFundedCustomer());

  expect(await getPendingOffer(driver)).toMatchObject({ orderId });
});

test('an application shows both documents and the training result', async ({ page }) => {
  await openConsole(page, `/drivers/${(await createApplicant()).id}`);

  await expect(page.getByRole('img', { name: 'Driving licence' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Identity card' })).toBeVisible();
  await expect(page.getByText('Passed, 5 of 5')).toBeVisible();
});

test('an application cannot be returned without a reason', async ({ page }) => {
  await openConsole(page, `/drivers/${(await createApplicant()).id}`);

  await clickButton(page, 'Return application');
  await clickDialogButton(page, 'Return application');

  await expect(page.getByLabel('Reason')).toHaveAccessibleDescription('Give a reason.');
});

test('a suspension stores its reason', async ({ page }) => {
  const driver = await createDriver();
  await openConsole(page, `/drivers/${driver.id}`);

  await clickButton(page, 'Suspend');
  await page.getByLabel('Reason').fill('Licence expired');
  await confirmDialog(page, 'Suspend');

  expect(await getDriver(driver)).toMatchObject({ status: 'suspended', reviewReason: 'Licence expired' });
});

test('a payout lowers the balance of the driver', async ({ page }) => {
  const driver = await createDriver({ driver: { balance: 5000 } });
  await openConsole(page, `/drivers/${driver.id}`);

  await clickButton(page, 'Record settlement');
  await page.getByLabel('Amount').fill('20');
  await confirmDialog(page, 'Record settlement');

  expect((await getDriver(driver)).balance).toBe(3000);
});

test('a settlement that is retried after a lost response is recorded once', async ({ page }) => {
  const driver = await createDriver({ driver: { balance: -5000 } });
  await openConsole(page, `/drivers/${driver.id}`);
  await page.route('**/recordDriverSettlement', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await clickButton(page, 'Record settlement');
  await clickDialogButton(page, 'Record settlement');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('No connection');
  await confirmDialog(page, 'Record settlement');

  expect(await listLedgerPostings(driver)).toEqual([['settlement', 5000]]);
});

import type { Page } from '@playwright/test';
import { createFundedCustomer } from '../../../test/server/orderScenarios';
import { getOrder, getPromo } from '../../../test/server/storedData';
import { createBookingFixture, estimateTotal, placeOrder, SAMPLE_MARKET, seedPromo } from '../../../test/harness';
import { expect, test } from '../support';
import { clickButton, clickDialogButton, confirmDialog, openConsole } from './staffFixtures';

/** The sample market's van has a base fare of 5.00. */
async function typeVanBaseFare(page: Page, text: string) {
  await openConsole(page, '/prices');
  await clickButton(page, 'Edit Van');
  await page.getByRole('textbox', { name: 'Base fare' }).fill(text);
}

test('a price edit changes the next estimate', async ({ page }) => {
  const previousTotal = await estimateTotal(createBookingFixture());

  await typeVanBaseFare(page, '8');
  await confirmDialog(page, 'Save');

  expect(await estimateTotal(createBookingFixture())).toBe(previousTotal + 300);
});

test('a price edit changes no existing order', async ({ page }) => {
  const orderId = await placeOrder(await createFundedCustomer());
  const { fareLines, total } = await getOrder(orderId);

  await typeVanBaseFare(page, '8');
  await confirmDialog(page, 'Save');

  expect(await getOrder(orderId)).toMatchObject({ fareLines, total });
});

test('the fare preview follows a price that is not saved yet', async ({ page }) => {
  await typeVanBaseFare(page, '1,000');

  await expect(page.getByRole('dialog').getByRole('region', { name: 'Fare preview' })).toContainText('1,005.00');
});

test('a price that is not a number is refused beside its field', async ({ page }) => {
  await typeVanBaseFare(page, 'eight');
  await clickDialogButton(page, 'Save');

  await expect(page.getByRole('textbox', { name: 'Base fare' })).toHaveAccessibleDescription(/Enter an amount/);
});

test('an add-on fee edit changes the next estimate', async ({ page }) => {
  const booking = createBookingFixture({ pet: { animal: 'cat', carrier: 'crate' } });
  await openConsole(page, '/prices');

  await clickButton(page, 'Edit Pet transport');
  await page.getByRole('textbox', { name: 'Fee' }).fill('12.34');
  await confirmDialog(page, 'Save');

  expect(await estimateTotal(booking)).toBe((await estimateTotal(createBookingFixture())) + 1234);
});

test('a new promo works on the callable that the phone uses', async ({ page }) => {
  const customer = await createFundedCustomer();
  await openConsole(page, '/promos');

  await clickButton(page, 'New promo code');
  await page.getByRole('textbox', { name: 'Code' }).fill(' spring15 ');
  await page.getByLabel('Percent off').fill('15');
  await page.getByLabel('Largest discount').fill('3');
  await page.getByLabel('Uses left').fill('1,000');
  await confirmDialog(page, 'Save');

  expect(await customer.api.checkPromo({ marketId: SAMPLE_MARKET.id, code: 'SPRING15' })).toMatchObject({
    percentOff: 15,
    maxDiscount: 300,
  });
});

test('a use while the promo is being edited is not granted again', async ({ page }) => {
  await seedPromo({ usesLeft: 10 });
  await openConsole(page, '/promos');
  await clickButton(page, 'Edit SAVE20');

  await placeOrder(await createFundedCustomer(), { promoCode: 'SAVE20' });
  await expect(page.getByText('1 of 10 used')).toBeAttached();
  await confirmDialog(page, 'Save');

  expect(await getPromo()).toMatchObject({ usesLeft: 9, useCount: 1 });
});

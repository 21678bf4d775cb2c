import type { Locator, Page } from '@playwright/test';
import { getOrder } from '../../../test/server/storedData';
import { SAMPLE_PLACES } from '../../../test/harness';
import { expect, test } from '../support';
import { addStop, getStopRows, openBooking, waitForOrderId } from '../support/bookingPage';

const MAX_TAB_COUNT = 40;
const { pickup, firstDropoff } = SAMPLE_PLACES;

async function tabTo(page: Page, target: Locator) {
  await expect(target).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await target.evaluate((element) => element.matches(':focus'))) {
      return;
    }
    await page.keyboard.press('Tab');
  }
  throw new Error(`${target} was not focused after ${MAX_TAB_COUNT} presses of Tab`);
}

async function pressButton(page: Page, name: string) {
  await tabTo(page, page.getByRole('button', { name }));
  await page.keyboard.press('Enter');
}

async function selectAddress(page: Page, title: string) {
  await expect(page.getByRole('combobox')).toBeFocused();
  await page.keyboard.type(title);
  await expect(page.getByRole('option').first()).toContainText(title);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Contact name')).toBeFocused();
}

test('an order can be booked from the keyboard alone', async ({ page }) => {
  await openBooking(page);

  await tabTo(page, page.getByRole('combobox'));
  await selectAddress(page, pickup.title);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await selectAddress(page, firstDropoff.title);
  await page.keyboard.type('Daniel Wong');
  await page.keyboard.press('Tab');
  await page.keyboard.type('91234567\n');
  await pressButton(page, 'Choose vehicle');

  await tabTo(page, page.getByRole('radio', { checked: true }));
  await page.keyboard.press('ArrowRight');
  await tabTo(page, page.getByRole('checkbox', { name: 'Proof of delivery' }));
  await page.keyboard.press('Space');
  await pressButton(page, 'Review order');

  await tabTo(page, page.getByRole('radio', { name: 'Wallet' }));
  await page.keyboard.press('ArrowRight');
  await pressButton(page, 'Place order');

  expect(await getOrder(await waitForOrderId(page))).toMatchObject({
    vehicleTypeId: 'van',
    podRequired: true,
    paymentMethod: 'cash',
    stopSummaries: [{ title: pickup.title }, { title: firstDropoff.title }],
  });
});

test('stops can be reordered from the keyboard', async ({ page }) => {
  await openBooking(page);
  await addStop(page, pickup.title);
  await addStop(page, firstDropoff.title);

  await pressButton(page, `Options for ${firstDropoff.title}`);
  await expect(page.getByRole('menu')).toBeFocused();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');

  await expect(getStopRows(page)).toContainText([firstDropoff.title, pickup.title]);
});

import { expect, type Page } from '@playwright/test';
import { createCustomer, SAMPLE_PLACES } from '../../../test/harness';
import { openWebApp } from './openWebApp';

export const EXTRA_NAMES = ['Cash on delivery', 'Moving help', 'Buy for me', 'Pet transport', 'Rent by the hour'];

export async function openBooking(page: Page, balance = 10_000) {
  const customer = await createCustomer({ balance });
  await openWebApp(page, customer);
  return customer;
}

export async function openStopDialog(page: Page, title: string) {
  await page.getByRole('combobox').fill(title);
  await page.getByRole('option', { name: title }).first().click();
}

export async function addStop(page: Page, title: string) {
  await openStopDialog(page, title);
  await page.getByLabel('Contact name').fill('Daniel Wong');
  await page.getByLabel('Contact phone').fill('9123 4567');
  await page.getByRole('button', { name: 'Save stop' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Enters the sample pickup and first drop-off, and continues to the Options step with a van. */
export async function planVanRoute(page: Page) {
  await addStop(page, SAMPLE_PLACES.pickup.title);
  await addStop(page, SAMPLE_PLACES.firstDropoff.title);
  await page.getByRole('button', { name: 'Choose vehicle' }).click();
  await page.getByRole('radio', { name: 'Van' }).check();
}

export async function placeReviewedOrder(page: Page) {
  await page.getByRole('button', { name: 'Review order' }).click();
  await page.getByRole('button', { name: 'Place order' }).click();
  return waitForOrderId(page);
}

/** Waits for the tracking page, and returns the order id in its address. */
export async function waitForOrderId(page: Page) {
  await page.waitForURL('**/orders/*');
  return page.url().split('/').at(-1) ?? '';
}

export async function pasteDropoffs(page: Page, ...rows: string[]) {
  await page.getByRole('button', { name: 'Import drop-offs' }).click();
  await page.getByLabel('Paste from a spreadsheet').fill(rows.join('\n'));
  await page.getByRole('button', { name: 'Check addresses' }).click();
}

export function getStopRows(page: Page) {
  return page.getByRole('list', { name: 'Stops' }).getByRole('listitem');
}

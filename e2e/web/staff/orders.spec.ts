import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { seedBusyMarket } from '../../../dev/seed/busyMarket';
import { createFundedCustomer, startJob, STEP_COUNTS } from '../../../test/server/orderScenarios';
import { createCustomer, placeOrder, SAMPLE_MARKET } from '../../../test/harness';
import { expect, test } from '../support';
import { clickButton, openConsole } from './staffFixtures';

async function exportOrders(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Export CSV')]);
  return Papa.parse<Record<string, string>>(await readFile(await download.path(), 'utf8'), { header: true }).data;
}

function seedOrders(orderCount: number) {
  return seedBusyMarket({ marketId: SAMPLE_MARKET.id, activeOrderCount: orderCount, driverCount: orderCount });
}

test('the list loads the next page on request', async ({ page }) => {
  await seedOrders(25);
  await openConsole(page, '/orders');
  const references = page.getByRole('button', { name: /^OR-/ });
  await expect(references).toHaveCount(20);

  await clickButton(page, 'Show more');

  await expect(references).toHaveCount(25);
});

test('the export holds every matching order once, not only the loaded page', async ({ page }) => {
  const orders = await seedOrders(510);
  await openConsole(page, '/orders');

  const rows = await exportOrders(page);

  expect(rows.map(({ reference }) => reference).sort()).toEqual(orders.map(({ reference }) => reference).sort());
});

test('the export follows the status filter', async ({ page }) => {
  await startJob({}, STEP_COUNTS.completed);
  await placeOrder(await createFundedCustomer());
  await openConsole(page, '/orders');

  await page.getByLabel('Status').selectOption('Delivered');

  expect(await exportOrders(page)).toMatchObject([{ state: 'completed' }]);
});

test('a name that looks like a formula is exported as text', async ({ page }) => {
  await placeOrder(await createCustomer({ name: '=SUM(1,2)', balance: 10_000 }));
  await openConsole(page, '/orders');

  expect(await exportOrders(page)).toMatchObject([{ customer: "'=SUM(1,2)" }]);
});

test('the overview counts the orders of today', async ({ page }) => {
  await startJob({}, STEP_COUNTS.completed);
  await placeOrder(await createFundedCustomer());

  await openConsole(page, '/overview');

  await expect(page.getByRole('row', { name: /^Today 2 1 0 0 100%/ })).toBeVisible();
});

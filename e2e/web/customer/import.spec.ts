import fs from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { listStops } from '../../../test/server/storedData';
import { SAMPLE_PLACES } from '../../../test/harness';
import { blockMapLibrary, expect, test } from '../support';
import { addStop, getStopRows, openBooking, pasteDropoffs, placeReviewedOrder } from '../support/bookingPage';

const { pickup, firstDropoff, secondDropoff } = SAMPLE_PLACES;

function uploadFile(page: Page, buffer: Buffer) {
  return page.getByLabel('Or upload a CSV file').setInputFiles({ name: 'drop-offs.csv', mimeType: 'text/csv', buffer });
}

test.beforeEach(async ({ page }) => {
  await blockMapLibrary(page);
  await openBooking(page);
});

test('the rows of a filled-in template become the drop-offs of the order', async ({ page }) => {
  await addStop(page, pickup.title);
  await page.getByRole('button', { name: 'Import drop-offs' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download template' }).click(),
  ]);
  const template = await fs.readFile(await download.path(), 'utf8');
  const rows = [
    `${firstDropoff.title},陳美玲,9123 4567,Ring twice,`,
    `${secondDropoff.title},Daniel Koh,98765432,,12.50`,
  ];

  await uploadFile(page, Buffer.from([template, ...rows].join('\r\n')));
  await page.getByRole('button', { name: 'Add 2 drop-offs' }).click();
  await page.getByRole('button', { name: 'Choose vehicle' }).click();

  expect(await listStops(await placeReviewedOrder(page))).toMatchObject([
    { title: pickup.title },
    { title: firstDropoff.title, contactName: '陳美玲', contactPhone: '+6591234567', note: 'Ring twice' },
    { title: secondDropoff.title, contactPhone: '+6598765432', codAmount: 1250 },
  ]);
});

test('an uncertain address blocks the import until a candidate is chosen', async ({ page }) => {
  const addButton = page.getByRole('button', { name: 'Add 1 drop-off' });
  await pasteDropoffs(page, 'Saphire Towr\tDaniel Koh\t91234567');
  await expect(page.getByText('We aren’t sure which address this is')).toBeVisible();
  await expect(addButton).toBeDisabled();

  await page.getByLabel('Matches for: Address, drop-off 1').selectOption({ index: 1 });
  await addButton.click();

  await expect(getStopRows(page)).toContainText([firstDropoff.title]);
});

test('a row with problems can be fixed in the table', async ({ page }) => {
  await pasteDropoffs(page, 'Qqzzx\tDaniel Koh\t912');
  await expect(page.getByRole('table').getByRole('alert')).toContainText([
    'No address found',
    'Enter a valid phone number',
  ]);

  await page.getByLabel('Address, drop-off 1').fill(firstDropoff.title);
  await page.getByLabel('Phone, drop-off 1').fill('9123 4567');
  await page.getByRole('button', { name: 'Add 1 drop-off' }).click();

  await expect(getStopRows(page)).toContainText([firstDropoff.title]);
});

test('an import cannot take the order above nine drop-offs', async ({ page }) => {
  const row = `${firstDropoff.title}\tDaniel Koh\t91234567`;
  await pasteDropoffs(page, row, row);
  await page.getByRole('button', { name: 'Add 2 drop-offs' }).click();

  await pasteDropoffs(page, ...Array(8).fill(row));

  await expect(page.getByText('8 of 8 ready')).toBeVisible();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Remove 1 row');
  await expect(page.getByRole('button', { name: 'Add 8 drop-offs' })).toBeDisabled();
});

test('a file in another encoding gets a message that names the cause', async ({ page }) => {
  await page.getByRole('button', { name: 'Import drop-offs' }).click();

  await uploadFile(page, Buffer.from('Address\nCafé Oriole', 'latin1'));

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('isn’t UTF-8');
});

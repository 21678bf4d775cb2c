import type { Page } from '@playwright/test';
import { offsetPosition, SAMPLE_PLACES } from '../../../test/harness';
import { blockMapLibrary, expect, test } from '../support';
import { getStopRows, openBooking, openStopDialog } from '../support/bookingPage';

async function dragPinMap(page: Page, targetPosition: { x: number; y: number }) {
  const map = page.getByRole('dialog').getByTestId('map');
  await expect(map).toHaveAttribute('aria-busy', 'false');
  await map.dragTo(map, { sourcePosition: { x: 20, y: 20 }, targetPosition, steps: 5 });
}

test.describe('with the basemap', () => {
  test.use({ hasBasemap: true });

  test('the map loads its tiles and label glyphs from the build', async ({ page }) => {
    const responses = Promise.all([
      page.waitForResponse('**/*.pmtiles'),
      page.waitForResponse('**/*.pbf', { timeout: 60_000 }),
    ]);

    await openBooking(page);

    expect((await responses).map((response) => response.status())).toEqual([206, 200]);
  });
});

test('moving the map moves the stop to the address under the pin', async ({ page }) => {
  await openBooking(page);
  await openStopDialog(page, SAMPLE_PLACES.pickup.title);
  const dialog = page.getByRole('dialog');

  await dragPinMap(page, { x: 300, y: 250 });
  await expect(dialog.getByRole('status')).not.toContainText(SAMPLE_PLACES.pickup.title);
  await page.getByRole('button', { name: 'Save stop' }).click();

  await expect(getStopRows(page)).not.toContainText([SAMPLE_PLACES.pickup.title]);
  await expect(getStopRows(page)).toHaveCount(1);
});

test('a small adjustment of the pin keeps the chosen address', async ({ page }) => {
  await openBooking(page);
  await openStopDialog(page, SAMPLE_PLACES.pickup.title);
  const neighbour = { ...offsetPosition(SAMPLE_PLACES.pickup, 20), title: 'Next Door', subtitle: '' };
  await page.route('**/reverseGeocode', (route) => route.fulfill({ json: { result: neighbour } }));

  await Promise.all([page.waitForResponse('**/reverseGeocode'), dragPinMap(page, { x: 40, y: 40 })]);

  await expect(page.getByRole('dialog').getByRole('status')).toContainText(SAMPLE_PLACES.pickup.title);
});

test('a map that cannot start says so', async ({ page }) => {
  await blockMapLibrary(page);

  await openBooking(page);

  await expect(page.getByText('The map didn’t load')).toBeVisible();
});

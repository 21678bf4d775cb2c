import { SAMPLE_PLACES } from '../../../test/harness';
import { expect, test } from '../support';
import { getStopRows, openBooking, openStopDialog } from '../support/bookingPage';

test.use({ hasBasemap: true });

test('the map loads its tiles and label glyphs from the build', async ({ page }) => {
  const responses = Promise.all([
    page.waitForResponse('**/*.pmtiles'),
    page.waitForResponse('**/*.pbf', { timeout: 60_000 }),
  ]);

  await openBooking(page);

  expect((await responses).map((response) => response.status())).toEqual([206, 200]);
});

test('moving the map moves the stop to the address under the pin', async ({ page }) => {
  await openBooking(page);
  await openStopDialog(page, SAMPLE_PLACES.pickup.title);
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByTestId('map')).toHaveAttribute('aria-busy', 'false');

  await dialog.locator('canvas').dragTo(dialog.locator('canvas'), {
    sourcePosition: { x: 20, y: 20 },
    targetPosition: { x: 300, y: 250 },
    steps: 5,
  });
  await expect(dialog.getByRole('status')).not.toContainText(SAMPLE_PLACES.pickup.title);
  await page.getByRole('button', { name: 'Save stop' }).click();

  await expect(getStopRows(page)).not.toContainText([SAMPLE_PLACES.pickup.title]);
  await expect(getStopRows(page)).toHaveCount(1);
});

import { DAY_MS, getDayKey, getDayRange, HOUR_MS } from '@oriole/domain';
import { getOrder, listStops } from '../../../test/server/storedData';
import { getServerTime, SAMPLE_MARKET, SAMPLE_PLACES, seedPromo } from '../../../test/harness';
import { blockMapLibrary, expect, test } from '../support';
import {
  addStop,
  EXTRA_NAMES,
  getStopRows,
  openBooking,
  openStopDialog,
  placeReviewedOrder,
  planVanRoute,
} from '../support/bookingPage';

const { pickup, firstDropoff } = SAMPLE_PLACES;

test.beforeEach(({ page }) => blockMapLibrary(page));

test('the order carries every option that was chosen', async ({ page }) => {
  await seedPromo();
  await openBooking(page, 100_000);
  await planVanRoute(page);

  for (const name of EXTRA_NAMES) {
    await page.getByRole('checkbox', { name }).check();
  }
  await page.getByLabel('Collect at drop-off 1').fill('12.50');
  await page.getByLabel('Pickup floor').selectOption('7');
  await page.getByLabel('Lift at pickup').uncheck();
  await page.getByLabel('What should the driver buy?').fill('Cat litter');
  await page.getByLabel('Budget').fill('20');
  await page.getByLabel('Animal').selectOption('Cat');
  await page.getByLabel('Hours').selectOption('3 hours');
  await page.getByLabel('What are you sending?').selectOption('Pets');
  await page.getByLabel('Promo code').fill('save20');
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByText('20% off')).toBeVisible();

  expect(await getOrder(await placeReviewedOrder(page))).toMatchObject({
    category: 'pets',
    codAmount: 1250,
    moving: { pickup: { floor: 7, hasLift: false } },
    purchaseRequest: { items: 'Cat litter', budget: 2000 },
    pet: { animal: 'cat' },
    hours: 3,
    promoCode: 'SAVE20',
  });
});

test.describe('in a browser in another time zone', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("pickup and delivery times are read in the market's time zone", async ({ page }) => {
    const dayKey = getDayKey(getServerTime() + 2 * DAY_MS, SAMPLE_MARKET.timeZone);
    const { startAt } = getDayRange(dayKey, SAMPLE_MARKET.timeZone);
    await openBooking(page);
    await planVanRoute(page);

    await page.getByLabel('When').selectOption('Schedule');
    await page.getByLabel('Pickup time').fill(`${dayKey}T09:00`);
    await page.getByLabel('Delivery time').selectOption('Deliver at a set time');
    await page.getByLabel(`Drop-off 1: ${firstDropoff.title}`).fill(`${dayKey}T11:00`);
    const orderId = await placeReviewedOrder(page);

    expect((await getOrder(orderId)).scheduledAt).toBe(startAt + 9 * HOUR_MS);
    expect((await listStops(orderId))[1]?.requestedDeliveryAt).toBe(startAt + 11 * HOUR_MS);
  });
});

test('a low balance can be topped up without leaving the order', async ({ page }) => {
  await openBooking(page, 100);
  await planVanRoute(page);
  await page.getByRole('button', { name: 'Review order' }).click();

  await page.getByRole('button', { name: 'Top up' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Top up/ })
    .click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: 'Place order' })).toBeEnabled();
});

test('the draft survives a reload', async ({ page }) => {
  await openBooking(page);
  await addStop(page, pickup.title);

  await page.reload();

  await expect(getStopRows(page)).toContainText([pickup.title]);
});

test('dragging a stop reorders the route', async ({ page }) => {
  await openBooking(page);
  await addStop(page, pickup.title);
  await addStop(page, firstDropoff.title);
  const handles = page.getByTitle('Drag to reorder');

  await handles.last().dragTo(handles.first(), { steps: 10 });

  await expect(getStopRows(page)).toContainText([firstDropoff.title, pickup.title]);
});

test('a saved address fills in the next stop', async ({ page }) => {
  await openBooking(page);
  await openStopDialog(page, pickup.title);
  await page.getByLabel('Floor and unit').fill('#08-04');
  await page.getByLabel('Add to saved addresses').check();
  await page.getByLabel('Name this address').fill('Warehouse');
  await page.getByRole('button', { name: 'Save stop' }).click();

  await page.getByRole('button', { name: 'Warehouse' }).click();

  await expect(page.getByLabel('Floor and unit')).toHaveValue('#08-04');
});

test('closing an edited stop asks before it discards the text', async ({ page }) => {
  await openBooking(page);
  await openStopDialog(page, pickup.title);
  await page.getByLabel('Note for the driver').fill('Loading bay B');

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Note for the driver')).toHaveValue('Loading bay B');
});

test("My location starts the pickup at the browser's position", async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: pickup.lat, longitude: pickup.lng });
  await openBooking(page);

  await page.getByRole('button', { name: 'My location' }).click();

  await expect(page.getByRole('dialog', { name: 'Pickup' })).toContainText(pickup.title);
});

test('without the location permission, My location asks for a typed address', async ({ page, context }) => {
  await context.grantPermissions([]);
  await openBooking(page);

  await page.getByRole('button', { name: 'My location' }).click();

  await expect(page.getByText('Location is off')).toBeVisible();
});

test('the reason for a refused promo code is scrolled into view', async ({ page }) => {
  await page.setViewportSize({ width: 1440, height: 700 });
  await openBooking(page);
  await planVanRoute(page);
  await page.getByLabel('Promo code').fill('UNKNOWN');
  await page.getByLabel('Promo code').evaluate((input) => input.scrollIntoView({ block: 'end' }));

  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

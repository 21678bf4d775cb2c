import { acceptPendingOffer, createDriverAt, performSteps, STEP_COUNTS } from '../../../test/server/orderScenarios';
import { SAMPLE_PLACES } from '../../../test/harness';
import { expect, test } from '../support';
import { openBooking, placeReviewedOrder, planVanRoute } from '../support/bookingPage';

const { firstDropoff } = SAMPLE_PLACES;

test('an order booked on the web completes', async ({ page }) => {
  const customer = await openBooking(page);
  await planVanRoute(page);
  await page.getByRole('checkbox', { name: 'Proof of delivery' }).check();
  const driver = await createDriverAt(300);

  const orderId = await placeReviewedOrder(page);
  await acceptPendingOffer(driver);
  await expect(page.getByText(driver.name)).toBeVisible();
  await performSteps({ customer, driver, orderId }, STEP_COUNTS.completed);

  await expect(page.getByRole('heading', { name: /^Delivered in/ })).toBeVisible();
  await expect(page.getByRole('img', { name: `Signature at ${firstDropoff.title}` })).toBeVisible();
});

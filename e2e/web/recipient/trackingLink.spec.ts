import { HOUR_MS } from '@oriole/domain';
import { createStops, performSteps, startJob, STEP_COUNTS } from '../../../test/server/orderScenarios';
import { advanceClock, SAMPLE_PLACES } from '../../../test/harness';
import { blockBasemap, expect, openWebApp, test } from '../support';

const POLL_INTERVAL_MS = 5000;
const { pickup, firstDropoff, secondDropoff } = SAMPLE_PLACES;

async function startSharedJob() {
  const job = await startJob(
    { stops: createStops({ contactName: 'Nadia Karim', codAmount: 7777 }, {}) },
    STEP_COUNTS.pickedUp,
  );
  const { token } = await job.customer.api.createTrackingLink({ orderId: job.orderId, stopSeq: 2 });
  return { ...job, linkPath: `/track/${token}` };
}

test('a link from the tracking page opens without an account', async ({ page, browser }) => {
  const { customer, orderId } = await startSharedJob();
  await openWebApp(page, customer, `/orders/${orderId}`);
  await page.getByRole('button', { name: 'Share tracking link' }).click();
  const linkField = page.getByRole('textbox', { name: 'Link for drop-off 2' });
  await expect(linkField).toHaveValue(/\/track\//);

  const recipientPage = await browser.newPage();
  await blockBasemap(recipientPage);
  await recipientPage.goto(await linkField.inputValue());

  await expect(recipientPage.getByText(secondDropoff.title)).toBeVisible();
  await recipientPage.close();
});

test('a tracking link reveals no other stop', async ({ page }) => {
  const { linkPath } = await startSharedJob();

  const [response] = await Promise.all([
    page.waitForResponse(
      (candidate) => candidate.url().endsWith('/getSharedTracking') && candidate.request().method() === 'POST',
    ),
    page.goto(linkPath),
  ]);

  await expect(page.getByText(secondDropoff.title)).toBeVisible();
  const receivedText = (await response.text()) + (await page.content());
  const otherStopDetails = [pickup.title, pickup.lat, firstDropoff.title, firstDropoff.lat, 'Nadia Karim', '77.77'];
  expect(otherStopDetails.filter((detail) => receivedText.includes(String(detail)))).toEqual([]);
});

test('an open tracking page follows the delivery to its end', async ({ page }) => {
  const job = await startSharedJob();
  await page.clock.install();
  await page.goto(job.linkPath);
  await expect(page.getByRole('heading', { name: /^Arriving in/ })).toBeVisible();

  await performSteps(job, STEP_COUNTS.completed);
  await page.clock.fastForward(POLL_INTERVAL_MS);

  await expect(page.getByRole('heading', { name: 'Delivered' })).toBeVisible();
});

test('a tracking link expires an hour after the order ends', async ({ page }) => {
  const job = await startSharedJob();
  await performSteps(job, STEP_COUNTS.completed);
  await advanceClock(HOUR_MS);

  await page.goto(job.linkPath);

  await expect(page.getByRole('heading', { name: 'This link has expired' })).toBeVisible();
});

test('the tracking page downloads neither Auth nor Firestore', async ({ page }) => {
  const { linkPath } = await startSharedJob();
  const scriptUrls: string[] = [];
  page.on('request', (request) => request.resourceType() === 'script' && scriptUrls.push(request.url()));

  await page.goto(linkPath);
  // The map library is the last script to load.
  await expect(page.locator('canvas')).toBeVisible();

  const scripts = scriptUrls.map(async (url) => (await page.request.get(url)).text());
  const sourceText = (await Promise.all(scripts)).join();
  const hosts = ['cloudfunctions.net', 'firestore.googleapis.com', 'identitytoolkit.googleapis.com'];
  expect(hosts.filter((host) => sourceText.includes(host))).toEqual(['cloudfunctions.net']);
});

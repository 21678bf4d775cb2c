import { MATCHING_TIMEOUT_MS } from '@oriole/domain';
import {
  acceptPendingOffer,
  createFundedCustomer,
  createOfferedOrder,
  startJob,
  STEP_COUNTS,
} from '../../../test/server/orderScenarios';
import { getOrder, listOrders } from '../../../test/server/storedData';
import { advanceClock, createCustomer, getAdminContext, listData, placeOrder } from '../../../test/harness';
import { blockMapLibrary, expect, openWebApp, test } from '../support';

test('cancelling shows the refund', async ({ page }) => {
  const customer = await createFundedCustomer();
  await openWebApp(page, customer, `/orders/${await placeOrder(customer)}`);

  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByRole('button', { name: 'Confirm cancellation' }).click();

  await expect(page.getByText('refunded to your wallet')).toBeVisible();
});

test('an unmatched order can be placed again', async ({ page }) => {
  const customer = await createFundedCustomer();
  const orderId = await placeOrder(customer);
  await advanceClock(MATCHING_TIMEOUT_MS);
  await openWebApp(page, customer, `/orders/${orderId}`);

  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('button', { name: 'Place order' }).click();

  await expect(page.getByRole('heading', { name: 'Finding your driver' })).toBeVisible();
  expect(await listOrders()).toHaveLength(2);
});

test('offline, the tracking page stops calling the position live', async ({ page, context }) => {
  const { customer, orderId } = await startJob();
  await blockMapLibrary(page);
  await openWebApp(page, customer, `/orders/${orderId}`);
  const liveTag = page.getByText('Live', { exact: true });
  await expect(liveTag).toBeVisible();

  await context.setOffline(true);

  await expect(liveTag).toBeHidden();
});

test('a chat message is stored for the driver', async ({ page }) => {
  const { customer, driver, orderId } = await startJob();
  await openWebApp(page, customer, `/orders/${orderId}`);

  await page.getByRole('button', { name: 'Chat' }).click();
  await page.getByLabel(`Message ${driver.name}`).fill('Use loading bay B');
  await page.getByRole('button', { name: 'Send' }).click();

  await expect
    .poll(async () => listData(await getAdminContext().collections.messages(orderId).get()))
    .toMatchObject([{ text: 'Use loading bay B', driverId: driver.id }]);
});

test('after pickup, Contact support opens a request about the order', async ({ page }) => {
  const { customer, orderId } = await startJob({}, STEP_COUNTS.pickedUp);
  await openWebApp(page, customer, `/orders/${orderId}`);

  await page.getByRole('link', { name: 'Contact support' }).click();
  await page.getByLabel('Message support').fill('Please cancel this order');
  await page.getByRole('button', { name: 'Send' }).click();

  await expect
    .poll(async () => listData(await getAdminContext().collections.supportRequests.get()))
    .toMatchObject([{ orderId }]);
});

test('leaving an unsent support message asks first', async ({ page }) => {
  await openWebApp(page, await createCustomer(), '/help');
  await page.getByLabel('Message support').fill('Where is my refund?');

  await page.getByRole('link', { name: 'Orders' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Message support')).toHaveValue('Where is my refund?');
});

test('closing the tab with an unsent support message asks first', async ({ page }) => {
  await openWebApp(page, await createCustomer(), '/help');
  await page.getByLabel('Message support').pressSequentially('Hi');

  const [dialog] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })]);

  expect(dialog.type()).toBe('beforeunload');
  await dialog.accept();
});

test('the receipt takes a rating', async ({ page }) => {
  const { customer, orderId } = await startJob({}, STEP_COUNTS.completed);
  await openWebApp(page, customer, `/orders/${orderId}/receipt`);

  await page.getByRole('radio', { name: '4 stars' }).check();
  await page.getByRole('button', { name: 'Send rating' }).click();

  await expect.poll(async () => (await getOrder(orderId)).ratingStars).toBe(4);
});

test('the printed receipt has the total and no controls', async ({ page }) => {
  const { customer, orderId } = await startJob({}, STEP_COUNTS.completed);
  await openWebApp(page, customer, `/orders/${orderId}/receipt`);

  await page.emulateMedia({ media: 'print' });

  await expect(page.getByText('Paid by wallet')).toBeVisible();
  await expect(page.getByRole('button').or(page.getByRole('link'))).toHaveCount(0);
});

test("another customer's order is not found", async ({ page }) => {
  const orderId = await placeOrder(await createFundedCustomer());

  await openWebApp(page, await createCustomer(), `/orders/${orderId}`);

  await expect(page.getByRole('heading', { name: 'Order not found' })).toBeVisible();
});

test('a customer on another page is told that a driver accepted', async ({ page }) => {
  const { customer, driver, orderId } = await createOfferedOrder();
  await openWebApp(page, customer, '/help');
  await expect(page.getByText('How can we help?')).toBeVisible();

  await acceptPendingOffer(driver);
  await page.getByRole('listitem').filter({ hasText: 'Driver found' }).getByRole('button', { name: 'View' }).click();

  await expect(page).toHaveURL(`/orders/${orderId}`);
});

test('an illustration that cannot be downloaded is replaced, not shown as a broken image', async ({ page }) => {
  await page.route('**/state-*.svg', (route) => route.abort());

  await openWebApp(page, await createCustomer(), '/orders');

  const illustration = page.getByRole('tabpanel').locator('img');
  await expect(illustration).toBeVisible();
  await expect(illustration).not.toHaveJSProperty('naturalWidth', 0);
});

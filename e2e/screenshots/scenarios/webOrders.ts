import { randomUUID } from 'node:crypto';
import { DAY_MS, decodePolyline } from '@oriole/domain';
import { performSteps, STEP_COUNTS, type JobFixture } from '../../../test/server/orderScenarios';
import { listStops } from '../../../test/server/storedData';
import {
  createCustomer,
  createStopFixture,
  getAdminContext,
  getServerTime,
  placeOrder,
  setDriverPosition,
} from '../../../test/harness';
import { openWebApp } from '../../web/support/openWebApp';
import { listNineDropoffPlaces } from '../bookingDrafts';
import type { Scenario, ScenarioContext } from '../scenario';
import {
  createWebBooking,
  createWebCustomer,
  getWebText,
  LONG_NAME,
  sendChatMessage,
  startWebJob,
} from '../webFixtures';

const GLIDE_WAIT_MS = 2500;
const PHONE_VIEWPORT = { width: 390, height: 760 };

/** Completes the first drop-off, and puts the driver halfway to the second. */
async function driveToSecondDropoff(job: JobFixture): Promise<void> {
  await performSteps(job, STEP_COUNTS.atFirstDropoff + 1);
  const path = decodePolyline((await listStops(job.orderId))[2]?.leg?.polyline ?? '');
  const [lng = 0, lat = 0] = path[Math.floor(path.length / 2)] ?? [];
  await setDriverPosition(job.driver, { lat, lng }, 120);
}

async function captureDelivery(context: ScenarioContext): Promise<void> {
  const { page, t, capture, press } = context;
  const job = await startWebJob(context, await createWebCustomer(context));
  await openWebApp(page, job.customer, `/orders/${job.orderId}`);
  await page.getByText(job.driver.name).waitFor();
  await capture('tracking-assigned');

  await driveToSecondDropoff(job);
  await sendChatMessage(job, job.driver, 'Heading to the last stop now. Which lobby should I go to?');
  await page.waitForTimeout(GLIDE_WAIT_MS);
  await capture('tracking-in-transit');

  await press(t('tracking.driver.chat'));
  await page.getByRole('textbox').fill('The service lift, level 21. Daniel has the cash ready.');
  await page.keyboard.press('Enter');
  await capture('tracking-chat');
  await page.keyboard.press('Escape');

  await press(t('tracking.share.action'));
  await page.locator('input[value*="/track/"]').waitFor();
  await capture('tracking-share');
  await page.keyboard.press('Escape');

  await performSteps(job, STEP_COUNTS.completed);
  await press(t('orders.rating.stars', { count: 4 }), 'radio');
  await capture('receipt', { height: 1000 });

  await page.emulateMedia({ media: 'print' });
  await capture('receipt-print');
}

async function captureOrders(context: ScenarioContext): Promise<void> {
  const { page, t, capture, press, stallRequests, setOffline } = context;
  const customer = await createWebCustomer(context, 50_000);
  await openWebApp(page, customer, '/orders');
  await page.getByText(t('orders.empty.title')).waitFor();
  await capture('orders-empty');

  const booking = createWebBooking(context);
  const scheduledId = await placeOrder(customer, {
    ...booking,
    vehicleTypeId: 'truck',
    scheduledAt: getServerTime() + DAY_MS,
  });
  const releaseRequests = await stallRequests('firestore');
  await page.goto(`/orders/${scheduledId}`);
  await page.getByRole('navigation').waitFor();
  await capture('tracking-loading');
  await releaseRequests();
  await page.getByText(t('tracking.scheduled.title')).waitFor();
  await capture('tracking-scheduled');

  const matchingId = await placeOrder(customer, { ...booking, vehicleTypeId: 'lorry' });
  await press(t('orders.title'), 'link');
  await page.locator(`a[href$="${matchingId}"]`).waitFor();
  await capture('orders');
  await page.locator(`a[href$="${matchingId}"]`).click();
  await page.getByText(t('tracking.matching.title')).waitFor();
  await capture('tracking-matching');

  await press(t('tracking.cancel.action'));
  await capture('tracking-cancel');
  await press(t('tracking.cancel.confirm'));
  await page.getByText(t('tracking.cancelled.message')).waitFor();
  await capture('tracking-cancelled');

  // Waiting for the real outcome would take five minutes.
  await getAdminContext().collections.orders.doc(matchingId).update({ state: 'unmatched' });
  await page.getByText(t('tracking.unmatched.title')).waitFor();
  await capture('tracking-unmatched');

  await page.goto(`/orders/${randomUUID()}`);
  await page.getByText(getWebText(context).orderNotFound.message).waitFor();
  await capture('tracking-not-found');

  await press(t('orders.title'), 'link');
  await press(t('orders.filters.past'), 'tab');
  await page.getByText(t('catalog.orderStates.unmatched')).waitFor();
  await setOffline(true);
  await capture('orders-offline');
}

async function captureLongOrder(context: ScenarioContext): Promise<void> {
  const { page, t, places, userOptions, capture, press, setOffline } = context;
  const customer = await createCustomer({ ...userOptions, name: LONG_NAME, balance: 100_000 });
  const stops = [{ ...places.pickup, title: LONG_NAME }, ...(await listNineDropoffPlaces(context, customer))].map(
    (place) => createStopFixture(place, { contactName: LONG_NAME }),
  );
  const job = await startWebJob(context, customer, { stops });
  await openWebApp(page, customer, '/orders');
  await page.locator(`a[href$="${job.orderId}"]`).waitFor();
  await performSteps(job, STEP_COUNTS.pickedUp);
  await page.getByText(t('notifications.types.picked_up.title'), { exact: true }).waitFor();
  await capture('orders-notification');

  await press(getWebText(context).states.view);
  await page.getByText(job.driver.name).waitFor();
  await capture('tracking-nine-stops');
  await capture('tracking-narrow', PHONE_VIEWPORT);
  await setOffline(true);
  await capture('tracking-offline');
  await setOffline(false);

  await performSteps(job, STEP_COUNTS.completed);
  await page.getByRole('article').waitFor();
  await capture('receipt-nine-stops', { height: 1700 });
  await capture('receipt-narrow', PHONE_VIEWPORT);
}

async function captureRecipient(context: ScenarioContext): Promise<void> {
  const { page, t, capture, failCallable } = context;
  const text = getWebText(context).recipient;
  const capturePhone = (name: string): Promise<void> => capture(name, PHONE_VIEWPORT);
  const job = await startWebJob(context, await createWebCustomer(context));
  const { token } = await job.customer.api.createTrackingLink({ orderId: job.orderId, stopSeq: 2 });
  await page.goto(`/track/${token}`);
  await page.getByText(text.statuses.picking_up.title).waitFor();
  await capturePhone('recipient-picking-up');

  await driveToSecondDropoff(job);
  await page.getByText(t('tracking.live'), { exact: true }).waitFor();
  await capturePhone('recipient-on-the-way');
  await capture('recipient-desktop');

  const restoreCallable = await failCallable('getSharedTracking');
  await page.getByText(t('tracking.live'), { exact: true }).waitFor({ state: 'hidden' });
  await capturePhone('recipient-reconnecting');
  await page.reload();
  await page.getByText(text.loadFailedMessage).waitFor();
  await capturePhone('recipient-error');
  await restoreCallable();

  await performSteps(job, STEP_COUNTS.completed);
  await page.getByRole('heading', { name: text.statuses.delivered.title, exact: true }).waitFor();
  await capturePhone('recipient-delivered');

  await page.goto('/track/unknown-token');
  await page.getByText(text.expiredMessage).waitFor();
  await capturePhone('recipient-expired');
}

export const scenarios: Scenario[] = [
  { name: 'web-delivery', target: 'web', run: captureDelivery },
  { name: 'web-orders', target: 'web', run: captureOrders },
  { name: 'web-long-order', target: 'web', run: captureLongOrder },
  { name: 'web-recipient', target: 'web', run: captureRecipient },
];

import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@oriole/domain';
import { seedBusyMarket } from '../../../dev/seed/busyMarket';
import {
  cancelAsStaff,
  createCompleteStop,
  performSteps,
  STEP_COUNTS,
  submitAction,
  type JobFixture,
} from '../../../test/server/orderScenarios';
import { getOrder, listStops } from '../../../test/server/storedData';
import {
  createCustomer,
  createStopFixture,
  getAdminContext,
  getServerTime,
  offsetPosition,
  placeOrder,
  SAMPLE_IMAGES,
  setDriverPosition,
} from '../../../test/harness';
import { createApplicant, requestBankTransfer, sendSupportMessage } from '../../web/staff/staffFixtures';
import { listNineDropoffPlaces } from '../bookingDrafts';
import type { Scenario } from '../scenario';
import { createStaffScenario, type StaffScenarioContext } from '../staffFixtures';
import { createWebBooking, createWebCustomer, LONG_NAME, sendChatMessage, startWebJob } from '../webFixtures';

const PAST_FIRST_DROPOFF_STEP_COUNT = STEP_COUNTS.atFirstDropoff + 1;

/** A job whose driver signed off a drop-off after staff had cancelled it. */
async function createRefusedJob(context: StaffScenarioContext): Promise<JobFixture> {
  const job = await startWebJob(context, await createWebCustomer(context));
  await performSteps(job, STEP_COUNTS.atFirstDropoff);
  await cancelAsStaff(context.staff, job.orderId);
  const proof = { signerName: 'Priya Nair', signature: SAMPLE_IMAGES.signature, photo: SAMPLE_IMAGES.photo };
  await Promise.allSettled([submitAction(job, createCompleteStop(1, proof))]);
  return job;
}

const board = createStaffScenario('board', async (context) => {
  const { page, market, places, text, userOptions, openPage, press, captureLoaded, captureDialog } = context;
  const refusedJob = await createRefusedJob(context);
  await refusedJob.driver.api.setDriverOnline({ online: false });
  const job = await startWebJob(context, await createWebCustomer(context));
  await performSteps(job, PAST_FIRST_DROPOFF_STEP_COUNT);
  await sendChatMessage(job, job.driver, 'I’m at the loading bay. Which lift should I take?');
  await sendChatMessage(job, job.customer, 'The cargo lift on the left, level 8. Thank you!');
  await placeOrder(job.customer, { ...createWebBooking(context), scheduledAt: getServerTime() + DAY_MS });
  await Promise.all([createApplicant(userOptions), requestBankTransfer(job.customer, market.minTopUp)]);
  const [lateOrder] = await seedBusyMarket({
    marketId: market.id,
    activeOrderCount: 36,
    driverCount: 63,
    endedOrderCount: 150,
  });
  await getAdminContext()
    .collections.orders.doc(lateOrder?.id ?? '')
    .update({ alerts: ['late', 'stale_location'] });

  await openPage();
  await captureLoaded('staff-board');
  await setDriverPosition(job.driver, offsetPosition(places.firstDropoff, 500, 105), 120);
  await page.getByRole('combobox').fill((await getOrder(job.orderId)).reference);
  await page.getByRole('option', { disabled: false }).click();
  await captureLoaded('staff-board-order');
  await captureLoaded('staff-board-order-whole', { height: 1750 });
  await captureLoaded('staff-board-narrow', { width: 1100, height: 700 });
  await captureDialog(text.order.viewChat, 'staff-board-chat');
  await captureDialog(text.cancel.action, 'staff-board-cancel');
  await press(text.board.filters.alerts.replace('{{number}}', '').trim(), 'tab');
  await press((await getOrder(refusedJob.orderId)).reference);
  await captureLoaded('staff-board-refused');
  await page.getByRole('combobox').fill('gbe 10');
  await page.getByRole('option', { disabled: false }).first().waitFor();
  await captureLoaded('staff-board-search');
  await page.getByRole('combobox').fill('zzzz');
  await page.getByText(text.search.noResults).waitFor();
  await captureLoaded('staff-board-search-empty');
  await page.keyboard.press('Escape');
  await context.setOffline(true);
  await page.getByText(text.board.notLive).waitFor();
  await context.capture('staff-board-offline');
});

const longOrder = createStaffScenario('long-order', async (context) => {
  const { market, places, text, userOptions, openPage, captureLoaded, captureDialog } = context;
  const customer = await createCustomer({ ...userOptions, name: LONG_NAME, balance: 100_000 });
  const dropoffs = await listNineDropoffPlaces(context, customer);
  const note = 'Call from the guardhouse, then use the second loading bay behind the food court.';
  const stops = [{ ...places.pickup, title: LONG_NAME }, ...dropoffs].map((place) =>
    createStopFixture(place, { note }),
  );
  await openPage(`?order=${await placeOrder(customer, { marketId: market.id, stops })}`);
  await captureLoaded('staff-board-nine-stops');
  await captureDialog(text.cancel.action, 'staff-board-cancel-before-pickup');

  await openPage(`?order=${(await startWebJob(context, customer)).orderId}`);
  await captureDialog(text.rematch.action, 'staff-board-rematch');
});

const refusedCash = createStaffScenario('refused-cash', async (context) => {
  const { page, staff, text, openPage, press, captureLoaded } = context;
  const { credit } = text.refused;
  const job = await startWebJob(context, await createWebCustomer(context));
  await performSteps(job, PAST_FIRST_DROPOFF_STEP_COUNT + 1);
  await cancelAsStaff(staff, job.orderId);
  const proof = { signerName: 'Daniel Koh', signature: SAMPLE_IMAGES.signature, isCashCollected: true };
  await Promise.allSettled([submitAction(job, createCompleteStop(2, proof))]);

  await openPage(`/orders?order=${job.orderId}`);
  await page.getByRole('button', { name: credit.action }).waitFor();
  await captureLoaded('staff-refused-cash');
  await press(credit.action);
  await captureLoaded('staff-refused-cash-confirm');
  await press(credit.action);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureLoaded('staff-refused-cash-credited');

  await page
    .getByRole('combobox')
    .first()
    .fill((await listStops(job.orderId))[2]?.contactPhone ?? '');
  await page.getByRole('option', { name: (await getOrder(job.orderId)).reference }).waitFor();
  await captureLoaded('staff-search-contact');
});

const reports = createStaffScenario('reports', async (context) => {
  const { page, market, text, openPage, press, captureLoaded } = context;
  await seedBusyMarket({ marketId: market.id, activeOrderCount: 5, driverCount: 30, endedOrderCount: 700 });
  const job = await startWebJob(context, await createWebCustomer(context));
  await performSteps(job, STEP_COUNTS.completed);

  await openPage('/orders');
  await captureLoaded('staff-orders');
  await press((await getOrder(job.orderId)).reference);
  await captureLoaded('staff-orders-order');
  await openPage('/overview');
  await captureLoaded('staff-overview');
  await press('30', 'tab');
  await page.getByRole('row').nth(30).waitFor();
  await captureLoaded('staff-overview-month');
  await context.failCallable('getDailyOverview');
  await press('14', 'tab');
  await page.getByRole('alert').waitFor();
  await context.capture('staff-overview-error');
  await press(text.console.city.replace('{{name}}', ''));
  await context.capture('staff-city-menu');
});

const support = createStaffScenario('support', async (context) => {
  const { page, staff, text, userOptions, openPage, press, captureLoaded } = context;
  const { customer, orderId } = await createRefusedJob(context);
  await sendSupportMessage(
    await createCustomer({ ...userOptions, name: LONG_NAME }),
    'Can you send monthly invoices to our accounts team?',
  );
  const requestId = await sendSupportMessage(
    customer,
    'My order was cancelled, but the driver has my parcel. What happens now?',
    orderId,
  );
  await staff.api.answerSupportRequest({
    actionId: randomUUID(),
    requestId,
    text: 'We’re calling the driver now.',
    shouldClose: false,
  });
  await customer.api.sendSupportMessage({
    requestId,
    messageId: randomUUID(),
    orderId,
    text: 'Thanks. I’m here until six.',
  });

  await openPage('/support');
  await captureLoaded('staff-support');
  await press(customer.name);
  await page.getByRole('textbox', { name: text.support.reply }).fill('He’ll bring it back within the hour.');
  await captureLoaded('staff-support-request');
  await openPage('/support');
  await press(text.alerts.refused_action);
  await page.getByText(text.support.refusedAction).waitFor();
  await press((await getOrder(orderId)).reference);
  await captureLoaded('staff-support-refused');
});

const PAGE_NAMES = ['board', 'orders', 'drivers', 'support', 'payments', 'promos', 'audit', 'overview'] as const;
type PageName = (typeof PAGE_NAMES)[number];

/** Opens each page from the sidebar, on a market without data. */
const states = createStaffScenario(
  'states',
  async ({ page, text, openPage, press, capture, captureLoaded, stallRequests, setOffline }) => {
    async function capturePages(
      state: string,
      capturePage: typeof capture,
      names: readonly PageName[] = PAGE_NAMES,
    ): Promise<void> {
      for (const name of names) {
        await press(text.pages[name], 'link');
        await page.getByRole('heading', { level: 1, name: text.pages[name] }).waitFor();
        await capturePage(`staff-${name}-${state}`);
      }
    }

    const { firestore, collections } = getAdminContext();
    await firestore.recursiveDelete(collections.promos);
    await openPage('/prices');
    await page.getByText(text.preview.title).waitFor();
    const releaseFirestore = await stallRequests('firestore');
    await capturePages('loading', capture, PAGE_NAMES.slice(0, -1));
    // A stalled callable times out and puts the console offline, so the overview comes last.
    const releaseOverview = await stallRequests('getDailyOverview');
    await capturePages('loading', capture, ['overview']);
    // A map cannot start offline, so it loads first.
    await press(text.pages.board, 'link');
    await page.locator('[data-testid="map"][aria-busy="false"]').waitFor();
    await setOffline(true);
    await releaseOverview();
    await capturePages('unreachable', capture);
    await releaseFirestore();
    await setOffline(false);
    await openPage('/prices');
    await capturePages('empty', captureLoaded);
  },
);

export const scenarios: Scenario[] = [board, longOrder, refusedCash, reports, support, states];

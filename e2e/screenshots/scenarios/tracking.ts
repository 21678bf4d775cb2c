import { randomUUID } from 'node:crypto';
import { DAY_MS, decodePolyline, findCurrentStop, MINUTE_MS, type Booking } from '@oriole/domain';
import { Timestamp } from 'firebase-admin/firestore';
import {
  acceptPendingOffer,
  performSteps,
  STEP_COUNTS,
  submitAction,
  type JobFixture,
} from '../../../test/server/orderScenarios';
import { listStops } from '../../../test/server/storedData';
import {
  createCustomer,
  createDriver,
  createStopFixture,
  getAdminContext,
  getServerTime,
  offsetPosition,
  placeOrder,
  SAMPLE_IMAGES,
  setDriverPosition,
  type SignedInUser,
} from '../../../test/harness';
import { listNineDropoffPlaces } from '../bookingDrafts';
import type { Scenario, ScenarioContext } from '../scenario';
import { createWebBooking } from '../webFixtures';

const createFundedCustomer = ({ userOptions }: ScenarioContext) => createCustomer({ ...userOptions, balance: 30_000 });

/** No scenario puts a lorry online, so this order finds no driver. */
const placeLorryOrder = (context: ScenarioContext, customer: SignedInUser, overrides: Partial<Booking> = {}) =>
  placeOrder(customer, { ...createWebBooking(context), vehicleTypeId: 'lorry', ...overrides });

async function startJob(context: ScenarioContext, overrides: Partial<Booking> = {}): Promise<JobFixture> {
  const customer = await createFundedCustomer(context);
  const position = offsetPosition(context.places.pickup, 400);
  const driver = await createDriver({ ...context.userOptions, position, driver: { rating: 4.9, ratingCount: 212 } });
  const orderId = await placeOrder(customer, { ...createWebBooking(context), ...overrides });
  await acceptPendingOffer(driver);
  return { customer, driver, orderId };
}

async function moveDriverHalfway({ driver, orderId }: JobFixture): Promise<void> {
  const path = decodePolyline(findCurrentStop(await listStops(orderId))!.leg!.polyline);
  const [lng, lat] = path[Math.floor(path.length / 2)]!;
  await setDriverPosition(driver, { lat, lng }, 120);
}

async function sendMessage({ orderId, driver }: JobFixture, sender: SignedInUser, text: string): Promise<void> {
  const message = {
    id: randomUUID(),
    orderId,
    senderId: sender.id,
    driverId: driver.id,
    text,
    sentAt: Timestamp.now(),
  };
  await getAdminContext().collections.messages(orderId).doc(message.id).set(message);
}

async function openOrders({ t, openApp, press }: ScenarioContext, customer: SignedInUser): Promise<void> {
  await openApp(customer);
  await press(t('orders.tabs.orders'), 'tab');
}

const waitForText = ({ page }: ScenarioContext, text: string) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

/** The sheet slides slowly while the map draws its first tiles. A trial click waits until its handle is stable. */
async function waitForSheet({ page, t }: ScenarioContext): Promise<void> {
  await page
    .getByRole('button', { name: t('common.resizeSheet') })
    .last()
    .click({ trial: true });
}

export const scenarios: Scenario[] = [
  {
    name: 'tracking-delivery',
    target: 'phone',
    async run(context) {
      const { t, places, capture, press, setOffline } = context;
      const job = await startJob(context);
      await openOrders(context, job.customer);
      await press(places.pickup.title);
      await waitForText(context, t('tracking.driver.chat'));
      await setDriverPosition(job.driver, offsetPosition(places.pickup, 400));
      await waitForSheet(context);
      await capture('tracking-assigned');
      await performSteps(job, 1);
      await setDriverPosition(job.driver, places.pickup);
      await waitForText(context, t('tracking.progress.pickup.arrived.title'));
      await capture('tracking-at-pickup');
      await press(t('tracking.driver.chat'));
      await waitForText(context, t('tracking.chat.empty'));
      await capture('chat-empty');
      await press(t('common.back'));
      await sendMessage(job, job.driver, 'I’m at the loading bay now.');
      await sendMessage(job, job.customer, 'Coming down now with 6 boxes. Two are fragile.');
      await setDriverPosition(job.driver, places.firstDropoff);
      await performSteps(job, 3);
      await sendMessage(job, job.driver, 'Heading to the last stop. Which lobby should I go to?');
      await press(t('common.resizeSheet'));
      await capture('tracking-expanded');
      await press(t('tracking.share.action'));
      await capture('tracking-share');
      await press(t('common.close'));
      await press(t('tracking.driver.chat'));
      await waitForText(context, 'Which lobby');
      await capture('chat');
      await press(t('common.back'));
      await press(t('common.back'));
      await press(places.pickup.title);
      await moveDriverHalfway(job);
      await waitForSheet(context);
      await capture('tracking-in-transit');
      await getAdminContext()
        .collections.driverLocations.doc(job.driver.id)
        .update({ capturedAt: getServerTime() - MINUTE_MS });
      await context.page.getByText(new RegExp(t('tracking.lastUpdatedSeconds', { seconds: '\\d+' }))).waitFor();
      await setOffline(true);
      await capture('tracking-offline');
      await setOffline(false);
      await performSteps(job, STEP_COUNTS.completed);
      await waitForText(context, t('orders.receipt.bookAgain'));
      await capture('receipt');
      await press(t('orders.rating.stars', { count: 4 }), 'radio');
      await capture('receipt-rating', { height: 1300 });
      await press(t('orders.receipt.signature', { stop: places.firstDropoff.title }));
      await capture('receipt-signature');
    },
  },
  {
    name: 'tracking-nine-stops',
    target: 'phone',
    async run(context) {
      const { t, places, capture, press } = context;
      const stops = [places.pickup, ...(await listNineDropoffPlaces(context, await createFundedCustomer(context)))].map(
        (place) => createStopFixture(place),
      );
      const job = await startJob(context, { stops, podRequired: false, hours: 3 });
      await performSteps(job, 5);
      await submitAction(job, {
        type: 'fail_stop',
        stopSeq: 2,
        reason: 'recipient_absent',
        note: '',
        photo: SAMPLE_IMAGES.photo,
      });
      await openOrders(context, job.customer);
      await waitForText(context, t('orders.track'));
      await capture('orders-nine-stops');
      await press(places.pickup.title);
      await moveDriverHalfway(job);
      await waitForSheet(context);
      await capture('tracking-nine-stops');
      await press(t('common.resizeSheet'));
      await capture('tracking-nine-stops-expanded');
      await performSteps(job, STEP_COUNTS.completed);
      await waitForText(context, t('orders.receipt.bookAgain'));
      await capture('receipt-nine-stops', { height: 1500 });
    },
  },
  {
    name: 'tracking-waiting',
    target: 'phone',
    async run(context) {
      const { t, capture, press } = context;
      const { customer } = await startJob(context);
      await placeLorryOrder(context, customer, { scheduledAt: getServerTime() + 2 * DAY_MS });
      const orderId = await placeLorryOrder(context, customer);
      await openOrders(context, customer);
      await waitForText(context, t('orders.track'));
      await capture('orders');
      await press(t('catalog.orderStates.draft'));
      await capture('tracking-scheduled');
      await press(t('tracking.cancel.action'));
      await press(t('catalog.cancelReasons.changed_plans'), 'radio');
      await capture('tracking-cancel');
      await press(t('tracking.cancel.confirm'));
      await waitForText(context, t('orders.outcome.cancelled'));
      await capture('tracking-cancelled');
      await press(t('common.back'));
      await press(t('catalog.orderStates.matching'));
      await capture('tracking-matching');
      // The next matching round then finds the deadline passed, without moving the clock that scenarios share.
      await getAdminContext()
        .collections.orders.doc(orderId)
        .update({ matchingStartedAt: getServerTime() - 5 * MINUTE_MS });
      await waitForText(context, t('tracking.unmatched.title'));
      await capture('tracking-no-driver');
      await press(t('common.back'));
      await press(t('orders.filters.past'), 'tab');
      await capture('orders-past');
    },
  },
  {
    name: 'orders-states',
    target: 'phone',
    async run(context) {
      const { t, openApp, capture, press, stallRequests, setOffline } = context;
      await openApp(await createFundedCustomer(context));
      await waitForText(context, t('orders.tabs.orders'));
      const releaseRequests = await stallRequests('firestore');
      await press(t('orders.tabs.orders'), 'tab');
      await capture('orders-loading');
      await setOffline(true);
      await capture('orders-offline');
      await releaseRequests();
      await setOffline(false);
      await waitForText(context, t('orders.empty.title'));
      await capture('orders-empty');
    },
  },
  {
    name: 'wallet',
    target: 'phone',
    async run(context) {
      const { page, t, userOptions, openApp, capture, press, stallRequests, setOffline } = context;
      const customer = await createCustomer(userOptions);
      await openApp(customer);
      await waitForText(context, t('booking.steps.route'));
      const releaseRequests = await stallRequests('firestore');
      await press(t('orders.tabs.wallet'), 'tab');
      await capture('wallet-loading');
      await releaseRequests();
      await waitForText(context, t('wallet.empty.title'));
      await capture('wallet-empty');
      await press(new RegExp(t('wallet.topUp')));
      await waitForText(context, t('common.done'));
      await capture('wallet-top-up-succeeded');
      await press(t('common.done'));
      await press(t('wallet.otherAmount'), 'radio');
      await page.getByLabel(t('wallet.amount'), { exact: true }).fill('13');
      await capture('wallet-other-amount');
      await press(`${t('wallet.topUp')} S$`);
      await waitForText(context, t('wallet.result.failedTitle'));
      await capture('wallet-top-up-failed');
      await press(t('common.done'));
      await press('S$100', 'radio');
      await press(t('wallet.methods.bank_transfer'), 'radio');
      await press(`${t('wallet.topUp')} S$`);
      await waitForText(context, t('wallet.transfer.share'));
      await capture('wallet-bank-transfer');
      await press(t('common.done'));
      await placeOrder(customer, { ...createWebBooking(context), scheduledAt: getServerTime() + DAY_MS });
      await waitForText(context, t('wallet.transactionTypes.charge'));
      await capture('wallet');
      await press(t('wallet.withdrawal.action'));
      await press(t('wallet.withdrawal.submit'));
      await capture('wallet-withdrawal');
      await page.getByLabel(t('wallet.amount'), { exact: true }).last().fill('10');
      await page.getByLabel(t('wallet.bank.bankName'), { exact: true }).fill('Harbour Bank');
      await page.getByLabel(t('wallet.bank.accountName'), { exact: true }).fill('Mei Ling Tan');
      await page.getByLabel(t('wallet.bank.accountNumber'), { exact: true }).fill('0720418836');
      await press(t('wallet.withdrawal.submit'));
      await waitForText(context, t('wallet.withdrawal.requestedTitle'));
      await capture('wallet-withdrawal-requested');
      await press(t('common.done'));
      await setOffline(true);
      await capture('wallet-offline');
    },
  },
];

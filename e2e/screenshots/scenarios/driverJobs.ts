import { randomUUID } from 'node:crypto';
import { OFFER_LIFETIME_MS, type Booking, type Offer } from '@oriole/domain';
import { createDriver, createStaff, getAdminContext, getServerTime, SAMPLE_IMAGES } from '../../../test/harness';
import {
  createNineLongStops,
  createTwoDropoffBooking,
  endShiftAfterJob,
  offerJob,
  startJob,
  withholdOffers,
} from '../driver/driverFixtures';
import type { Scenario, ScenarioContext } from '../scenario';

const DEVICE = { locationPermission: 'granted', pickedImage: SAMPLE_IMAGES.photo } as const;

async function drawSignature({ page }: ScenarioContext): Promise<void> {
  const pad = page.getByTestId('signature-pad');
  await pad.scrollIntoViewIfNeeded();
  const { x = 0, y = 0, width = 0, height = 0 } = (await pad.boundingBox()) ?? {};
  await page.mouse.move(x + width * 0.25, y + height * 0.6);
  await page.mouse.down();
  for (let angle = 0; angle < 22; angle += 0.5) {
    const amplitude = 0.24 - angle * 0.008;
    await page.mouse.move(
      x + width * (0.2 + angle * 0.026 + 0.05 * Math.cos(angle)),
      y + height * (0.45 + amplitude * Math.sin(angle + 2)),
    );
  }
  await page.mouse.up();
}

/** A copy of a real offer, which no simulated driver can take and no task expires. */
async function createOfferCopy(context: ScenarioContext, booking: Partial<Booking>) {
  const { customer, driver, offer } = await offerJob(context, booking);
  await withholdOffers(driver);
  await customer.api.cancelOrder({ orderId: offer.orderId, reason: 'other' });
  const reference = getAdminContext().collections.offers.doc(randomUUID());

  async function writeOffer(result: Offer['result'], lifetimeMs = OFFER_LIFETIME_MS): Promise<void> {
    const sentAt = getServerTime();
    await reference.set({ ...offer, id: reference.id, result, sentAt, expiresAt: sentAt + lifetimeMs });
  }
  return { driver, writeOffer };
}

async function captureOffer(
  context: ScenarioContext,
  name: string,
  writeOffer: (result: 'pending', lifetimeMs?: number) => Promise<void>,
): Promise<void> {
  const { page, t, capture } = context;
  // The first capture waits for the map, however long it takes; the second has the real countdown.
  await writeOffer('pending', 20 * OFFER_LIFETIME_MS);
  await page.getByRole('button', { name: t('jobs.offer.accept'), exact: true }).waitFor();
  await capture(name);
  await writeOffer('pending');
  await capture(name);
}

export const scenarios: Scenario[] = [
  {
    name: 'driver-going-online',
    target: 'phone',
    async run({ page, t, userOptions, openApp, capture, press, setOffline }) {
      const driver = await createDriver(userOptions);
      await openApp(driver, { locationPermission: 'undetermined' });
      await page.getByText(t('jobs.status.offlineTitle')).waitFor();
      await capture('driver-off-duty');
      await page.getByRole('switch').click();
      await capture('driver-location-permission');
      await press(t('jobs.location.allow'));
      await page.getByText(t('jobs.status.waitingTitle')).waitFor();
      await withholdOffers(driver);
      await capture('driver-waiting');
      await setOffline(true);
      await capture('driver-waiting-offline');
      await press(t('profile.title'), 'tab');
      await capture('driver-profile');
    },
  },
  {
    name: 'driver-blocked',
    target: 'phone',
    async run({ page, t, userOptions, openApp, capture, press }) {
      const driver = await createDriver(userOptions);
      await openApp(driver, { locationPermission: 'blocked' });
      await page.getByRole('switch').click();
      await capture('driver-location-blocked');
      await press(t('common.notNow'));
      const reason = 'Your driving licence expired on 31 December. Send us a photo of the new one.';
      await (
        await createStaff()
      ).api.reviewDriver({ actionId: randomUUID(), driverId: driver.id, decision: 'suspend', reason });
      await page.getByText(reason).waitFor();
      await capture('driver-suspended');
    },
  },
  {
    name: 'driver-offer',
    target: 'phone',
    async run(context) {
      const { page, t, openApp, capture } = context;
      const { driver, writeOffer } = await createOfferCopy(context, createTwoDropoffBooking(context));
      await openApp(driver, DEVICE);
      await captureOffer(context, 'driver-offer', writeOffer);
      await writeOffer('withdrawn');
      await page.getByText(t('jobs.offer.taken.title')).waitFor();
      await capture('driver-offer-taken');
      await writeOffer('pending');
      await page.getByRole('button', { name: t('jobs.offer.accept'), exact: true }).waitFor();
      await writeOffer('expired');
      await capture('driver-offer-expired');
    },
  },
  {
    name: 'driver-offer-interrupted',
    target: 'phone',
    async run(context) {
      const { page, t, openApp, capture, press, failCallable } = context;
      const { driver, writeOffer } = await createOfferCopy(context, createTwoDropoffBooking(context));
      await openApp(driver, DEVICE);
      await press(t('profile.title'), 'tab');
      await press(t('profile.language'));
      await page.getByRole('radio').first().waitFor();
      await failCallable('acceptOffer');
      await writeOffer('pending', 20 * OFFER_LIFETIME_MS);
      await press(t('jobs.offer.accept'));
      await page.getByText(t('errors.internal')).waitFor();
      await writeOffer('pending');
      await capture('driver-offer-error');
    },
  },
  {
    name: 'driver-notices',
    target: 'phone',
    async run(context) {
      const { page, t, openApp, capture } = context;
      const { driver } = await createOfferCopy(context, createTwoDropoffBooking(context));
      await openApp(undefined, DEVICE);
      await page.evaluate("oriolePreview.services.pushGateway.permission = 'blocked'");
      await page.evaluate(`oriolePreview.signIn('${driver.customToken}')`);
      await page.getByText(t('jobs.notifications.title')).waitFor();
      await capture('driver-notifications-off');
    },
  },
  {
    name: 'driver-nine-stop-offer',
    target: 'phone',
    async run(context) {
      const booking = {
        stops: createNineLongStops(context),
        podRequired: true,
        hours: 3,
        purchaseRequest: { items: 'Tape', budget: 4000 },
      };
      const { driver, writeOffer } = await createOfferCopy(context, booking);
      await context.openApp(driver, DEVICE);
      await captureOffer(context, 'driver-offer-nine-stops', writeOffer);
    },
  },
  {
    name: 'driver-job',
    target: 'phone',
    async run(context) {
      const { page, t, openApp, capture, press, setOffline } = context;
      const { driver } = await startJob(context, createTwoDropoffBooking(context), 3);
      await openApp(driver, DEVICE);
      await page.getByText(t('jobs.failure.title')).waitFor();
      await capture('driver-job-at-dropoff');
      await press(t('jobs.steps.completeStop'));
      await page.getByText(t('jobs.proof.title'), { exact: true }).waitFor();
      await press(t('jobs.steps.completeStop'));
      await capture('driver-proof-unsigned');
      await drawSignature(context);
      await setOffline(true);
      await press(t('jobs.steps.completeStop'));
      await page.getByText(t('jobs.steps.arriveStop', { number: 2 })).waitFor();
      await capture('driver-job-offline');
      await setOffline(false);
      await press(t('jobs.steps.arriveStop', { number: 2 }));
      await press(t('jobs.steps.completeStop'));
      await drawSignature(context);
      await press(t('jobs.cash.confirm'), 'checkbox');
      await capture('driver-proof');
      await endShiftAfterJob(driver);
      await press(t('jobs.steps.completeStop'));
      await page.getByText(t('jobs.ended.cashCollected')).waitFor();
      await capture('driver-job-complete');
    },
  },
  {
    name: 'driver-job-problems',
    target: 'phone',
    async run(context) {
      const { page, t, openApp, capture, press } = context;
      const { driver } = await startJob(context, createTwoDropoffBooking(context), 3);
      await openApp(driver, DEVICE);
      await press(t('jobs.steps.completeStop'));
      await drawSignature(context);
      await press(t('common.back'));
      await capture('driver-proof-discard');
      await press(t('common.discard.confirm'));
      const reason = 'Your driving licence has expired.';
      const staff = await createStaff();
      await staff.api.reviewDriver({ actionId: randomUUID(), driverId: driver.id, decision: 'suspend', reason });
      await page.getByText(t('jobs.active.suspended')).waitFor();
      await capture('driver-job-suspended');
    },
  },
  {
    name: 'driver-pickup',
    target: 'phone',
    async run(context) {
      const { page, t, openApp, capture, press } = context;
      const purchaseRequest = { items: '12 moving boxes, 4 rolls of packing tape', budget: 6000 };
      const moving = { pickup: { floor: 4, hasLift: false }, dropoff: { floor: 12, hasLift: true } };
      const { driver } = await startJob(
        context,
        { ...createTwoDropoffBooking(context), purchaseRequest, moving, hours: 2 },
        0,
      );
      await openApp(driver, DEVICE);
      await page.getByText(t('jobs.steps.arrivePickup')).waitFor();
      await capture('driver-job-to-pickup');
      await page.getByRole('button', { name: t('jobs.active.more'), exact: true }).click();
      await capture('driver-job-options');
      await press(t('jobs.release.title'));
      await press(t('jobs.release.reasons.goods_do_not_fit'), 'radio');
      await capture('driver-job-release');
      await press(t('common.close'));
      await press(t('common.resizeSheet'));
      await capture('driver-job-instructions');
      await press(t('jobs.steps.arrivePickup'));
      await press(t('jobs.steps.pickUp'));
      await page.getByLabel(t('jobs.pickup.cost')).fill('48.60');
      await press(t('jobs.pickup.receipt'));
      await capture('driver-pickup-purchase');
      await press(t('jobs.steps.pickUp'));
      await page.getByText(t('jobs.steps.arriveStop', { number: 1 })).waitFor();
      await capture('driver-job-rental');
    },
  },
  {
    name: 'driver-cash-fare',
    target: 'phone',
    async run(context) {
      const { page, t, openApp, capture, press } = context;
      const { driver, offer } = await startJob(
        context,
        { ...createTwoDropoffBooking(context), paymentMethod: 'cash' },
        1,
      );
      await openApp(driver, DEVICE);
      await press(t('jobs.steps.pickUp'));
      await capture('driver-pickup-cash');
      await endShiftAfterJob(driver);
      await (await createStaff()).api.rematchOrder({ actionId: randomUUID(), orderId: offer.orderId });
      await page.getByText(t('jobs.ended.removed.message')).waitFor();
      await capture('driver-job-removed');
    },
  },
  {
    name: 'driver-failed-dropoff',
    target: 'phone',
    async run(context) {
      const { page, t, openApp, capture, press, setOffline } = context;
      const { driver, offer } = await startJob(context, { stops: createNineLongStops(context), podRequired: true }, 5);
      await openApp(driver, DEVICE);
      await page.getByText(t('jobs.failure.title')).waitFor();
      await capture('driver-job-nine-stops');
      await press(t('jobs.failure.title'));
      await press(t('catalog.failureReasons.recipient_absent'), 'radio');
      await press(t('jobs.failure.submit'));
      await capture('driver-failed-dropoff');
      await press(t('jobs.failure.photo'));
      await setOffline(true);
      await press(t('jobs.failure.submit'));
      await press(t('jobs.steps.arriveStop', { number: 3 }));
      await capture('driver-job-return-added');
      await endShiftAfterJob(driver);
      const cancellation = { reason: 'The sender asked us to stop the delivery.', refundAmount: 0, driverPay: 0 };
      await (
        await createStaff()
      ).api.cancelOrderAsStaff({ actionId: randomUUID(), orderId: offer.orderId, ...cancellation });
      await setOffline(false);
      await page.getByText(t('jobs.queue.refusedTitle', { count: 2 })).waitFor();
      await page.getByText(cancellation.reason).waitFor();
      await capture('driver-job-cancelled');
      await press(t('jobs.queue.view'));
      await capture('driver-refused-actions');
    },
  },
];

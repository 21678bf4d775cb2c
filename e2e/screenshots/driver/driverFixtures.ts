import { randomUUID } from 'node:crypto';
import { getNextJobStep, type Booking, type BookingStop, type Offer } from '@oriole/domain';
import { createJobAction } from '../../../dev/simulators/jobActions';
import { readMarket } from '../../../functions/src/core';
import {
  createCustomer,
  createDriver,
  createStopFixture,
  getAdminContext,
  getServerTime,
  listData,
  offsetPosition,
  placeOrder,
  requireData,
  setDriverPosition,
  waitUntil,
  type SignedInUser,
} from '../../../test/harness';
import type { ScenarioContext } from '../scenario';

export interface OfferedJob {
  customer: SignedInUser;
  driver: SignedInUser;
  offer: Offer;
}

export function createTwoDropoffBooking({ places }: ScenarioContext): Partial<Booking> {
  const note = 'Use the loading bay at B1 and take the service lift.';
  return {
    podRequired: true,
    stops: [
      createStopFixture(places.pickup, { contactName: 'Mei Lin Tan', unit: '#05-12' }),
      createStopFixture(places.firstDropoff, { contactName: 'Priya Nair' }),
      createStopFixture(places.secondDropoff, { contactName: 'Daniel Koh', unit: '#21-03', codAmount: 12_000, note }),
    ],
  };
}

export function createNineLongStops({ places }: ScenarioContext): BookingStop[] {
  const longText = {
    title: 'The Grand Waterfront International Exhibition and Convention Centre, North Annexe',
    contactName: 'Maximiliana Wolfeschlegelsteinhausen-Subramaniam',
    note: 'Register at the guard house, take the cargo lift behind the food court, and ring the bell marked Receiving twice.',
    unit: 'Tower 3, #41-1088',
  };
  const dropoffs = Array.from({ length: 9 }, (_, index) =>
    createStopFixture(
      index % 2 === 0 ? places.firstDropoff : places.secondDropoff,
      index === 1 ? { ...longText, codAmount: 18_850 } : {},
    ),
  );
  return [createStopFixture(places.pickup), ...dropoffs];
}

function createNearbyDriver({ userOptions, places }: ScenarioContext): Promise<SignedInUser> {
  return createDriver({
    ...userOptions,
    position: offsetPosition(places.pickup, 250, 225),
    driver: { rating: 4.9, ratingCount: 212 },
  });
}

/** Places an order, and waits for its offer to a new driver. */
export async function offerJob(context: ScenarioContext, booking: Partial<Booking>): Promise<OfferedJob> {
  const customer = await createCustomer({ ...context.userOptions, balance: 100_000 });
  const driver = await createNearbyDriver(context);
  const orderId = await placeOrder(customer, { marketId: context.market.id, ...booking });
  const offers = getAdminContext()
    .collections.offers.where('driverId', '==', driver.id)
    .where('orderId', '==', orderId);
  return { customer, driver, offer: await waitUntil(async () => listData(await offers.get())[0]) };
}

/** Accepts a new job and takes `stepCount` steps, leaving the driver at the last stop reached. */
export async function startJob(
  context: ScenarioContext,
  booking: Partial<Booking>,
  stepCount: number,
): Promise<OfferedJob> {
  const job = await offerJob(context, booking);
  const { driver, offer } = job;
  const { orderId } = await driver.api.acceptOffer({ offerId: offer.id });
  const { collections } = getAdminContext();
  const market = await readMarket(getAdminContext(), context.market.id);

  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const order = requireData(await collections.orders.doc(orderId).get());
    const step = getNextJobStep({ order, stops: listData(await collections.stops(orderId).orderBy('seq').get()) });
    if (!step) {
      break;
    }
    const action = createJobAction(step, order, market);
    await driver.api.submitJobAction({ actionId: randomUUID(), orderId, occurredAt: getServerTime(), action });
    await setDriverPosition(driver, step.stop);
  }
  return job;
}

/** Keeps the server's real offers away from a driver whose screen must stay as it is. */
export async function withholdOffers({ id }: SignedInUser): Promise<void> {
  await getAdminContext().collections.driverLocations.doc(id).update({ vehicleTypeId: 'none' });
}

/** Leaves the driver offline when the current job ends, so that no offer covers the summary. */
export async function endShiftAfterJob({ id }: SignedInUser): Promise<void> {
  await getAdminContext().collections.drivers.doc(id).update({ online: false });
}

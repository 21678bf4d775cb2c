import { randomUUID } from 'node:crypto';
import type { Booking, Place } from '@oriole/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { acceptPendingOffer, type JobFixture } from '../../test/server/orderScenarios';
import {
  createCustomer,
  createDriver,
  createStopFixture,
  getAdminContext,
  offsetPosition,
  placeOrder,
  type SignedInUser,
} from '../../test/harness';
import { webTranslations } from '../../web/src/locales';
import type { ScenarioContext } from './scenario';

export const LONG_NAME = 'Alexandria Wolfeschlegelstein-Ramasubramanian Trading (Singapore) Pte Ltd';

/** The text of the web app's own namespace, in the variant's language. */
export function getWebText({ variant }: ScenarioContext): (typeof webTranslations)['en'] {
  return webTranslations[variant.language];
}

export function createWebCustomer({ userOptions }: ScenarioContext, balance = 18_450): Promise<SignedInUser> {
  return createCustomer({ ...userOptions, balance });
}

/** A van with two drop-offs, a signature at each and cash at the last. */
export function createWebBooking({ market, places }: ScenarioContext): Partial<Booking> {
  return {
    marketId: market.id,
    podRequired: true,
    stops: [
      createStopFixture(places.pickup, { unit: '#08-04', contactName: 'Mei Ling' }),
      createStopFixture(places.firstDropoff, { unit: '#04-12', contactName: 'Priya Nair' }),
      createStopFixture(places.secondDropoff, { unit: '#21-03', contactName: 'Daniel Koh', codAmount: 12_000 }),
    ],
  };
}

export async function startWebJob(
  context: ScenarioContext,
  customer: SignedInUser,
  overrides: Partial<Booking> = {},
): Promise<JobFixture> {
  const position = offsetPosition(context.places.pickup, 250);
  const driver = await createDriver({ ...context.userOptions, position, driver: { rating: 4.9, ratingCount: 212 } });
  const orderId = await placeOrder(customer, { ...createWebBooking(context), ...overrides });
  await acceptPendingOffer(driver);
  return { customer, driver, orderId };
}

export async function sendChatMessage(
  { orderId, driver }: JobFixture,
  sender: SignedInUser,
  text: string,
): Promise<void> {
  const id = randomUUID();
  const message = { id, orderId, senderId: sender.id, driverId: driver.id, text, sentAt: Timestamp.now() };
  await getAdminContext().collections.messages(orderId).doc(id).set(message);
}

/** Searches for `place` on the Route step, which opens the stop dialog. */
export async function searchStop({ page }: ScenarioContext, place: Place): Promise<void> {
  await page.getByRole('combobox').fill(place.title);
  await page.getByRole('option', { name: place.title }).first().click();
}

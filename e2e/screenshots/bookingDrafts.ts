import type { Client } from '@oriole/client/core';
import type { Place } from '@oriole/domain';
import { bookingSlice } from '../../packages/client/src/booking/bookingSlice';
import { EMPTY_DRAFT, type BookingDraft, type DraftStop } from '../../packages/client/src/booking/draft';
import { createCustomer, createStopFixture, offsetPosition, type SignedInUser } from '../../test/harness';
import type { DeviceState, ScenarioContext } from './scenario';

declare const oriolePreview: { services: { client: Client } };

const CONTACT_NAMES = [
  'Mei Ling',
  'Priya Nair',
  'Daniel Koh',
  'Aisha Rahman',
  'Wei Jie',
  'Sofia Lim',
  'Arjun Rao',
  'Hana Yusof',
  'Marcus Teo',
  'Grace Ong',
];
/** Bearings in an order that crosses itself, so that optimising it saves time. */
const DROPOFF_BEARINGS_DEG = [20, 280, 60, 320, 0, 260, 40, 300, 340];

function createDraftStop(place: Place, seq: number): DraftStop {
  const { codAmount: _codAmount, ...stop } = createStopFixture(place, {
    contactName: CONTACT_NAMES[seq] ?? '',
    unit: `#${seq + 10}-04`,
  });
  return { ...stop, id: `stop-${seq}`, codAmountText: seq > 0 && seq % 2 === 0 ? `${seq * 12}.50` : '' };
}

/** A van order with cash on delivery at every second drop-off. */
export function createDraft(places: Place[], overrides: Partial<BookingDraft> = {}): BookingDraft {
  const [pickup = null, ...dropoffs] = places.map(createDraftStop);
  return { ...EMPTY_DRAFT, pickup, dropoffs, vehicleTypeId: 'van', addOnIds: ['cod'], podRequired: true, ...overrides };
}

export function listNineDropoffPlaces(
  { places, userOptions }: ScenarioContext,
  { api }: SignedInUser,
): Promise<Place[]> {
  return Promise.all(
    DROPOFF_BEARINGS_DEG.map((bearingDeg, index) =>
      api.reverseGeocode({ ...userOptions, point: offsetPosition(places.pickup, 1200 + index * 150, bearingDeg) }),
    ),
  );
}

export async function openBookTab(
  context: ScenarioContext,
  balance: number,
  deviceState?: DeviceState,
): Promise<SignedInUser> {
  const customer = await createCustomer({ ...context.userOptions, name: 'Mei Ling', balance });
  await context.openApp(customer, deviceState);
  await context.page.getByText(context.t('booking.steps.route')).waitFor();
  return customer;
}

export async function loadDraft({ page, market }: ScenarioContext, draft: BookingDraft): Promise<void> {
  const action = bookingSlice.actions.draftReplaced({ marketId: market.id, draft });
  await page.evaluate((draftAction) => oriolePreview.services.client.store.dispatch(draftAction), action);
}

/** Returns the Book tab to its state before the first catalog arrives. */
export async function resetCatalog({ page }: ScenarioContext): Promise<void> {
  await page.evaluate(() => oriolePreview.services.client.queryClient.resetQueries({ queryKey: ['catalog'] }));
}

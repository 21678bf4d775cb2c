import { HOUR_MS } from '@oriole/domain';
import { createCustomer, offsetPosition } from '../../../test/harness';
import { createDraft, listNineDropoffPlaces, loadDraft, openBookTab, resetCatalog } from '../bookingDrafts';
import type { Scenario, ScenarioContext } from '../scenario';

const LONG_TITLE = 'The Grand International Convention and Exhibition Centre, North Tower Loading Bay';
const LONG_NAME = 'Alexandria Featherstonehaugh-Ramasubramanian';

const OUTSIDE_CITY_DISTANCE_M = 22_000;
/** A movement before the row has lifted would drag the sheet instead. */
const DRAG_ACTIVATION_MS = 500;
const AUTO_SCROLL_DURATION_MS = 3000;

const listPlaces = ({ places }: ScenarioContext) => [places.pickup, places.firstDropoff, places.secondDropoff];

async function fillField({ page }: ScenarioContext, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label }).last().fill(text);
}

async function waitForText({ page }: ScenarioContext, text: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

async function captureAddressEntry(context: ScenarioContext): Promise<void> {
  const { t, page, places, capture, press, stallRequests, failCallable } = context;
  await openBookTab(context, 8450, { locationPermission: 'blocked' });
  await capture('book-route-empty');
  await press(t('booking.route.addPickup'));
  await capture('book-search-empty');
  await press(t('booking.search.useLocation'));
  await capture('book-search-permission-denied');

  const releaseSearch = await stallRequests('searchAddresses');
  await fillField(context, t('booking.search.label'), 'qqzzxx');
  await capture('book-search-loading');
  await releaseSearch();
  await waitForText(context, t('booking.search.noMatchTitle'));
  await capture('book-search-no-match');

  const restoreSearch = await failCallable('searchAddresses');
  await fillField(context, t('booking.search.label'), places.pickup.title);
  await waitForText(context, t('errors.internal'));
  await capture('book-search-error');
  await restoreSearch();
  await press(t('common.retry'));
  await press(places.pickup.title);
  await capture('book-stop-pickup');

  await press(t('booking.route.addDropoff'));
  await fillField(context, t('booking.search.label'), places.secondDropoff.title.slice(0, 6));
  await page
    .getByRole('button', { name: places.secondDropoff.title.slice(0, 6) })
    .first()
    .waitFor();
  await capture('book-search');
  await fillField(context, t('booking.search.label'), places.secondDropoff.title);
  await page.getByRole('button', { name: places.secondDropoff.title }).first().click();
  await fillField(context, t('booking.stop.contactPhone'), '123');
  await fillField(context, t('booking.stop.codAmount'), '9999');
  await press(t('booking.stop.save'));
  await capture('book-stop-errors');

  await fillField(context, t('booking.stop.contactName'), 'Daniel Koh');
  await fillField(context, t('booking.stop.contactPhone'), '8234 5510');
  await fillField(context, t('booking.stop.unit'), '#21-03');
  await fillField(context, t('booking.stop.codAmount'), '120');
  await fillField(context, t('booking.stop.note'), 'Use the loading bay at B1 and take the service lift.');
  await capture('book-stop');
  await press(t('booking.stop.movePin'));
  await page.getByRole('button', { name: t('booking.pin.confirm'), disabled: false }).waitFor();
  await capture('book-pin');
}

async function captureOrder(context: ScenarioContext): Promise<void> {
  const { t, page, capture, press, failCallable, setOffline } = context;
  await openBookTab(context, 8450);
  await loadDraft(context, createDraft(listPlaces(context)));
  await waitForText(context, t('booking.route.optimise'));
  await capture('book-route');
  await press(t('booking.route.next'));
  await capture('book-options');

  await fillField(context, t('booking.promo.title'), 'EXPIRED');
  await press(t('booking.promo.apply'));
  await waitForText(context, t('errors.promo_expired'));
  await page.getByRole('heading', { name: t('booking.options.price') }).scrollIntoViewIfNeeded();
  await capture('book-options-promo-expired');
  await fillField(context, t('booking.promo.title'), 'save20');
  await press(t('booking.promo.apply'));
  await page.getByRole('button', { name: t('common.remove'), exact: true }).waitFor();
  await capture('book-options-full', { height: 2250 });

  await press(t('booking.options.next'));
  await capture('book-confirm');
  await failCallable('createOrder');
  await press(t('booking.confirm.place'));
  await waitForText(context, t('booking.confirm.outcomeUnknown'));
  await capture('book-confirm-error');
  await setOffline(true);
  await waitForText(context, t('booking.confirm.offline'));
  await capture('book-confirm-offline');
}

async function captureAddOns(context: ScenarioContext): Promise<void> {
  const { t, capture, press } = context;
  await openBookTab(context, 1000);
  const draft = createDraft(listPlaces(context), { addOnIds: ['cod', 'moving', 'help_buy', 'pet', 'hourly'] });
  const dropoffs = draft.dropoffs.map((stop) => ({
    ...stop,
    title: LONG_TITLE,
    contactName: LONG_NAME,
    requestedDeliveryAt: Date.now() + (stop.codAmountText ? 5 : 4) * HOUR_MS,
  }));
  await loadDraft(context, { ...draft, dropoffs });
  await capture('book-route-long-text');
  await press(t('booking.route.next'));
  await press(t('booking.options.schedule'), 'radio');
  await capture('book-options-schedule');
  await press(t('common.done'));
  await press(t('booking.options.next'));
  await capture('book-options-add-ons', { height: 3200 });
  await fillField(context, t('booking.addOns.items'), 'Two rolls of packing tape and a box of large bin liners');
  await fillField(context, t('booking.addOns.budget'), '30');
  await press(t('booking.options.next'));
  await capture('book-confirm-add-ons', { height: 1350 });
}

/** Holds the pickup at the bottom edge of the sheet until the list has scrolled to its end. */
async function dragPickupToEnd({ page, variant }: ScenarioContext): Promise<void> {
  const { width, height } = variant.viewport;
  await page.getByTestId('drag-handle').first().hover();
  await page.mouse.down();
  await page.waitForTimeout(DRAG_ACTIVATION_MS);
  await page.mouse.move(width - 40, height - 160, { steps: 20 });
  await page.waitForTimeout(AUTO_SCROLL_DURATION_MS);
  await page.mouse.up();
}

async function captureNineStops(context: ScenarioContext): Promise<void> {
  const { t, page, places, capture, press } = context;
  const customer = await openBookTab(context, 1000);
  await loadDraft(context, createDraft([places.pickup, ...(await listNineDropoffPlaces(context, customer))]));
  await waitForText(context, t('booking.route.optimise'));
  await capture('book-route-nine-stops');
  await press(t('booking.route.optimise'));
  await waitForText(context, t('booking.route.undo'));
  await capture('book-route-optimised');
  await press(t('common.resizeSheet'));
  await capture('book-route-expanded');
  await dragPickupToEnd(context);
  await capture('book-route-dragged');
  await press(t('booking.route.editStops'));
  await capture('book-route-editing');
  await press(t('booking.route.next'));
  await press(t('booking.options.next'));
  await capture('book-confirm-low-balance');
  await press(t('booking.confirm.topUp'));
  await capture('book-top-up');
  await press(t('common.back'));

  await press(t('booking.confirm.payCash'));
  await page.route('**/createOrder', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await press(t('booking.confirm.place'));
  await waitForText(context, t('booking.recovered.title'));
  await capture('book-confirm-response-lost');
}

async function captureRouteStates(context: ScenarioContext): Promise<void> {
  const { t, places, capture, stallRequests, failCallable, setOffline } = context;
  await openBookTab(context, 0);
  const releaseRoute = await stallRequests('planRoute');
  await loadDraft(
    context,
    createDraft([
      places.pickup,
      places.firstDropoff,
      { ...places.secondDropoff, ...offsetPosition(places.pickup, OUTSIDE_CITY_DISTANCE_M) },
    ]),
  );
  await capture('book-route-planning');
  await releaseRoute();
  await waitForText(context, t('errors.outside_service_area'));
  await capture('book-route-refused');

  await failCallable('planRoute');
  await loadDraft(context, createDraft(listPlaces(context)));
  await waitForText(context, t('errors.internal'));
  await capture('book-route-error');
  await setOffline(true);
  await waitForText(context, t('booking.route.offline'));
  await capture('book-route-offline');

  await setOffline(false);
  await waitForText(context, t('errors.internal'));
  await stallRequests('firestore');
  await resetCatalog(context);
  await capture('book-loading');
  await setOffline(true);
  await capture('book-unavailable');
}

async function captureSavedAddresses(context: ScenarioContext): Promise<void> {
  const { t, page, places, capture, press } = context;
  await context.openApp(await createCustomer(context.userOptions));
  await press(t('profile.title'), 'tab');
  await press(t('booking.saved.title'));
  await waitForText(context, t('booking.saved.emptyTitle'));
  await capture('book-saved-empty');

  for (const [place, label] of [
    [places.pickup, 'Shop'],
    [places.firstDropoff, ''],
  ] as const) {
    await press(t('booking.saved.add'));
    await fillField(context, t('booking.search.label'), place.title);
    await page.getByRole('button', { name: place.title }).first().click();
    await fillField(context, t('booking.stop.label'), label);
    await press(t('booking.stop.useOwnContact'));
    await press(t('booking.saved.save'));
    await page.getByRole('button', { name: t('booking.saved.add') }).waitFor();
  }
  await capture('book-saved');
  await press(places.pickup.title);
  await capture('book-saved-edit');
  await press(t('common.change'));
  await capture('book-search-saved');
}

export const scenarios: Scenario[] = [
  { name: 'book-address', target: 'phone', run: captureAddressEntry },
  { name: 'book-order', target: 'phone', run: captureOrder },
  { name: 'book-add-ons', target: 'phone', run: captureAddOns },
  { name: 'book-nine-stops', target: 'phone', run: captureNineStops },
  { name: 'book-route-states', target: 'phone', run: captureRouteStates },
  { name: 'book-saved', target: 'phone', run: captureSavedAddresses },
];

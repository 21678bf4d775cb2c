import { sessionSlice } from '@oriole/client/core';
import { collectionPaths, getWalletId, type CallableName, type SavedAddress } from '@oriole/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { CustomerNavigator } from '@/routes/CustomerNavigator';
import { bookingSlice, selectMarketBooking } from '../../packages/client/src/booking/bookingSlice';
import type { BookingDraft } from '../../packages/client/src/booking/draft';
import { createRouteFixture, sampleCatalog, sampleMarket } from '../fixtures/orders';
import { press } from './interactions';
import { createOfflineServices, renderComponent } from './renderComponent';

export { createDraftFixture } from '../fixtures/drafts';
export { createBookingStopFixture, createRouteFixture } from '../fixtures/orders';
export { fillField, press } from './interactions';

const marketId = sampleMarket.id;
const USER = { id: 'customer', name: 'Mei Ling', phone: '+6581230001', role: 'customer', language: 'en', marketId };

export const TOWER = { title: 'Sapphire Tower', subtitle: '8 Dunmore Row', lat: 1.889, lng: 105.514 };

type Callables = Partial<Record<CallableName, (input) => unknown>>;

const DEFAULT_CALLABLES: Callables = {
  planRoute: ({ points }) => createRouteFixture(points.length - 1),
  searchAddresses: () => ({ results: [TOWER] }),
  reverseGeocode: ({ point }) => ({ ...point, title: 'Compass Road', subtitle: 'Old Harbour' }),
};

interface BookingSetup {
  draft?: BookingDraft;
  callables?: Callables;
  savedAddresses?: SavedAddress[];
}

/** Opens the Book tab for a signed-in customer, with the sample city in the cache and mocked callables. */
export async function renderBooking({ draft, callables, savedAddresses = [] }: BookingSetup = {}) {
  // Real timers of React Query and the tab navigator would update the tree outside act().
  jest.useFakeTimers();
  const services = createOfflineServices();
  const { queryClient, store, callFunction } = services.client;
  jest
    .mocked(callFunction)
    .mockImplementation(async (name, input) => ({ ...DEFAULT_CALLABLES, ...callables })[name](input));

  queryClient.setQueryData(['document', `${collectionPaths.users}/${USER.id}`], USER);
  queryClient.setQueryData(['document', `${collectionPaths.wallets}/${getWalletId(USER.id, 'SGD')}`], {
    balance: 50_000,
  });
  queryClient.setQueryData(['catalog', collectionPaths.markets], [sampleMarket]);
  queryClient.setQueryData(['catalog', collectionPaths.vehicleTypes(marketId)], sampleCatalog.vehicleTypes);
  queryClient.setQueryData(['catalog', collectionPaths.addOns(marketId)], sampleCatalog.addOns);
  queryClient.setQueryData(['savedAddresses', USER.id, marketId], savedAddresses);
  store.dispatch(sessionSlice.actions.signedIn(USER.id));
  await waitFor(() => expect(store.getState().booking.isRestored).toBe(true));
  if (draft) {
    store.dispatch(bookingSlice.actions.draftReplaced({ marketId, draft }));
  }

  renderComponent(<CustomerNavigator />, services);
  await screen.findByText('Plan your route');
  return { ...services, getDraft: () => selectMarketBooking(store.getState(), marketId).draft };
}

export async function renderOptions(setup: BookingSetup) {
  const booking = await renderBooking(setup);
  await press('Choose vehicle');
  await screen.findByText('Vehicle and extras');
  return booking;
}

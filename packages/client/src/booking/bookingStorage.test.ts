import { setImmediate as flushPromises } from 'node:timers/promises';
import { createDraftFixture } from '../../../../test/fixtures/drafts';
import { MemoryStorage } from '../../../../test/phone/MemoryStorage';
import { sessionSlice } from '../core/session';
import { createStore, type AppStore } from '../provider/store';
import { bookingSlice, selectMarketBooking } from './bookingSlice';
import { getBookingStorageKey } from './bookingStorage';
import { EMPTY_DRAFT } from './draft';

const marketId = 'port-oriole';
const getDraft = (store: AppStore) => selectMarketBooking(store.getState(), marketId).draft;

async function startStore(storage: MemoryStorage, userId = 'customer') {
  const store = createStore(storage);
  store.dispatch(sessionSlice.actions.signedIn(userId));
  await flushPromises();
  return store;
}

async function startStoreWithDraft(storage: MemoryStorage) {
  const store = await startStore(storage);
  store.dispatch(bookingSlice.actions.draftReplaced({ marketId, draft: createDraftFixture() }));
  await flushPromises();
  return store;
}

afterEach(() => jest.restoreAllMocks());

test('restores the draft after a restart', async () => {
  const storage = new MemoryStorage();
  await startStoreWithDraft(storage);

  expect(getDraft(await startStore(storage))).toEqual(createDraftFixture());
});

test('does not show a draft to another user', async () => {
  const storage = new MemoryStorage();
  await startStoreWithDraft(storage);

  expect(getDraft(await startStore(storage, 'other-customer'))).toEqual(EMPTY_DRAFT);
});

test('erases the draft from memory and storage on sign-out', async () => {
  const storage = new MemoryStorage();
  const store = await startStoreWithDraft(storage);

  store.dispatch(sessionSlice.actions.signedOut());
  await flushPromises();

  expect(getDraft(store)).toEqual(EMPTY_DRAFT);
  expect(storage.items.size).toBe(0);
});

test('gives a field that the stored draft lacks its default', async () => {
  const storage = new MemoryStorage();
  const storedState = { [marketId]: { draft: { category: 'food' }, pendingOrder: null, recentAddresses: [] } };
  await storage.setItem(getBookingStorageKey('customer'), JSON.stringify(storedState));

  expect(getDraft(await startStore(storage))).toEqual({ ...EMPTY_DRAFT, category: 'food' });
});

test('starts with an empty draft when the stored text is not JSON', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const storage = new MemoryStorage();
  await storage.setItem(getBookingStorageKey('customer'), '{"port-ori');

  expect((await startStore(storage)).getState().booking).toEqual({ isRestored: true, markets: {} });
});

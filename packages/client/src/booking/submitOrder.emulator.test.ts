import { randomUUID } from 'node:crypto';
import { DomainError } from '@oriole/domain';
import { MemoryStorage } from '../../../../test/phone/MemoryStorage';
import {
  connectClientApp,
  createCustomer,
  createStopFixture,
  estimateTotal,
  getAdminContext,
  listData,
  SAMPLE_MARKET,
  SAMPLE_PLACES,
  setUpEmulatorTests,
  waitUntil,
  type SignedInUser,
} from '../../../../test/harness';
import { createDraftFixture, createDraftStopFixture } from '../../../../test/fixtures/drafts';
import { sampleMarket } from '../../../../test/fixtures/orders';
import { sessionSlice, type Client } from '../core';
import { createClient } from '../provider';
import { bookingSlice, selectMarketBooking } from './bookingSlice';
import { toBooking } from './draftBooking';
import { submitOrder } from './submitOrder';

setUpEmulatorTests();

const marketId = SAMPLE_MARKET.id;
const { actions } = bookingSlice;
const getBookingState = (client: Client) => selectMarketBooking(client.store.getState(), marketId);
const listOrders = async () => listData(await getAdminContext().collections.orders.get());

async function startClient(customer: SignedInUser, storage: MemoryStorage) {
  const firebase = await connectClientApp(customer);
  const client = createClient({ firebase, storage, createId: randomUUID, languageTag: 'en' });
  client.queryClient.setDefaultOptions({ queries: { gcTime: Infinity } });
  client.store.dispatch(sessionSlice.actions.signedIn(customer.id));
  await waitUntil(() => client.store.getState().booking.isRestored);
  return client;
}

async function startBooking() {
  const customer = await createCustomer({ balance: 10_000 });
  const storage = new MemoryStorage();
  const client = await startClient(customer, storage);
  const pickup = createDraftStopFixture(0, createStopFixture(SAMPLE_PLACES.pickup));
  const draft = createDraftFixture({ pickup }, [createStopFixture(SAMPLE_PLACES.firstDropoff)]);
  client.store.dispatch(actions.draftReplaced({ marketId, draft }));
  return { client, restartClient: () => startClient(customer, storage) };
}

async function createSubmission(client: Client) {
  const { draft } = getBookingState(client);
  const booking = toBooking(draft, sampleMarket, 'van');
  return { draft, booking, expectedTotal: await estimateTotal(booking) };
}

const submitDraft = async (client: Client) => submitOrder(client, await createSubmission(client));

async function submitWithLoss(client: Client, lostMessage: 'request' | 'response') {
  const callFunction: Client['callFunction'] = async (name, input) => {
    if (lostMessage === 'response') {
      await client.callFunction(name, input);
    }
    throw new DomainError('timeout', `the ${lostMessage} was lost`);
  };
  await expect(submitDraft({ ...client, callFunction })).rejects.toMatchObject({ code: 'timeout' });
}

function changeCategory(client: Client) {
  client.store.dispatch(actions.optionsChanged({ marketId, options: { category: 'food' } }));
}

test('a retry after a lost response returns the first order', async () => {
  const { client } = await startBooking();
  await submitWithLoss(client, 'response');

  const orderId = await submitDraft(client);

  expect(await listOrders()).toMatchObject([{ id: orderId }]);
});

test('a retry after a restart during the request returns the first order', async () => {
  const { client, restartClient } = await startBooking();
  await submitWithLoss(client, 'response');

  const orderId = await submitDraft(await restartClient());

  expect(await listOrders()).toMatchObject([{ id: orderId }]);
});

test('an edit after a lost response is not sent as a second order', async () => {
  const { client } = await startBooking();
  await submitWithLoss(client, 'response');
  changeCategory(client);

  expect(await submitDraft(client)).toBeNull();
  expect(await listOrders()).toMatchObject([{ category: 'parcels' }]);
});

test('an edit after a lost request is placed', async () => {
  const { client } = await startBooking();
  await submitWithLoss(client, 'request');
  changeCategory(client);

  const orderId = await submitDraft(client);

  expect(await listOrders()).toMatchObject([{ id: orderId, category: 'food' }]);
});

test('a late tap on a draft that is already placed sends nothing', async () => {
  const { client } = await startBooking();
  const submission = await createSubmission(client);
  await submitOrder(client, submission);

  expect(await submitOrder(client, submission)).toBeNull();
  expect(await listOrders()).toHaveLength(1);
});

test('a refused request leaves no pending order', async () => {
  const { client } = await startBooking();
  const submission = { ...(await createSubmission(client)), expectedTotal: 1 };

  await expect(submitOrder(client, submission)).rejects.toMatchObject({ code: 'price_changed' });

  expect(getBookingState(client).pendingOrder).toBeNull();
});

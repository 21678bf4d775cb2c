import { screen } from '@testing-library/react-native';
import { publishMarket } from '../../functions/src/core/publishMarket';
import { sampleCatalog } from '../fixtures/orders';
import {
  createCustomer,
  getAdminContext,
  listData,
  placeOrder,
  SAMPLE_MARKET,
  SAMPLE_PLACES,
  setUpEmulatorTests,
  waitUntil,
  type SignedInUser,
} from '../harness';
import { fillField, press } from '../phone/interactions';
import { launchApp } from '../phone/launchApp';
import { launchAtOptions, selectAddress } from './bookingSteps';
import { launchAtOrder } from './orderSteps';

setUpEmulatorTests();

async function listSavedAddresses({ id }: SignedInUser) {
  return listData(await getAdminContext().collections.savedAddresses(id).get());
}

async function launchWithSavedShop() {
  const customer = await createCustomer();
  await launchApp(customer);
  await press('Where do we pick up?');
  await selectAddress(SAMPLE_PLACES.pickup);
  await press('Add to saved addresses', 'checkbox');
  await fillField('Name this address', 'Shop');
  await press('Save stop');
  await waitUntil(async () => (await listSavedAddresses(customer)).length === 1);
  return customer;
}

async function openSavedShop() {
  await press('Profile', 'tab');
  await press('Saved addresses');
  await press(/^Shop/);
}

test('a stop that was saved is offered in the next search', async () => {
  await launchWithSavedShop();

  await press('Where is it going?');

  expect(await screen.findByRole('button', { name: /^Shop · Old Harbour Market.*Saved/ })).toBeOnTheScreen();
});

test('a saved address can be renamed', async () => {
  const customer = await launchWithSavedShop();
  await openSavedShop();

  await fillField('Name this address', 'Warehouse');
  await press('Save address');

  await screen.findByText('Warehouse');
  expect(await listSavedAddresses(customer)).toMatchObject([{ label: 'Warehouse' }]);
});

test('a saved address can be deleted', async () => {
  const customer = await launchWithSavedShop();
  await openSavedShop();

  await press('Delete address');
  await press('Remove');

  await screen.findByText('No saved addresses yet');
  expect(await listSavedAddresses(customer)).toEqual([]);
});

test('the recipient of a placed order is found by name for the next one', async () => {
  await launchAtOptions();
  await press('Review order');
  await press('Place order');
  await screen.findByText(/^Finding/);
  await press('Back');

  await press('Where is it going?');
  await fillField('Search for an address', 'priya');

  expect(await screen.findByRole('button', { name: /^Sapphire Tower · Priya Nair · Recent/ })).toBeOnTheScreen();
});

test('Book again switches to the city of the order', async () => {
  const customer = await createCustomer({ balance: 10_000 });
  await customer.api.cancelOrder({ orderId: await placeOrder(customer), reason: 'changed_plans' });
  const otherMarket = { ...sampleCatalog.market, id: 'other-city', name: { ...SAMPLE_MARKET.name, en: 'Other City' } };
  await publishMarket(getAdminContext(), { ...sampleCatalog, market: otherMarket });
  await getAdminContext().collections.users.doc(customer.id).update({ marketId: otherMarket.id });
  await launchAtOrder(customer, 'Past');

  await press('Book again');

  expect(await screen.findByRole('button', { name: /^City: Port Oriole/ })).toBeOnTheScreen();
  expect(await screen.findByText(SAMPLE_PLACES.firstDropoff.title)).toBeOnTheScreen();
});

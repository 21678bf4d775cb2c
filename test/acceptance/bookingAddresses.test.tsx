import { screen } from '@testing-library/react-native';
import {
  createCustomer,
  getAdminContext,
  listData,
  SAMPLE_PLACES,
  setUpEmulatorTests,
  waitUntil,
  type SignedInUser,
} from '../harness';
import { fillField, press } from '../phone/interactions';
import { launchApp } from '../phone/launchApp';
import { launchAtOptions, selectAddress } from './bookingSteps';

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

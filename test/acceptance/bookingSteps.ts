import type { Place } from '@oriole/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { createCustomer, getAdminContext, listData, SAMPLE_PLACES } from '../harness';
import { fillField, press } from '../phone/interactions';
import { launchApp } from '../phone/launchApp';

export async function selectAddress({ title }: Place): Promise<void> {
  await fillField('Search for an address', title);
  const [bestMatch] = await screen.findAllByRole('button', { name: new RegExp(`^${title} · `) });
  fireEvent.press(bestMatch!);
}

async function enterDropoff(place: Place): Promise<void> {
  await selectAddress(place);
  await fillField('Contact name', 'Priya Nair');
  await fillField('Contact phone', '8234 5510');
}

/** Enters the sample route, a pickup and two drop-offs over 7.4 km, on the Book tab. */
export async function enterSampleRoute(): Promise<void> {
  await press('Where do we pick up?');
  await selectAddress(SAMPLE_PLACES.pickup);
  await press('Add drop-off');
  await enterDropoff(SAMPLE_PLACES.firstDropoff);
  await press('Add another');
  await enterDropoff(SAMPLE_PLACES.secondDropoff);
  await press('Save stop');
}

export async function chooseVan(): Promise<void> {
  await press('Choose vehicle');
  await press(/^Van/, 'radio');
}

/** Launches the app for a new customer, and stops on Options with a van for S$15.00. */
export async function launchAtOptions(balance = 10_000) {
  const customer = await createCustomer({ balance });
  const phone = await launchApp(customer);
  await enterSampleRoute();
  await chooseVan();
  return { customer, phone };
}

export async function applyPromo(code: string): Promise<void> {
  fireEvent.changeText(await screen.findByPlaceholderText('Enter a code'), code);
  await press('Apply');
}

export function findOptionsTotal(total: string) {
  return screen.findByRole('button', { name: `Total ${total}. Show the breakdown` });
}

export async function listOrders() {
  return listData(await getAdminContext().collections.orders.get());
}

import { MINUTE_MS, OFFER_LIFETIME_MS } from '@oriole/domain';
import { TZDate } from '@date-fns/tz';
import { screen, within } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { Image } from 'expo-image';
import { createDriverAt, createFundedCustomer, createStops, startJob, STEP_COUNTS } from '../server/orderScenarios';
import { getOrder, listOfferResults } from '../server/storedData';
import { drawSignature, openProofCapture, waitForOrderState } from '../phone/driverInteractions';
import {
  advanceClock,
  getServerTime,
  placeOrder,
  SAMPLE_MARKET,
  setUpEmulatorTests,
  type SignedInUser,
} from '../harness';
import { press } from '../phone/interactions';
import { launchApp } from '../phone/launchApp';

setUpEmulatorTests();

async function openOrderAsCustomer(customer: SignedInUser, filter: RegExp) {
  screen.unmount();
  await launchApp(customer);
  await press('Orders', 'tab');
  await press(filter, 'tab');
  await press(/Sapphire Tower/);
}

test('acceptance 7: a driver 1 km away sees an offer, which expires when ignored for 15 seconds', async () => {
  const driver = await createDriverAt(1000);
  await launchApp(driver);
  await screen.findByText('Looking for jobs');

  await placeOrder(await createFundedCustomer());
  await screen.findByRole('button', { name: 'Accept' });
  await advanceClock(OFFER_LIFETIME_MS);

  expect(await screen.findByText('Offer expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  expect(await listOfferResults(driver)).toEqual(['expired']);
});

test('acceptance 10: a stop completes only with a signature, which the Receipt then shows', async () => {
  const { customer, driver, orderId } = await startJob({ podRequired: true }, STEP_COUNTS.atFirstDropoff);
  await launchApp(driver);
  await openProofCapture();

  await press('Complete stop');
  await screen.findByText('Ask the recipient to sign first.');
  expect((await getOrder(orderId)).state).toBe('in_transit');

  await drawSignature();
  await press('Complete stop');
  await waitForOrderState(orderId, 'completed');

  await openOrderAsCustomer(customer, /Past/);
  const thumbnail = await screen.findByLabelText('Signature at Sapphire Tower');
  expect(within(thumbnail).UNSAFE_getByType(Image).props.source.uri).toMatch(/^data:image\/png;base64,/);
});

test('acceptance 11: Complete stays disabled until the driver confirms the cash', async () => {
  const { driver, orderId } = await startJob({ stops: createStops({ codAmount: 12_000 }) }, STEP_COUNTS.atFirstDropoff);
  await launchApp(driver);
  await openProofCapture();
  expect(screen.getByRole('button', { name: 'Complete stop' })).toBeDisabled();

  await press('I have collected the cash', 'checkbox');
  await press('Complete stop');

  await waitForOrderState(orderId, 'completed');
});

test('acceptance 12: Picked up while offline reaches the customer with its original timestamp', async () => {
  const { customer, driver, orderId } = await startJob({}, STEP_COUNTS.atPickup);
  const phone = await launchApp(driver);
  await screen.findByRole('button', { name: 'Picked up' });
  await phone.setNetwork('disconnected');

  const beforeTapAt = getServerTime();
  await press('Picked up');
  await screen.findByText('1 to send');
  await advanceClock(10 * MINUTE_MS);
  await phone.setNetwork('connected');
  const { pickedUpAt } = await waitForOrderState(orderId, 'in_transit');
  expect(Math.abs(pickedUpAt! - beforeTapAt)).toBeLessThan(MINUTE_MS);

  await openOrderAsCustomer(customer, /Active/);
  expect(await screen.findByText('On the way to drop-off 1 of 1')).toBeOnTheScreen();
  expect(screen.getByText(format(new TZDate(pickedUpAt!, SAMPLE_MARKET.timeZone), 'h:mm aaa'))).toBeOnTheScreen();
});

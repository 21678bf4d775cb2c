import { DAY_MS, getDayKey, getDayRange, HOUR_MS, MINUTE_MS } from '@oriole/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  advanceClock,
  getAdminContext,
  getServerTime,
  listData,
  SAMPLE_MARKET,
  seedPromo,
  setUpEmulatorTests,
  waitUntil,
} from '../harness';
import { press } from '../phone/interactions';
import { applyPromo, findOptionsTotal, launchAtOptions, listOrders } from './bookingSteps';

setUpEmulatorTests();

const findTracking = () => screen.findByText(/^Finding/);

async function launchAtConfirm() {
  const session = await launchAtOptions();
  await press('Review order');
  await screen.findByText('Check and pay');
  return session;
}

async function listCharges() {
  return listData(await getAdminContext().collections.walletTransactions.where('type', '==', 'charge').get());
}

test('five taps on Place order make one order and one charge', async () => {
  await launchAtConfirm();
  const placeButton = await screen.findByRole('button', { name: 'Place order', disabled: false });

  for (let tapCount = 0; tapCount < 5; tapCount += 1) {
    fireEvent.press(placeButton);
  }
  await findTracking();

  expect(await listOrders()).toHaveLength(1);
  expect(await listCharges()).toMatchObject([{ amount: -1500 }]);
});

test('an order whose response was lost is found and opened', async () => {
  const { phone } = await launchAtConfirm();
  await phone.setNetwork('losing_responses');

  await press('Place order');
  await press('View order');

  await findTracking();
  expect(await listOrders()).toHaveLength(1);
});

test('an order that was placed just before a restart is announced after it', async () => {
  const { phone } = await launchAtConfirm();
  await phone.setNetwork('losing_responses');
  await press('Place order');
  await waitUntil(async () => (await listOrders()).length === 1);

  await phone.restart();

  const [order] = await listOrders();
  expect(await screen.findByText(new RegExp(`^Order ${order!.reference} was placed`))).toBeOnTheScreen();
});

test('a price edit after the estimate is refused, and the order is then placed at the new total', async () => {
  await launchAtConfirm();
  await getAdminContext().collections.vehicleTypes(SAMPLE_MARKET.id).doc('van').update({ baseFare: 700 });

  await press('Place order');
  await screen.findByText(/^The price has changed to S\$17\.00/);
  expect(await listOrders()).toEqual([]);

  await press('Place order');
  await findTracking();
  expect(await listOrders()).toMatchObject([{ total: 1700 }]);
});

test('a code that runs out before placement can be removed on the Confirm step', async () => {
  await seedPromo();
  await launchAtOptions();
  await applyPromo('SAVE20');
  await findOptionsTotal('S$13.00');
  await press('Review order');
  await seedPromo({ usesLeft: 0 });

  await press('Place order');
  await press('Remove');
  await press('Place order');

  await findTracking();
  expect(await listOrders()).toMatchObject([{ promoCode: null, total: 1500 }]);
});

test('the earliest pickup follows the server when the phone’s clock is 10 minutes slow', async () => {
  const { phone } = await launchAtOptions();
  await advanceClock(10 * MINUTE_MS);
  const serverTime = await getServerTime();
  await phone.services.client.connection.probe();

  await press(/^Schedule/, 'radio');

  await waitFor(() =>
    expect(screen.getByTestId('date-time-picker').props.minimumAt).toBeGreaterThan(serverTime + 29 * MINUTE_MS),
  );
});

test('a scheduled pickup is shown in the market’s time zone', async () => {
  const { timeZone } = SAMPLE_MARKET;
  const scheduledAt = getDayRange(getDayKey(Date.now() + 3 * DAY_MS, timeZone), timeZone).startAt + 15 * HOUR_MS;
  await launchAtOptions();

  await press(/^Schedule/, 'radio');
  fireEvent(await screen.findByTestId('date-time-picker'), 'change', scheduledAt);
  await press('Done');
  await press('Review order');

  expect(await screen.findByText(/^Van · .*, 3:00 pm$/)).toBeOnTheScreen();
});

test('the draft survives a restart', async () => {
  const { phone } = await launchAtOptions();

  await phone.restart();
  await press('Choose vehicle');

  expect(await findOptionsTotal('S$15.00')).toBeOnTheScreen();
});

test('placing is disabled while offline', async () => {
  const { phone } = await launchAtConfirm();

  await phone.setNetwork('disconnected');

  expect(await screen.findByText('Go online to place this order')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Place order' })).toBeDisabled();
});

test('a draft opened offline gets its route on reconnection', async () => {
  const { phone } = await launchAtOptions();
  await phone.setNetwork('disconnected');
  await phone.restart();
  await screen.findByText('We’ll plan the route when you’re back online.');

  await phone.setNetwork('connected');

  expect(await screen.findByText(/^7\.4 km/)).toBeOnTheScreen();
});

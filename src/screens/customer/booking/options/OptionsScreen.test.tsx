import { DAY_MS, DomainError, HOUR_MS, MINUTE_MS } from '@oriole/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createDraftFixture, fillField, press, renderOptions } from '../../../../../test/phone/renderBooking';

const draft = createDraftFixture();
const findTotal = (total: string) => screen.findByRole('button', { name: `Total ${total}. Show the breakdown` });
const getWholeMinute = (offsetMs: number) => Math.ceil((Date.now() + offsetMs) / MINUTE_MS) * MINUTE_MS;

async function pickTime(time: number) {
  fireEvent(await screen.findByTestId('date-time-picker'), 'change', time);
  await press('Done');
}

test('stacks the pickup time choices when the text is large', async () => {
  const windowSize = Dimensions.get('window');
  const getDimensions = jest.spyOn(Dimensions, 'get').mockReturnValue({ ...windowSize, fontScale: 2 });
  await renderOptions({ draft });
  getDimensions.mockRestore();

  expect(screen.getByRole('radio', { name: /^Schedule/ })).toHaveStyle({ width: '100%' });
});

test('shows each vehicle with its price and capacity', async () => {
  await renderOptions({ draft });

  expect(screen.getByRole('radio', { name: 'Motorcycle · S$4.00 · Up to 8 kg · 40 × 30 × 30 cm' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Truck · S$18.00 · Up to 1,000 kg · 3.0 × 1.6 × 1.6 m' })).toBeOnTheScreen();
});

test('updates the total when the vehicle changes', async () => {
  await renderOptions({ draft });

  await press(/^Truck/, 'radio');

  expect(await findTotal('S$18.00')).toBeOnTheScreen();
});

test('disables the add-ons that a motorcycle does not offer', async () => {
  await renderOptions({ draft: { ...draft, vehicleTypeId: 'motorcycle' } });

  expect(screen.getByRole('switch', { name: 'Pet transport' })).toBeDisabled();
  expect(screen.getByRole('switch', { name: 'Moving help' })).toBeDisabled();
});

test('keeps a selected add-on and explains the conflict when the vehicle stops offering it', async () => {
  await renderOptions({ draft: { ...draft, addOnIds: ['pet'] } });

  await press(/^Motorcycle/, 'radio');

  expect(await screen.findByText('Switch this off or choose another vehicle.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Pet transport' })).toBeChecked();
});

test('prices a rental by the hour, with other add-ons included', async () => {
  await renderOptions({ draft: { ...draft, addOnIds: ['pet'] } });

  await press('Rent by the hour', 'switch');
  await press(/^Increase/);

  expect(await findTotal('S$75.00')).toBeOnTheScreen();
});

test('asks for a missing cash amount only once Review is pressed', async () => {
  await renderOptions({ draft });
  await press('Cash on delivery', 'switch');
  expect(screen.queryByText('Enter an amount for at least one drop-off.')).toBeNull();

  await press('Review order');

  expect(await screen.findAllByText('Enter an amount for at least one drop-off.')).not.toHaveLength(0);
});

test('carries a drop-off’s cash amount to the summary', async () => {
  await renderOptions({ draft: createDraftFixture({}, [{}, {}]) });

  await press('Cash on delivery', 'switch');
  await fillField('Collect at drop-off 2', '120');
  await press('Review order');

  expect(await screen.findByText('Collect S$120.00')).toBeOnTheScreen();
});

test('carries the floors and lifts of a move to the summary', async () => {
  await renderOptions({ draft });

  await press('Moving help', 'switch');
  await fillField('Drop-off floor', '23');
  await press('Lift at drop-off', 'checkbox');
  await press('Review order');

  expect(await screen.findByText('Floor 1, lift → Floor 23, stairs')).toBeOnTheScreen();
});

test('carries the animal and its carrier to the summary', async () => {
  await renderOptions({ draft });

  await press('Pet transport', 'switch');
  await press('Cat', 'radio');
  await press('In a crate', 'radio');
  await press('Review order');

  expect(await screen.findByText('Cat · In a crate')).toBeOnTheScreen();
});

test('allows only the wallet for a purchase', async () => {
  await renderOptions({ draft: { ...draft, paymentMethod: 'cash' } });

  await press('Buy for me', 'switch');
  await fillField('What should the driver buy?', 'Packing tape');
  await fillField('Budget', '20');
  await press('Review order');

  expect(await screen.findByRole('radio', { name: /^Wallet/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /^Cash/ })).toBeDisabled();
});

test('schedules the pickup', async () => {
  const { getDraft } = await renderOptions({ draft });
  const scheduledAt = getWholeMinute(29 * DAY_MS);

  await press(/^Schedule/, 'radio');
  await pickTime(scheduledAt);

  expect(getDraft().scheduledAt).toBe(scheduledAt);
});

test('requests a delivery time for one of several drop-offs', async () => {
  const { getDraft } = await renderOptions({ draft: createDraftFixture({}, [{}, {}]) });
  const requestedDeliveryAt = getWholeMinute(3 * HOUR_MS);

  await press(/^Delivery time/);
  await press(/^Building 2/);
  await pickTime(requestedDeliveryAt);

  expect(getDraft().dropoffs).toMatchObject([{ requestedDeliveryAt: null }, { requestedDeliveryAt }]);
});

test('names the earliest time when a requested one cannot be met', async () => {
  await renderOptions({ draft: createDraftFixture({}, [{ requestedDeliveryAt: Date.now() + 5 * MINUTE_MS }]) });

  expect(screen.getByText(/^We can’t get there by then\. Earliest: .+\d:\d\d/)).toBeOnTheScreen();
});

test.each([
  ['promo_not_found', /don’t recognise this code/],
  ['promo_not_started', /isn’t valid yet/],
  ['promo_exhausted', /fully redeemed/],
  ['promo_user_limit_reached', /already used this code/],
] as const)('explains the refusal %s', async (code, expectedMessage) => {
  await renderOptions({ draft, callables: { checkPromo: () => Promise.reject(new DomainError(code, 'refused')) } });

  fireEvent.changeText(screen.getByPlaceholderText('Enter a code'), 'SAVE20');
  await press('Apply');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('gives no discount for a stored code that has since expired', async () => {
  const checkPromo = () => Promise.reject(new DomainError('promo_expired', 'refused'));

  await renderOptions({ draft: { ...draft, promoCode: 'SAVE20' }, callables: { checkPromo } });

  expect(await screen.findByText('This code has expired.')).toBeOnTheScreen();
  expect(await findTotal('S$7.00')).toBeOnTheScreen();
});

import {
  createBookingFixture,
  createBookingStopFixture,
  createRouteFixture,
  FIXTURE_TIME,
  sampleCatalog,
} from '../../../../test/fixtures/orders';
import { DAY_MS, MINUTE_MS } from '../common/time';
import { bookingSchema, calculateWalletCharge } from './booking';
import { findBookingRefusal } from './bookingRules';
import { fitsDeliveryPromise } from './schedule';

const createStops = (...dropoffs) =>
  [{}, ...dropoffs].map((overrides, seq) => createBookingStopFixture(seq, overrides));
const getTimeAfter = (minutes) => FIXTURE_TIME + minutes * MINUTE_MS;

function findRefusal(overrides, catalog = sampleCatalog) {
  const booking = createBookingFixture(overrides);
  return findBookingRefusal(booking, catalog, createRouteFixture(booking.stops.length - 1), FIXTURE_TIME);
}

test.each([null, getTimeAfter(30), FIXTURE_TIME + 30 * DAY_MS])('accepts scheduledAt %p', (scheduledAt) => {
  expect(findRefusal({ scheduledAt })).toBeNull();
});

test.each([
  ['vehicle_unavailable', { vehicleTypeId: 'bicycle' }],
  ['add_on_unavailable', { vehicleTypeId: 'motorcycle', pet: { animal: 'cat', carrier: 'carrier' } }],
  ['pickup_too_soon', { scheduledAt: getTimeAfter(29) }],
  ['pickup_too_late', { scheduledAt: FIXTURE_TIME + 30 * DAY_MS + 1 }],
  ['cod_limit_exceeded', { stops: createStops({ codAmount: 30_000 }, { codAmount: 20_001 }) }],
  ['wallet_payment_required', { paymentMethod: 'cash', purchaseRequest: { items: 'Rice', budget: 1000 } }],
  ['purchase_limit_exceeded', { purchaseRequest: { items: 'Rice', budget: 30_001 } }],
  ['delivery_time_too_late', { stops: createStops({ requestedDeliveryAt: FIXTURE_TIME + DAY_MS }) }],
])('refuses with %s', (code, overrides) => {
  expect(findRefusal(overrides)?.code).toBe(code);
});

test('names the stop whose cash amount is not a multiple of the rounding unit', () => {
  const catalog = { ...sampleCatalog, market: { ...sampleCatalog.market, roundingUnit: 100 } };

  expect(findRefusal({ stops: createStops({}, { codAmount: 150 }) }, catalog)).toMatchObject({
    code: 'amount_not_rounded',
    details: { stopIndex: 2 },
  });
});

test('names the earliest possible time when a delivery time cannot be met', () => {
  expect(findRefusal({ stops: createStops({ requestedDeliveryAt: getTimeAfter(20) }) })).toMatchObject({
    code: 'delivery_time_unreachable',
    details: { stopIndex: 1, earliestAt: getTimeAfter(10 + 4 + 10) },
  });
});

test('delays later stops while the driver waits for a requested time', () => {
  const stops = createStops({ requestedDeliveryAt: getTimeAfter(60) }, { requestedDeliveryAt: getTimeAfter(65) });

  expect(findRefusal({ stops })?.details).toEqual({ stopIndex: 2, earliestAt: getTimeAfter(60 + 4 + 10) });
});

test.each([
  [3, true],
  [4, false],
])('fitsDeliveryPromise with %d ten-minute legs is %p', (dropoffCount, expected) => {
  const booking = createBookingFixture({ stops: createStops(...Array(dropoffCount).fill({})) });

  expect(fitsDeliveryPromise(booking, createRouteFixture(dropoffCount), FIXTURE_TIME)).toBe(expected);
});

test('charges the purchase budget with the total', () => {
  const booking = createBookingFixture({ purchaseRequest: { items: 'Rice', budget: 1000 } });

  expect(calculateWalletCharge(booking, 700)).toBe(1700);
});

test('rejects a tenth drop-off', () => {
  const booking = createBookingFixture({ stops: createStops(...Array(10).fill({})) });

  expect(bookingSchema.safeParse(booking).success).toBe(false);
});

test.each([
  [0, false],
  [1, true],
  [12, true],
  [13, false],
])('a rental of %i hours is valid: %s', (hours, expected) => {
  expect(bookingSchema.safeParse(createBookingFixture({ hours })).success).toBe(expected);
});

test.each([
  [0, false],
  [1, true],
])('a cash-on-delivery amount of %i is valid: %s', (codAmount, expected) => {
  expect(bookingSchema.safeParse(createBookingFixture({ stops: createStops({ codAmount }) })).success).toBe(expected);
});

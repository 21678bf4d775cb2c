import { createJobFixture, FIXTURE_TIME } from '../../../../test/fixtures/orders';
import { HOUR_MS, MINUTE_MS } from '../common/time';
import { estimateStopArrivals } from './arrivalEstimates';

const HALFWAY_TO_PICKUP = { lat: 1.9, lng: 105.495 };

function estimateMinutes({ order, stops }, driverPosition, now = FIXTURE_TIME) {
  return estimateStopArrivals(order, stops, driverPosition, now).map((time) => Math.round((time - now) / MINUTE_MS));
}

test('counts the rest of the current leg, then handling and driving time for each later stop', () => {
  expect(estimateMinutes(createJobFixture({}, [{}, {}]), HALFWAY_TO_PICKUP)).toEqual([5, 19, 33]);
});

test('counts the whole leg while the position is unknown', () => {
  expect(estimateMinutes(createJobFixture(), null)).toEqual([10, 24]);
});

test('does not estimate an arrival before the requested delivery time', () => {
  const job = createJobFixture({}, [{ requestedDeliveryAt: FIXTURE_TIME + HOUR_MS }]);

  expect(estimateMinutes(job, HALFWAY_TO_PICKUP)).toEqual([5, 60]);
});

test('does not estimate a time in the past for an overdue order', () => {
  const job = createJobFixture({ state: 'matching', driverId: null });

  expect(estimateMinutes(job, null, FIXTURE_TIME + 5 * HOUR_MS)).toEqual([0, 0]);
});

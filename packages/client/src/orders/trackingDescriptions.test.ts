import { MINUTE_MS } from '@oriole/domain';
import { createJobFixture, FIXTURE_TIME, sampleMarket } from '../../../../test/fixtures/orders';
import { createFormatters } from '../formatting/formatters';
import { createTranslator } from '../locales';
import { listJobRouteLines } from './routeLines';
import {
  describeJobProgress,
  describeRentalTime,
  describeStalePosition,
  describeStop,
  isJobLate,
} from './trackingDescriptions';

const { t } = createTranslator('en');
const context = {
  t,
  formatters: createFormatters({ market: sampleMarket, language: 'en', t, getNow: () => FIXTURE_TIME }),
};

function createPickedUpJob(dropoffs) {
  const { order, stops } = createJobFixture({ state: 'in_transit' }, dropoffs);
  return { order, stops: [{ ...stops[0], arrivedAt: FIXTURE_TIME, doneAt: FIXTURE_TIME }, ...stops.slice(1)] };
}

test.each([
  [30_000, null],
  [31_000, 'Last updated 31s ago'],
  [180_000, 'Last updated 3 min ago'],
])('describes a position that is %d ms old as %p', (ageMs, expected) => {
  expect(describeStalePosition(FIXTURE_TIME - ageMs, FIXTURE_TIME, context)).toBe(expected);
});

test('names the next drop-off and the time to it', () => {
  const arrivals = [0, 5, 20].map((minutes) => FIXTURE_TIME + minutes * MINUTE_MS);

  expect(describeJobProgress(createPickedUpJob([{}, {}]), arrivals, FIXTURE_TIME, context)).toEqual({
    title: 'Arriving in 5 min',
    subtitle: 'On the way to drop-off 1 of 2',
  });
});

test('reports a job as late 15 minutes after the planned arrival', () => {
  const job = createPickedUpJob([{ plannedArrivalAt: FIXTURE_TIME }]);

  expect([15, 16].map((minutes) => isJobLate(job, FIXTURE_TIME + minutes * MINUTE_MS))).toEqual([false, true]);
});

test('does not report cash as collected at a failed stop', () => {
  const failure = { reason: 'cash_unpaid', note: '', photoUrl: null };
  const [, dropoff] = createPickedUpJob([{ codAmount: 500, doneAt: FIXTURE_TIME, failure }]).stops;

  expect(describeStop(dropoff, undefined, context)).toBe('Not delivered: Recipient could not pay');
});

test('counts an hourly rental down from the pickup', () => {
  const { order } = createJobFixture({ hours: 2, pickedUpAt: FIXTURE_TIME });

  expect(describeRentalTime(order, FIXTURE_TIME + 30 * MINUTE_MS, context)).toBe('Hourly rental: 1 h 30 min left');
});

test("splits the current leg at the driver's position", () => {
  const lines = listJobRouteLines(createPickedUpJob([{}]).stops, { lat: 1.9, lng: 105.504 });

  expect(lines).toEqual([
    {
      kind: 'travelled',
      path: [
        [105.5, 1.9],
        [expect.closeTo(105.504), 1.9],
      ],
    },
    {
      kind: 'remaining',
      path: [
        [expect.closeTo(105.504), 1.9],
        [105.51, 1.9],
      ],
    },
  ]);
});

import { HOUR_MS, MINUTE_MS } from '../common/time';
import type { Stop } from './order';
import { isImplausibleTimestamp, isJobLate, updateAlerts } from './orderAlerts';

test('updateAlerts raises, clears and keeps alerts', () => {
  expect(updateAlerts(['late', 'open_support'], { late: false, stale_location: true })).toEqual([
    'stale_location',
    'open_support',
  ]);
});

describe('isJobLate', () => {
  const overdueStop = { plannedArrivalAt: 0, requestedDeliveryAt: null, doneAt: null } as Stop;

  test('a stop is not late within the rented hours', () => {
    expect(isJobLate({ hours: 2, pickedUpAt: 0 }, overdueStop, HOUR_MS)).toBe(false);
  });

  test('a stop is late after the rented hours', () => {
    expect(isJobLate({ hours: 2, pickedUpAt: 0 }, overdueStop, 2 * HOUR_MS)).toBe(true);
  });

  test('the pickup of an hourly rental can be late', () => {
    expect(isJobLate({ hours: 2, pickedUpAt: null }, overdueStop, HOUR_MS)).toBe(true);
  });
});

describe('isImplausibleTimestamp', () => {
  const receivedAt = 10 * HOUR_MS;

  test.each([
    ['an hour offline', receivedAt - HOUR_MS, 0, false],
    ['a clock one minute ahead', receivedAt + MINUTE_MS, 0, false],
    ['a clock ten minutes ahead', receivedAt + 10 * MINUTE_MS, 0, true],
    ['a time before the previous step', receivedAt - 10 * MINUTE_MS, receivedAt - MINUTE_MS, true],
    ['five hours offline', receivedAt - 5 * HOUR_MS, 0, true],
  ])('judges %s', (_, occurredAt, previousStepAt, expected) => {
    expect(isImplausibleTimestamp(occurredAt, previousStepAt, receivedAt)).toBe(expected);
  });
});

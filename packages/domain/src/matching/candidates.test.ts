import { isEligibleDriver, rankCandidates, rankNearbyDrivers } from './candidates';
import { createMatchingState } from './matchingState';

const NOW = 1_000_000;
const emptyHistory = createMatchingState('order', NOW);

function createCandidate(driverId: string, distanceM: number, roadDistanceM = distanceM) {
  return { driverId, distanceM, lastSeenAt: NOW, approach: { distanceM: roadDistanceM, durationS: 0, polyline: '' } };
}

const listIds = (drivers: { driverId: string }[]) => drivers.map(({ driverId }) => driverId);

describe('isEligibleDriver', () => {
  const driver = createCandidate('a', 1000);

  test.each([
    [3000, true],
    [3001, false],
  ])('with a radius of 3000 m, a driver at %i m is eligible: %s', (distanceM, expected) => {
    expect(isEligibleDriver({ ...driver, distanceM }, emptyHistory, 3000, NOW)).toBe(expected);
  });

  test.each([
    [60_000, true],
    [60_001, false],
  ])('a driver seen %i ms ago is eligible: %s', (ageMs, expected) => {
    expect(isEligibleDriver({ ...driver, lastSeenAt: NOW - ageMs }, emptyHistory, 3000, NOW)).toBe(expected);
  });

  test.each([
    [59_999, false],
    [60_000, true],
  ])('a driver whose offer expired %i ms ago is eligible: %s', (ageMs, expected) => {
    const history = { ...emptyHistory, expiredAtByDriverId: { a: NOW - ageMs } };

    expect(isEligibleDriver(driver, history, 3000, NOW)).toBe(expected);
  });

  test('rejects an excluded driver', () => {
    expect(isEligibleDriver(driver, { ...emptyHistory, excludedDriverIds: ['a'] }, 3000, NOW)).toBe(false);
  });

  test('rejects a driver who holds a pending offer for the order', () => {
    const history = { ...emptyHistory, pendingOffers: [{ offerId: 'offer', driverId: 'a', expiresAt: NOW + 1 }] };

    expect(isEligibleDriver(driver, history, 3000, NOW)).toBe(false);
  });
});

describe('ranking', () => {
  const drivers = [createCandidate('across-river', 300, 5000), createCandidate('same-bank', 900, 1100)];

  test('shortlists drivers by straight-line distance', () => {
    expect(listIds(rankNearbyDrivers(drivers, emptyHistory))).toEqual(['across-river', 'same-bank']);
  });

  test('ranks candidates by road distance', () => {
    expect(listIds(rankCandidates(drivers, emptyHistory))).toEqual(['same-bank', 'across-river']);
  });

  test('ranks a driver who let the offer expire behind one who has not seen it', () => {
    const history = { ...emptyHistory, expiredAtByDriverId: { 'same-bank': 0 } };

    expect(listIds(rankCandidates(drivers, history))).toEqual(['across-river', 'same-bank']);
  });
});

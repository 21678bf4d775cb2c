import {
  countFreeOfferSlots,
  createMatchingState,
  excludeDriver,
  expireDueOffers,
  getMatchingDueAt,
  getNextRoundAt,
  hasMatchingTimedOut,
} from './matchingState';

const state = {
  ...createMatchingState('order', 20_000),
  pendingOffers: [
    { offerId: 'offer-a', driverId: 'a', expiresAt: 15_000 },
    { offerId: 'offer-b', driverId: 'b', expiresAt: 25_000 },
  ],
};

test.each([
  [0, 20_000],
  [19_999, 20_000],
  [20_000, 40_000],
  [95_000, 100_000],
  [280_000, 300_000],
  [310_000, 300_000],
])('after a round at %i ms the next is due at %i ms', (now, expected) => {
  expect(getNextRoundAt(0, now)).toBe(expected);
});

test.each([
  [299_999, false],
  [300_000, true],
])('after %i ms matching has timed out: %s', (now, expected) => {
  expect(hasMatchingTimedOut(0, now)).toBe(expected);
});

test('an offer that expires before the next round sets dueAt', () => {
  expect(getMatchingDueAt(state)).toBe(15_000);
});

test('nothing is due while a driver holds the order', () => {
  expect(getMatchingDueAt({ ...state, pendingOffers: [], nextRoundAt: null })).toBeNull();
});

test('expires only the offers whose expiresAt has passed', () => {
  expect(expireDueOffers(state, 15_000).expiredOffers.map(({ offerId }) => offerId)).toEqual(['offer-a']);
});

test('a late expiry counts the re-offer delay from expiresAt', () => {
  expect(expireDueOffers(state, 90_000).state.expiredAtByDriverId).toEqual({ a: 15_000, b: 25_000 });
});

test('excluding a driver frees the slot', () => {
  expect(countFreeOfferSlots(excludeDriver(state, 'a', 5000))).toBe(2);
});

test('excluding a driver makes a round due at once', () => {
  expect(getMatchingDueAt(excludeDriver(state, 'a', 5000))).toBe(5000);
});

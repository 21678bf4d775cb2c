import { getSearchRadiusM } from './matchingPolicy';

test.each([
  [0, 3000],
  [19_999, 3000],
  [20_000, 6000],
  [40_000, 9000],
  [60_000, 12_000],
  [280_000, 12_000],
])('after %i ms of matching the search radius is %i m', (elapsedMs, expectedRadiusM) => {
  expect(getSearchRadiusM(elapsedMs)).toBe(expectedRadiusM);
});

import {
  createCustomer,
  createDriver,
  createHttpClient,
  SAMPLE_MARKET,
  SAMPLE_PLACES,
  setUpEmulatorTests,
} from '../../../test/harness';

setUpEmulatorTests();

const marketId = SAMPLE_MARKET.id;
const { pickup, firstDropoff, secondDropoff, outsideServiceArea } = SAMPLE_PLACES;
const searchInput = { marketId, query: 'saphire tower', near: pickup, language: 'en' };

test('searchAddresses finds a building despite a typo', async () => {
  const { api } = await createCustomer();

  const { results } = await api.searchAddresses(searchInput);

  expect(results[0]).toMatchObject({ title: firstDropoff.title, isCertain: false });
});

test('searchAddresses refuses a caller who is not signed in', async () => {
  await expect(createHttpClient(null).searchAddresses(searchInput)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('searchAddresses refuses a market that has no dataset', async () => {
  const { api } = await createCustomer();

  await expect(api.searchAddresses({ ...searchInput, marketId: 'atlantis' })).rejects.toMatchObject({
    code: 'market_unavailable',
  });
});

test('reverseGeocode names a point and keeps its coordinates', async () => {
  const { api } = await createCustomer();
  const point = { lat: 1.8944, lng: 105.5059 };

  expect(await api.reverseGeocode({ marketId, point, language: 'en' })).toMatchObject({
    title: '29 Jalan Intan',
    ...point,
  });
});

test('planRoute returns a leg for each drop-off', async () => {
  const { api } = await createCustomer();

  const route = await api.planRoute({ marketId, points: [pickup, firstDropoff, secondDropoff] });

  expect({ legCount: route.legs.length, distanceKm: route.distanceM / 1000 }).toEqual({
    legCount: 2,
    distanceKm: expect.closeTo(7.4, 1),
  });
});

test('planRoute names the stop that is outside the service area', async () => {
  const { api } = await createCustomer();

  await expect(api.planRoute({ marketId, points: [pickup, outsideServiceArea] })).rejects.toMatchObject({
    code: 'outside_service_area',
    details: { stopIndex: 1 },
  });
});

test('optimiseStopOrder moves the closer drop-off first', async () => {
  const { api } = await createCustomer();

  const { stopOrder } = await api.optimiseStopOrder({ marketId, points: [pickup, secondDropoff, pickup] });

  expect(stopOrder).toEqual([0, 2, 1]);
});

test('optimiseStopOrder refuses more than 9 drop-offs', async () => {
  const { api } = await createCustomer();

  await expect(api.optimiseStopOrder({ marketId, points: Array(11).fill(pickup) })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('optimiseStopOrder refuses a driver', async () => {
  const { api } = await createDriver();

  await expect(api.optimiseStopOrder({ marketId, points: [pickup, firstDropoff] })).rejects.toMatchObject({
    code: 'permission_denied',
  });
});

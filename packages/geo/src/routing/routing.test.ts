import { decodePolyline, getDistanceM } from '@oriole/domain';
import { buildTestCity, createPoint, createRoad } from '../testing/testCity';

const WEST = createPoint(0, 0);
const EAST = createPoint(1000, 0);

/** A direct road of 1000 m from WEST to EAST with the given tags, and a public detour of 2000 m. */
function buildCityWithDirectRoad(tags) {
  return buildTestCity({
    ways: [
      createRoad({}, [-100, 0], [0, 0]),
      createRoad(tags, [0, 0], [1000, 0]),
      createRoad({}, [1000, 0], [1100, 0]),
      createRoad({}, [0, 0], [0, 500], [1000, 500], [1000, 0]),
    ],
  });
}

function getDistances(dataset) {
  const [west, east] = [createPoint(-100, 0), createPoint(1100, 0)];
  return { eastwardM: dataset.planRoute([west, east]).distanceM, westwardM: dataset.planRoute([east, west]).distanceM };
}

function getFirstPoint(leg) {
  const [lng, lat] = decodePolyline(leg.polyline)[0];
  return { lat, lng };
}

const DIRECT_M = 1200;
const DETOUR_M = 2200;

describe('OpenStreetMap tags', () => {
  test.each([
    [{}, DIRECT_M, DIRECT_M],
    [{ oneway: 'yes' }, DIRECT_M, DETOUR_M],
    [{ oneway: '-1' }, DETOUR_M, DIRECT_M],
    [{ junction: 'roundabout' }, DIRECT_M, DETOUR_M],
    [{ highway: 'motorway' }, DIRECT_M, DETOUR_M],
    [{ highway: 'motorway', oneway: 'no' }, DIRECT_M, DIRECT_M],
    [{ oneway: 'reversible' }, DETOUR_M, DETOUR_M],
    [{ highway: 'footway' }, DETOUR_M, DETOUR_M],
    [{ highway: 'construction' }, DETOUR_M, DETOUR_M],
    [{ access: 'no' }, DETOUR_M, DETOUR_M],
    [{ motor_vehicle: 'no' }, DETOUR_M, DETOUR_M],
    [{ access: 'private' }, DETOUR_M, DETOUR_M],
    [{ access: 'no', motor_vehicle: 'yes' }, DIRECT_M, DIRECT_M],
  ])('a road tagged %j gives %d m eastward and %d m westward', async (tags, eastwardM, westwardM) => {
    expect(getDistances(await buildCityWithDirectRoad(tags))).toEqual({ eastwardM, westwardM });
  });

  test('enters a private road to reach a stop on it', async () => {
    const dataset = await buildCityWithDirectRoad({ access: 'private' });

    expect(dataset.planRoute([createPoint(-100, 0), createPoint(400, 0)]).distanceM).toBe(500);
  });

  test('does not bridge a part of a way that lies outside the extract', async () => {
    const dataset = await buildTestCity({
      ways: [createRoad({}, [0, 0], null, [1000, 0]), createRoad({}, [0, 0], [0, 500], [1000, 500], [1000, 0])],
    });

    expect(dataset.planRoute([WEST, EAST]).distanceM).toBe(2000);
  });
});

describe('planRoute', () => {
  test('prefers a longer fast road to a shorter slow one', async () => {
    const dataset = await buildCityWithDirectRoad({ highway: 'service' });

    expect(getDistances(dataset).eastwardM).toBe(DETOUR_M);
  });

  test('measures between the stops, not between the junctions around them', async () => {
    const dataset = await buildTestCity();

    expect(dataset.planRoute([createPoint(700, 20), createPoint(250, -20)]).distanceM).toBe(450);
  });

  test('goes around the block to a stop behind on a one-way road', async () => {
    const dataset = await buildCityWithDirectRoad({ oneway: 'yes' });

    expect(dataset.planRoute([createPoint(600, 0), createPoint(400, 0)]).distanceM).toBe(2800);
  });

  test('does not go around the block for a stop a few metres behind', async () => {
    const dataset = await buildCityWithDirectRoad({ oneway: 'yes' });

    expect(dataset.planRoute([createPoint(600, 0), createPoint(590, 0)]).distanceM).toBe(10);
  });

  test('takes the shorter way around a closed loop', async () => {
    const dataset = await buildTestCity({ ways: [createRoad({}, [0, 0], [400, 0], [400, 400], [0, 400], [0, 0])] });

    expect(dataset.planRoute([createPoint(100, 0), createPoint(0, 100)]).distanceM).toBe(200);
  });

  test('follows the bends of the road in its polyline', async () => {
    const dataset = await buildTestCity({ ways: [createRoad({}, [0, 0], [500, 0], [500, 500])] });
    const expectedPoints = [createPoint(500, 300), createPoint(500, 0), createPoint(100, 0)];

    const [leg] = dataset.planRoute([expectedPoints[0], expectedPoints[2]]).legs;

    expect(decodePolyline(leg.polyline)).toEqual(
      expectedPoints.map(({ lng, lat }) => [expect.closeTo(lng, 4), expect.closeTo(lat, 4)]),
    );
  });

  test('gives two stops at one point a leg of no length with two points', async () => {
    const [leg] = (await buildTestCity()).planRoute([EAST, EAST]).legs;

    expect({ ...leg, polyline: decodePolyline(leg.polyline).length }).toEqual({
      distanceM: 0,
      durationS: 0,
      polyline: 2,
    });
  });

  test('adds up its legs', async () => {
    const route = (await buildTestCity()).planRoute([WEST, EAST, createPoint(600, 0)]);

    expect(route).toMatchObject({ distanceM: 1400, durationS: route.legs[0].durationS + route.legs[1].durationS });
  });

  test('refuses a stop outside the service area, naming its index', async () => {
    const dataset = await buildTestCity();

    expect(() => dataset.planRoute([WEST, EAST, createPoint(11_000, 0)])).toThrow(
      expect.objectContaining({ code: 'outside_service_area', details: { stopIndex: 2 } }),
    );
  });

  test('refuses a stop far from every road, naming its index', async () => {
    const dataset = await buildTestCity();

    expect(() => dataset.planRoute([WEST, createPoint(500, 600)])).toThrow(
      expect.objectContaining({ code: 'no_road_nearby', details: { stopIndex: 1 } }),
    );
  });
});

describe('snapping', () => {
  const buildCityWithParallelRoad = (tags) =>
    buildTestCity({
      ways: [createRoad({}, [0, 0], [1000, 0]), createRoad(tags, [0, 0], [0, 100], [1000, 100], [1000, 0])],
    });

  test.each([{ highway: 'motorway' }, { tunnel: 'yes' }, { highway: 'trunk', bridge: 'yes' }])(
    'does not put a stop on a road tagged %j',
    async (tags) => {
      const [leg] = (await buildCityWithParallelRoad(tags)).planRoute([createPoint(500, 95), EAST]).legs;

      expect(getDistanceM(getFirstPoint(leg), createPoint(500, 0))).toBeLessThan(2);
    },
  );

  test.each([
    ['is not connected', createRoad({}, [400, 100], [600, 100])],
    ['cannot be left', createRoad({ oneway: 'yes' }, [0, 0], [0, 100], [600, 100])],
  ])('does not put a stop on a road that %s', async (_, fragment) => {
    const dataset = await buildTestCity({
      ways: [createRoad({}, [0, 0], [900, 0]), createRoad({}, [900, 0], [1000, 0]), fragment],
    });

    expect(dataset.planRoute([createPoint(500, 95), EAST]).distanceM).toBe(500);
  });

  test('starts an approach on the motorway that the driver is on', async () => {
    const dataset = await buildCityWithParallelRoad({ highway: 'motorway' });

    expect(dataset.planApproaches([createPoint(500, 95)], EAST)[0].distanceM).toBe(600);
  });

  test('plans an approach from outside the service area', async () => {
    const dataset = await buildTestCity({ ways: [createRoad({}, [9000, 0], [11_000, 0])] });

    expect(dataset.planApproaches([createPoint(10_500, 0)], createPoint(9500, 0))[0].distanceM).toBe(1000);
  });

  test('gives null for a driver far from every road, and still plans the others', async () => {
    const legs = (await buildTestCity()).planApproaches([createPoint(0, 5000), WEST], EAST);

    expect(legs).toEqual([null, expect.objectContaining({ distanceM: 1000 })]);
  });
});

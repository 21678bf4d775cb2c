import path from 'node:path';
import { decodePolyline } from '@oriole/domain';
import Database from 'better-sqlite3';
import CheapRuler from 'cheap-ruler';
import fc from 'fast-check';
import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { DATASET_FILES } from '..';
import { buildSampleMarket, createDirectories } from '../testing/testCity';
import { findFastestStopOrder } from './findFastestStopOrder';
import { PathSearch } from './PathSearch';
import { getSegmentPath, readRoadGraph } from './roadGraph';

const SEED = 1;

let dataset;
let graph;

beforeAll(async () => {
  const { outputDirectory } = createDirectories();
  dataset = await buildSampleMarket(outputDirectory);
  const database = new Database(path.join(outputDirectory, DATASET_FILES.database), { readonly: true });
  graph = readRoadGraph(database);
  database.close();
});

function createStopsArbitrary(stopCount) {
  const stopArbitrary = fc.nat(graph.segmentFlags.length - 1).map((segment) => {
    const [lng, lat] = getSegmentPath(graph, segment)[0];
    return { lat: lat + 0.0001, lng: lng + 0.0001 };
  });
  return fc.array(fc.noBias(stopArbitrary), { minLength: stopCount, maxLength: stopCount });
}

function findLeastDurationByBruteForce(durations, stop = 0, remainingStops = [...durations.keys()].slice(1)) {
  const totals = remainingStops.map(
    (nextStop, index) =>
      durations[stop][nextStop] +
      findLeastDurationByBruteForce(durations, nextStop, remainingStops.toSpliced(index, 1)),
  );
  return totals.length === 0 ? 0 : totals.reduce((least, total) => (total < least ? total : least));
}

test("the hierarchy gives paths as cheap as Dijkstra's algorithm does on the plain roads", () => {
  const roads = createGraph({ multigraph: true });
  graph.edgeSegments.forEach((_, edge) =>
    roads.addLink(graph.edgeSources[edge], graph.edgeTargets[edge], graph.edgeCosts[edge]),
  );
  const dijkstra = aStar(roads, { oriented: true, distance: (_from, _to, link) => link.data });
  const getLinkCost = (from, to) =>
    Math.min(
      ...[...from.links].filter((link) => link.toId === to.id && link.fromId === from.id).map((link) => link.data),
    );
  const pathSearch = new PathSearch(graph);
  const nodeArbitrary = fc.noBias(fc.nat(roads.getNodesCount() - 1));

  fc.assert(
    fc.property(nodeArbitrary, nodeArbitrary, (source, target) => {
      const nodes = dijkstra.find(source, target).reverse();
      const expectedCost = nodes.slice(1).reduce((sum, node, index) => sum + getLinkCost(nodes[index], node), 0);

      const { edges } = pathSearch.findPath([{ node: source, cost: 0 }], [{ node: target, cost: 0 }], Infinity);

      expect(edges.reduce((sum, edge) => sum + graph.edgeCosts[edge], 0)).toBeCloseTo(expectedCost, 1);
    }),
    { seed: SEED, numRuns: 200 },
  );
});

test("a leg's polyline is as long as its distance", () => {
  fc.assert(
    fc.property(createStopsArbitrary(2), (stops) => {
      const [{ polyline, distanceM }] = dataset.planRoute(stops).legs;
      const lengthM = new CheapRuler(stops[0].lat, 'meters').lineDistance(decodePolyline(polyline));

      expect(Math.abs(lengthM - distanceM)).toBeLessThan(5 + distanceM * 0.002);
    }),
    { seed: SEED },
  );
});

test('findFastestStopOrder equals brute force on asymmetric durations', () => {
  const matrixArbitrary = fc.integer({ min: 2, max: 7 }).chain((size) => {
    const length = { minLength: size, maxLength: size };
    return fc.array(fc.array(fc.nat(1000), length), length);
  });

  fc.assert(
    fc.property(matrixArbitrary, (durations) => {
      const order = findFastestStopOrder(durations);
      const total = order.slice(1).reduce((sum, stop, index) => sum + durations[order[index]][stop], 0);

      expect(total).toBe(findLeastDurationByBruteForce(durations));
    }),
    { seed: SEED, numRuns: 200 },
  );
});

test('findFastestStopOrder leaves an order unchanged when no other is faster', () => {
  const equalDurations = Array.from({ length: 5 }, () => Array(5).fill(60));

  expect(findFastestStopOrder(equalDurations)).toEqual([0, 1, 2, 3, 4]);
});

test('optimiseStopOrder equals brute force over all orders of 9 drop-offs', () => {
  fc.assert(
    fc.property(createStopsArbitrary(10), (stops) => {
      const durations = stops.map((from) => stops.map((to) => dataset.planRoute([from, to]).durationS));

      expect(dataset.optimiseStopOrder(stops).route.durationS).toBe(findLeastDurationByBruteForce(durations));
    }),
    { seed: SEED, numRuns: 3, endOnFailure: true },
  );
});

test('optimiseStopOrder keeps the pickup first and visits each drop-off once', () => {
  const [stops] = fc.sample(createStopsArbitrary(6), { seed: SEED, numRuns: 1 });

  const [pickupIndex, ...dropoffIndexes] = dataset.optimiseStopOrder(stops).stopOrder;

  expect([pickupIndex, ...dropoffIndexes.sort()]).toEqual([0, 1, 2, 3, 4, 5]);
});

test('optimiseStopOrder returns the route that planRoute gives for its order', () => {
  const [stops] = fc.sample(createStopsArbitrary(6), { seed: SEED, numRuns: 1 });

  const { stopOrder, route } = dataset.optimiseStopOrder(stops);

  expect(route).toEqual(dataset.planRoute(stopOrder.map((index) => stops[index])));
});

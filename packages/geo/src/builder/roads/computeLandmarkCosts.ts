import FlatQueue from 'flatqueue';
import { LANDMARK_COUNT, SegmentFlag, type Adjacency } from '../../routing/roadGraph';
import { createAdjacency, reverseEdges, type Edge, type RoadNetwork } from './adjacency';

/**
 * Returns `RoadGraph.landmarkCosts`. Each landmark is the public junction furthest from the landmarks before it,
 * which spreads them around the edge of the city, where their bounds are tightest.
 */
export function computeLandmarkCosts({ nodeCount, segments }: RoadNetwork, edges: Edge[]): Float32Array {
  const forwardAdjacency = createAdjacency(nodeCount, edges);
  const backwardAdjacency = createAdjacency(nodeCount, reverseEdges(edges));
  const candidates = segments
    .filter(({ profile }) => !(profile.flags & SegmentFlag.RESTRICTED))
    .map(({ startNode }) => startNode);
  const landmarkCosts = new Float32Array(nodeCount * LANDMARK_COUNT * 2);
  const nearestLandmarkCosts = computeCostsFrom(forwardAdjacency, 0);

  for (let landmarkIndex = 0; landmarkIndex < LANDMARK_COUNT; landmarkIndex++) {
    const landmark = candidates.reduce(
      (furthest, node) => (nearestLandmarkCosts[node]! > nearestLandmarkCosts[furthest]! ? node : furthest),
      0,
    );
    const costsFromLandmark = computeCostsFrom(forwardAdjacency, landmark);
    const costsToLandmark = computeCostsFrom(backwardAdjacency, landmark);
    for (let node = 0; node < nodeCount; node++) {
      const offset = (node * LANDMARK_COUNT + landmarkIndex) * 2;
      landmarkCosts[offset] = costsFromLandmark[node]!;
      landmarkCosts[offset + 1] = costsToLandmark[node]!;
      nearestLandmarkCosts[node] = Math.min(nearestLandmarkCosts[node]!, costsFromLandmark[node]!);
    }
  }
  return landmarkCosts;
}

/** Dijkstra's algorithm from `source` to every node. */
export function computeCostsFrom({ edgeOffsets, edgeTargets, edgeCosts }: Adjacency, source: number): Float64Array {
  const costs = new Float64Array(edgeOffsets.length - 1).fill(Infinity);
  const queue = new FlatQueue<number>();
  costs[source] = 0;
  queue.push(source, 0);

  while (queue.length > 0) {
    const node = queue.pop()!;
    for (let edge = edgeOffsets[node]!; edge < edgeOffsets[node + 1]!; edge++) {
      const target = edgeTargets[edge]!;
      const cost = costs[node]! + edgeCosts[edge]!;
      if (cost < costs[target]!) {
        costs[target] = cost;
        queue.push(target, cost);
      }
    }
  }
  return costs;
}

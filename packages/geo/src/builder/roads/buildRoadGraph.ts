import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import { getBounds } from '../../dataset/serviceArea';
import { COORDINATE_SCALE, SegmentFlag, type RoadGraph } from '../../routing/roadGraph';
import { listEdges, numberNodes } from './adjacency';
import { buildHierarchy } from './buildHierarchy';
import type { RoadSegment } from './splitRoads';

/** Charged on entering a restricted road from a public one. It exceeds any detour that avoids such a shortcut. */
const RESTRICTED_ENTRY_COST = 3600;

const SECONDS_PER_METRE_AT_1_KMH = 3.6;

/** `connectedSegments` must be strongly connected. `streetIds[i]` belongs to `connectedSegments[i]`. */
export function buildRoadGraph(connectedSegments: RoadSegment[], streetIds: number[]): RoadGraph {
  const { nodeCount, segments } = numberNodes(connectedSegments);
  const lengthsM = segments.map(({ path }) => new CheapRuler(path[0]![1], 'meters').lineDistance(path));
  const getTravelTimeS = (segment: number, speedKmh: number): number =>
    (lengthsM[segment]! * SECONDS_PER_METRE_AT_1_KMH) / speedKmh;
  const costs = segments.map(({ profile }, segment) => getTravelTimeS(segment, profile.routingKmh));

  const publicNodes = new Set(
    segments.filter((segment) => !isRestricted(segment)).flatMap(({ startNode, endNode }) => [startNode, endNode]),
  );
  const edges = listEdges(segments, (segment, source) => {
    const isRestrictedEntry = isRestricted(segments[segment]!) && publicNodes.has(source);
    return costs[segment]! + (isRestrictedEntry ? RESTRICTED_ENTRY_COST : 0);
  });
  const points = segments.flatMap(({ path }) => path);

  return {
    ...buildHierarchy(nodeCount, edges),
    segmentStartNodes: new Uint32Array(segments.map(({ startNode }) => startNode)),
    segmentEndNodes: new Uint32Array(segments.map(({ endNode }) => endNode)),
    segmentLengthsM: new Float32Array(lengthsM),
    segmentCosts: new Float32Array(costs),
    segmentDurationsS: new Float32Array(
      segments.map(({ profile }, segment) => getTravelTimeS(segment, profile.trafficKmh)),
    ),
    segmentFlags: new Uint8Array(segments.map(({ profile }) => profile.flags)),
    segmentStreetIds: new Uint32Array(streetIds),
    segmentPointOffsets: getPointOffsets(segments),
    pointLngs: new Int32Array(points.map(([lng]) => scaleDegrees(lng))),
    pointLats: new Int32Array(points.map(([, lat]) => scaleDegrees(lat))),
    segmentTree: buildSegmentTree(segments),
  };
}

function isRestricted({ profile }: RoadSegment): boolean {
  return (profile.flags & SegmentFlag.RESTRICTED) !== 0;
}

function scaleDegrees(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE);
}

function getPointOffsets(segments: RoadSegment[]): Uint32Array {
  const offsets = new Uint32Array(segments.length + 1);
  segments.forEach(({ path }, segment) => {
    offsets[segment + 1] = offsets[segment]! + path.length;
  });
  return offsets;
}

function buildSegmentTree(segments: RoadSegment[]): Uint8Array {
  const tree = new Flatbush(segments.length, undefined, Int32Array);
  for (const { path } of segments) {
    const [west, south, east, north] = getBounds(path);
    tree.add(scaleDegrees(west), scaleDegrees(south), scaleDegrees(east), scaleDegrees(north));
  }
  tree.finish();
  return new Uint8Array(tree.data);
}

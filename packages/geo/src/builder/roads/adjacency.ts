import { SegmentFlag } from '../../routing/roadGraph';
import type { RoadSegment } from './splitRoads';

export interface Edge {
  source: number;
  target: number;
  segment: number;
  cost: number;
}

/** Compressed sparse rows: node `n` has `values[offsets[n]]` to `values[offsets[n + 1] - 1]`. */
export interface Adjacency {
  offsets: Uint32Array;
  values: Uint32Array;
}

/** Segments whose nodes are numbered from 0 to `nodeCount - 1`. */
export interface RoadNetwork {
  nodeCount: number;
  segments: RoadSegment[];
}

export function numberNodes(segments: RoadSegment[]): RoadNetwork {
  const nodeIndexes = new Map<number, number>();

  function getNodeIndex(node: number): number {
    const nodeIndex = nodeIndexes.get(node) ?? nodeIndexes.size;
    nodeIndexes.set(node, nodeIndex);
    return nodeIndex;
  }

  const numberedSegments = segments.map((segment) => ({
    ...segment,
    startNode: getNodeIndex(segment.startNode),
    endNode: getNodeIndex(segment.endNode),
  }));
  return { nodeCount: nodeIndexes.size, segments: numberedSegments };
}

export function listEdges(segments: RoadSegment[], getCost: (segment: number, source: number) => number): Edge[] {
  return segments.flatMap(({ startNode, endNode, profile }, segment) => {
    const forwardEdge = { source: startNode, target: endNode, segment, cost: getCost(segment, startNode) };
    return profile.flags & SegmentFlag.ONE_WAY
      ? [forwardEdge]
      : [forwardEdge, { source: endNode, target: startNode, segment, cost: getCost(segment, endNode) }];
  });
}

/** Lists the values of `pairs` by node. */
export function createAdjacency(nodeCount: number, pairs: [node: number, value: number][]): Adjacency {
  const offsets = new Uint32Array(nodeCount + 1);
  for (const [node] of pairs) {
    offsets[node + 1]!++;
  }
  for (let node = 0; node < nodeCount; node++) {
    offsets[node + 1]! += offsets[node]!;
  }
  const values = new Uint32Array(pairs.length);
  const nextIndexes = offsets.slice();
  for (const [node, value] of pairs) {
    values[nextIndexes[node]!++] = value;
  }
  return { offsets, values };
}

export function listAdjacentValues({ offsets, values }: Adjacency, node: number): Uint32Array {
  return values.subarray(offsets[node], offsets[node + 1]);
}

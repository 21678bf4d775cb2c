import { SegmentFlag, type Adjacency } from '../../routing/roadGraph';
import type { RoadSegment } from './splitRoads';

export interface Edge {
  source: number;
  target: number;
  segment: number;
  cost: number;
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

export function reverseEdges(edges: Edge[]): Edge[] {
  return edges.map(({ source, target, segment, cost }) => ({ source: target, target: source, segment, cost }));
}

export function createAdjacency(nodeCount: number, edges: Edge[]): Adjacency {
  const sortedEdges = edges.toSorted((a, b) => a.source - b.source);
  const edgeOffsets = new Uint32Array(nodeCount + 1);
  for (const { source } of edges) {
    edgeOffsets[source + 1]!++;
  }
  for (let node = 0; node < nodeCount; node++) {
    edgeOffsets[node + 1]! += edgeOffsets[node]!;
  }
  return {
    edgeOffsets,
    edgeTargets: new Uint32Array(sortedEdges.map((edge) => edge.target)),
    edgeCosts: new Float32Array(sortedEdges.map((edge) => edge.cost)),
    edgeSegments: new Uint32Array(sortedEdges.map((edge) => edge.segment)),
  };
}

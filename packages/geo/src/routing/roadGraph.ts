import type { LngLat } from '@oriole/domain';
import type { Database } from 'better-sqlite3';

export const SegmentFlag = {
  /** Open only from `segmentStartNodes` to `segmentEndNodes`. */
  ONE_WAY: 1,
  /** A motorway, an elevated expressway or a tunnel. */
  NO_STOPPING: 2,
  /** Open to traffic with a destination on it, but not to through traffic. */
  RESTRICTED: 4,
  BRIDGE: 8,
} as const;

/** Coordinates are stored as integers in millionths of a degree. */
export const COORDINATE_SCALE = 1e6;

/**
 * A contraction hierarchy (Geisberger et al.). Its edges are the directions in which segments can be driven, followed
 * by shortcuts, each of which stands for two other edges. Nodes are ranked so that every cheapest path has an equal
 * one that first only rises in rank and then only falls.
 */
export interface Hierarchy {
  edgeSources: Uint32Array;
  edgeTargets: Uint32Array;
  edgeCosts: Float32Array;
  /** The segment of each edge that is not a shortcut. */
  edgeSegments: Uint32Array;
  /** Two edges per shortcut, in driving order. Shortcut `i` is edge `edgeSegments.length + i`. */
  shortcutParts: Uint32Array;
  /** The edges from node `n` to a higher rank are `risingEdges[risingOffsets[n]]` up to the next node's offset. */
  risingOffsets: Uint32Array;
  risingEdges: Uint32Array;
  /** Likewise, the edges into each node from a higher rank. */
  fallingOffsets: Uint32Array;
  fallingEdges: Uint32Array;
}

/**
 * A node is a junction or a dead end, and a segment is the road between two nodes. A cost selects the route, and is
 * in seconds at the road class's routing speed. A duration is what the route takes in ordinary traffic.
 */
export interface RoadGraph extends Hierarchy {
  segmentStartNodes: Uint32Array;
  segmentEndNodes: Uint32Array;
  segmentLengthsM: Float32Array;
  segmentCosts: Float32Array;
  segmentDurationsS: Float32Array;
  segmentFlags: Uint8Array;
  /** Ids in the `streets` table. */
  segmentStreetIds: Uint32Array;
  /** Segment `s` owns the points `segmentPointOffsets[s]` to `segmentPointOffsets[s + 1] - 1`. */
  segmentPointOffsets: Uint32Array;
  pointLngs: Int32Array;
  pointLats: Int32Array;
  /** A serialized Flatbush R-tree of the segments' bounding boxes. */
  segmentTree: Uint8Array;
}

export function hasFlag(graph: RoadGraph, segment: number, flag: number): boolean {
  return (graph.segmentFlags[segment]! & flag) !== 0;
}

export function getSegmentPath(graph: RoadGraph, segment: number): LngLat[] {
  const path: LngLat[] = [];
  for (let point = graph.segmentPointOffsets[segment]!; point < graph.segmentPointOffsets[segment + 1]!; point++) {
    path.push([graph.pointLngs[point]! / COORDINATE_SCALE, graph.pointLats[point]! / COORDINATE_SCALE]);
  }
  return path;
}

export function writeRoadGraph(database: Database, graph: RoadGraph): void {
  database.exec('CREATE TABLE road_graph (name TEXT PRIMARY KEY, bytes BLOB NOT NULL)');
  const insertArray = database.prepare('INSERT INTO road_graph VALUES (?, ?)');
  for (const [name, array] of Object.entries(graph)) {
    insertArray.run(name, Buffer.from(array.buffer, array.byteOffset, array.byteLength));
  }
}

interface TypedArrayConstructor<TypedArray> {
  new (buffer: ArrayBufferLike, byteOffset: number, length: number): TypedArray;
  BYTES_PER_ELEMENT: number;
}

export function readRoadGraph(database: Database): RoadGraph {
  const selectBytes = database.prepare<[string], Buffer>('SELECT bytes FROM road_graph WHERE name = ?').pluck();

  function readArray<TypedArray>(name: keyof RoadGraph, ArrayType: TypedArrayConstructor<TypedArray>): TypedArray {
    const bytes = selectBytes.get(name)!;
    return new ArrayType(bytes.buffer, bytes.byteOffset, bytes.byteLength / ArrayType.BYTES_PER_ELEMENT);
  }

  return {
    edgeSources: readArray('edgeSources', Uint32Array),
    edgeTargets: readArray('edgeTargets', Uint32Array),
    edgeCosts: readArray('edgeCosts', Float32Array),
    edgeSegments: readArray('edgeSegments', Uint32Array),
    shortcutParts: readArray('shortcutParts', Uint32Array),
    risingOffsets: readArray('risingOffsets', Uint32Array),
    risingEdges: readArray('risingEdges', Uint32Array),
    fallingOffsets: readArray('fallingOffsets', Uint32Array),
    fallingEdges: readArray('fallingEdges', Uint32Array),
    segmentStartNodes: readArray('segmentStartNodes', Uint32Array),
    segmentEndNodes: readArray('segmentEndNodes', Uint32Array),
    segmentLengthsM: readArray('segmentLengthsM', Float32Array),
    segmentCosts: readArray('segmentCosts', Float32Array),
    segmentDurationsS: readArray('segmentDurationsS', Float32Array),
    segmentFlags: readArray('segmentFlags', Uint8Array),
    segmentStreetIds: readArray('segmentStreetIds', Uint32Array),
    segmentPointOffsets: readArray('segmentPointOffsets', Uint32Array),
    pointLngs: readArray('pointLngs', Int32Array),
    pointLats: readArray('pointLats', Int32Array),
    segmentTree: readArray('segmentTree', Uint8Array),
  };
}

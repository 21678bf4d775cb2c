import { encodePolyline, type LngLat, type RouteLeg } from '@oriole/domain';
import CheapRuler from 'cheap-ruler';
import { PathSearch, type Terminal } from './PathSearch';
import { getSegmentPath, hasFlag, SegmentFlag, type RoadGraph } from './roadGraph';
import type { RoadPosition } from './RoadLocator';

/** The part of a segment that a route drives. `from` and `to` are fractions, and `from > to` in reverse. */
interface Traversal {
  segment: number;
  from: number;
  to: number;
}

interface StopTerminal extends Terminal {
  traversal: Traversal;
}

/** Coordinates are not exact, so a stop this far behind on a one-way road does not cost a trip around the block. */
const WRONG_WAY_TOLERANCE_M = 15;

/** Pulling out and parking. A leg that is shorter than this in driving time adds only its driving time again. */
const START_AND_STOP_DURATION_S = 110;

export class Router {
  private readonly pathSearch: PathSearch;

  constructor(private readonly graph: RoadGraph) {
    this.pathSearch = new PathSearch(graph);
  }

  planLeg(source: RoadPosition, target: RoadPosition): RouteLeg | null {
    const traversals = this.findTraversals(source, target);
    if (!traversals) {
      return null;
    }
    return {
      distanceM: Math.round(sumOverTraversals(traversals, this.graph.segmentLengthsM)),
      durationS: this.getDurationS(traversals),
      polyline: encodePolyline(this.getPath(traversals)),
    };
  }

  /** `matrix[i][j]` is the `durationS` of `planLeg(stops[i], stops[j])`. No route returns to stop 0. */
  getDurationMatrix(stops: RoadPosition[]): number[][] {
    return stops.map((source) =>
      stops.map((target, targetIndex) => {
        const traversals = targetIndex === 0 ? null : this.findTraversals(source, target);
        return traversals ? this.getDurationS(traversals) : Infinity;
      }),
    );
  }

  private findTraversals(source: RoadPosition, target: RoadPosition): Traversal[] | null {
    const { edgeSegments, edgeTargets, segmentEndNodes } = this.graph;
    const direct = { segment: source.segment, from: source.fraction, to: target.fraction };
    const isDirectAllowed = source.segment === target.segment && this.isAllowed(direct);
    const path = this.pathSearch.findPath(
      this.getTerminals(source, (end) => ({ segment: source.segment, from: source.fraction, to: end })),
      this.getTerminals(target, (end) => ({ segment: target.segment, from: end, to: target.fraction })),
      isDirectAllowed ? this.getCost(direct) : Infinity,
    );
    if (!path) {
      return isDirectAllowed ? [direct] : null;
    }
    const wholeSegments = path.edges.map((edge) => {
      const segment = edgeSegments[edge]!;
      const isForward = edgeTargets[edge] === segmentEndNodes[segment];
      return isForward ? { segment, from: 0, to: 1 } : { segment, from: 1, to: 0 };
    });
    return [path.source.traversal, ...wholeSegments, path.target.traversal];
  }

  /** The ends of the position's segment that traffic may use. `end` is 0 for the start node and 1 for the end node. */
  private getTerminals({ segment }: RoadPosition, createTraversal: (end: number) => Traversal): StopTerminal[] {
    return [this.graph.segmentStartNodes[segment]!, this.graph.segmentEndNodes[segment]!]
      .map((node, end) => {
        const traversal = createTraversal(end);
        return { node, traversal, cost: this.getCost(traversal) };
      })
      .filter(({ traversal }) => this.isAllowed(traversal));
  }

  private isAllowed({ segment, from, to }: Traversal): boolean {
    const reverseDistanceM = (from - to) * this.graph.segmentLengthsM[segment]!;
    return !hasFlag(this.graph, segment, SegmentFlag.ONE_WAY) || reverseDistanceM <= WRONG_WAY_TOLERANCE_M;
  }

  private getCost(traversal: Traversal): number {
    return sumOverTraversals([traversal], this.graph.segmentCosts);
  }

  private getDurationS(traversals: Traversal[]): number {
    const drivingDurationS = sumOverTraversals(traversals, this.graph.segmentDurationsS);
    return Math.round(drivingDurationS + Math.min(drivingDurationS, START_AND_STOP_DURATION_S));
  }

  private getPath(traversals: Traversal[]): LngLat[] {
    // Each traversal starts at the point where the previous one ends.
    return traversals.flatMap((traversal, index) => this.getTraversalPath(traversal).slice(index === 0 ? 0 : 1));
  }

  private getTraversalPath({ segment, from, to }: Traversal): LngLat[] {
    const segmentPath = getSegmentPath(this.graph, segment);
    const isWholeSegment = Math.abs(to - from) === 1;
    const path = isWholeSegment ? segmentPath : slicePath(segmentPath, Math.min(from, to), Math.max(from, to));
    return from > to ? path.reverse() : path;
  }
}

function sumOverTraversals(traversals: Traversal[], segmentValues: Float32Array): number {
  return traversals.reduce((sum, { segment, from, to }) => sum + segmentValues[segment]! * Math.abs(to - from), 0);
}

/** Returns at least two points, also when the fractions are equal. */
function slicePath(path: LngLat[], startFraction: number, endFraction: number): LngLat[] {
  const ruler = new CheapRuler(path[0]![1], 'meters');
  const lengthM = ruler.lineDistance(path);
  const startM = startFraction * lengthM;
  const endM = endFraction * lengthM;
  const innerPoints = ruler.lineSliceAlong(startM, endM, path).slice(1, -1);
  return [ruler.along(path, startM), ...innerPoints, ruler.along(path, endM)];
}

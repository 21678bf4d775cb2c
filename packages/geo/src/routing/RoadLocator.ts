import { toLngLat, type Coordinate } from '@oriole/domain';
import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import { COORDINATE_SCALE, getSegmentPath, hasFlag, SegmentFlag, type RoadGraph } from './roadGraph';

export interface RoadPosition {
  segment: number;
  /** 0 at the segment's start node, 1 at its end node. */
  fraction: number;
}

const STOP_SEARCH_RADII_M = [60, 200, 500];
const VEHICLE_SEARCH_RADII_M = [60, 200, 1000];

/** An address beside a flyover or a neighbour's private road is usually served by a public road slightly further away. */
const BRIDGE_OR_RESTRICTED_PENALTY_M = 25;

/** Snaps a point to the road network. */
export class RoadLocator {
  private readonly segmentTree: Flatbush;

  constructor(private readonly graph: RoadGraph) {
    this.segmentTree = Flatbush.from(graph.segmentTree.buffer, graph.segmentTree.byteOffset);
  }

  /** The nearest position where a vehicle may stop. */
  locateStop(point: Coordinate): RoadPosition | null {
    return this.locate(point, STOP_SEARCH_RADII_M, (segment) => {
      if (hasFlag(this.graph, segment, SegmentFlag.NO_STOPPING)) {
        return Infinity;
      }
      const isPenalized = hasFlag(this.graph, segment, SegmentFlag.BRIDGE | SegmentFlag.RESTRICTED);
      return isPenalized ? BRIDGE_OR_RESTRICTED_PENALTY_M : 0;
    });
  }

  /** The nearest position on any road. */
  locateVehicle(point: Coordinate): RoadPosition | null {
    return this.locate(point, VEHICLE_SEARCH_RADII_M, () => 0);
  }

  private locate(point: Coordinate, radiiM: number[], getPenaltyM: (segment: number) => number): RoadPosition | null {
    const ruler = new CheapRuler(point.lat, 'meters');
    const lngLat = toLngLat(point);

    for (const radiusM of radiiM) {
      const [west, south, east, north] = ruler.bufferPoint(lngLat, radiusM).map((value) => value * COORDINATE_SCALE);
      let nearest: RoadPosition | null = null;
      let nearestDistanceM = radiusM;
      for (const segment of this.segmentTree.search(west!, south!, east!, north!)) {
        const path = getSegmentPath(this.graph, segment);
        const projection = ruler.pointOnLine(path, lngLat);
        const distanceM = ruler.distance(lngLat, projection.point) + getPenaltyM(segment);
        if (distanceM < nearestDistanceM) {
          const offsetM = ruler.lineDistance([...path.slice(0, projection.index + 1), projection.point]);
          nearest = { segment, fraction: offsetM === 0 ? 0 : Math.min(1, offsetM / ruler.lineDistance(path)) };
          nearestDistanceM = distanceM;
        }
      }
      if (nearest) {
        return nearest;
      }
    }
    return null;
  }
}

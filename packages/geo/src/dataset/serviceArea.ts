import type { Bounds, Coordinate, LngLat } from '@oriole/domain';
import pointInPolygon from 'point-in-polygon-hao';

/** GeoJSON polygon coordinates: the outer ring, then the holes. */
export type Polygon = LngLat[][];

export function getBounds(positions: LngLat[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lng, lat] of positions) {
    bounds[0] = Math.min(bounds[0], lng);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lng);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}

export function isInBounds([west, south, east, north]: Bounds, { lat, lng }: Coordinate): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function isInServiceArea(serviceArea: Polygon[], { lat, lng }: Coordinate): boolean {
  // pointInPolygon returns 0 for a point on an edge, which counts as inside.
  return serviceArea.some((polygon) => pointInPolygon([lng, lat], polygon) !== false);
}

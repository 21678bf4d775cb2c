import type { LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { LngLat } from '@oriole/domain';
import type { FeatureCollection, LineString } from 'geojson';
import flavor from './flavor.json';

export const ROUTE_SOURCE_ID = 'route';

export interface RouteLine {
  /** `remaining` is solid black, `travelled` is grey, and `approach` (the driver's way to the pickup) is dotted. */
  kind: 'remaining' | 'travelled' | 'approach';
  path: LngLat[];
}

function createLineLayer(
  id: string,
  kinds: RouteLine['kind'][],
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: ROUTE_SOURCE_ID,
    filter: ['match', ['get', 'kind'], kinds, true, false],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint,
  };
}

const { color, width, casingColor, casingWidth, travelledColor, approachDashArray } = flavor.route;

/** Bottom to top. They draw the source `ROUTE_SOURCE_ID`, whose data comes from `createRouteFeatures`. */
export const ROUTE_LAYERS: readonly LineLayerSpecification[] = [
  createLineLayer('route-casing', ['remaining', 'travelled'], { 'line-color': casingColor, 'line-width': casingWidth }),
  createLineLayer('route-travelled', ['travelled'], { 'line-color': travelledColor, 'line-width': width }),
  createLineLayer('route-remaining', ['remaining'], { 'line-color': color, 'line-width': width }),
  createLineLayer('route-approach', ['approach'], {
    'line-color': color,
    'line-width': width,
    'line-dasharray': approachDashArray,
  }),
];

export function createRouteFeatures(lines: readonly RouteLine[]): FeatureCollection<LineString> {
  return {
    type: 'FeatureCollection',
    features: lines
      // MapLibre Native rejects the whole collection when one LineString has fewer than two positions.
      .filter(({ path }) => path.length >= 2)
      .map(({ kind, path }) => ({
        type: 'Feature',
        properties: { kind },
        geometry: { type: 'LineString', coordinates: path },
      })),
  };
}

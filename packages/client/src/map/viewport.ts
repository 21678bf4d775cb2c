import { toLngLat, type Bounds, type Coordinate, type LngLat, type Market } from '@oriole/domain';
import type { RouteLine } from './routeLayers';

export const MAP_ZOOM = { min: 9, city: 12.5, district: 14.5, street: 16, max: 18.5 } as const;

/** About 550 m. Fitting two nearby points would otherwise zoom in until no street is recognisable. */
const MIN_SPAN_DEGREES = 0.005;
/** Lets the camera fit a route along the edge of the service area above a sheet. */
const PAN_MARGIN_DEGREES = 0.15;

function getRange(values: number[]): [min: number, max: number] {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  const margin = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
  return [min - margin, max + margin];
}

/** The box around `coordinates` and `lines`, or null when both are empty. */
export function getFitBounds(coordinates: readonly Coordinate[], lines: readonly RouteLine[] = []): Bounds | null {
  const positions: LngLat[] = [...coordinates.map(toLngLat), ...lines.flatMap(({ path }) => path)];
  if (positions.length === 0) {
    return null;
  }
  const [west, east] = getRange(positions.map(([lng]) => lng));
  const [south, north] = getRange(positions.map(([, lat]) => lat));
  return [west, south, east, north];
}

/** The limit of panning in `market`. */
export function getPanBounds({ bounds: [west, south, east, north] }: Pick<Market, 'bounds'>): Bounds {
  return [west - PAN_MARGIN_DEGREES, south - PAN_MARGIN_DEGREES, east + PAN_MARGIN_DEGREES, north + PAN_MARGIN_DEGREES];
}

export function getMapAttribution({ attributions }: Pick<Market, 'attributions'>): string {
  return attributions
    .filter(({ isShownOnMap }) => isShownOnMap)
    .map(({ text }) => text)
    .join(' · ');
}

import { getFitBounds, MAP_ZOOM, type RouteLine } from '@oriole/client/map';
import { toLngLat, type Coordinate, type Market } from '@oriole/domain';
import type { CameraTarget, MapPadding } from '@/services';

/** Room for the pins and callouts at the edges of a fitted route. */
const FIT_MARGIN: MapPadding = { top: 56, right: 48, bottom: 56, left: 48 };

export type MapCamera = (
  | {
      kind: 'fit';
      coordinates: readonly Coordinate[];
      /** False frames `coordinates` only. By default the route lines are framed too. */
      shouldFitLines?: boolean;
    }
  | { kind: 'center'; center: Coordinate; zoom?: number }
) & {
  /** Change it to return to the same view after the user has moved the map. */
  revision?: number;
};

/** Scales `FIT_MARGIN` down on a short map, where it would leave no room for the route. */
function getFitMargin(visibleHeight: number): MapPadding {
  const vertical = Math.max(0, Math.min(FIT_MARGIN.top, Math.round(visibleHeight / 4)));
  return { ...FIT_MARGIN, top: vertical, bottom: vertical };
}

export function resolveCameraTarget(
  camera: MapCamera,
  lines: readonly RouteLine[],
  market: Market,
  visibleHeight: number,
): CameraTarget {
  const revision = camera.revision ?? 0;
  if (camera.kind === 'center') {
    return { center: toLngLat(camera.center), zoom: camera.zoom ?? MAP_ZOOM.street, revision };
  }
  const bounds = getFitBounds(camera.coordinates, camera.shouldFitLines === false ? [] : lines);
  return bounds
    ? { bounds, margin: getFitMargin(visibleHeight), revision }
    : { center: toLngLat(market.center), zoom: MAP_ZOOM.city, revision };
}

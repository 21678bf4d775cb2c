import { getFitBounds, MAP_ZOOM, type RouteLine } from '@oriole/client/map';
import { toLngLat, type Coordinate, type Market } from '@oriole/domain';
import type { CameraTarget, MapPadding } from '@/services';

const SIDE_MARGIN = 48;

/** The room at each edge of a fitted route: `size`, or `maxShare` of a short map's height. */
const VERTICAL_MARGINS = {
  /** A pin and its callout stand above their position. */
  topWithPins: { size: 80, maxShare: 0.42 },
  top: { size: 56, maxShare: 0.18 },
  /** Clears the attribution, and a callout below a disc. */
  bottom: { size: 56, maxShare: 0.27 },
};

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

interface MapContent {
  market: Market;
  lines: readonly RouteLine[];
  hasPins: boolean;
  /** The height that no other view covers. */
  visibleHeight: number;
}

function getFitMargin({ hasPins, visibleHeight }: MapContent): MapPadding {
  function getMargin(edge: keyof typeof VERTICAL_MARGINS): number {
    const { size, maxShare } = VERTICAL_MARGINS[edge];
    return Math.max(0, Math.min(size, Math.round(visibleHeight * maxShare)));
  }
  return {
    top: getMargin(hasPins ? 'topWithPins' : 'top'),
    right: SIDE_MARGIN,
    bottom: getMargin('bottom'),
    left: SIDE_MARGIN,
  };
}

export function resolveCameraTarget(camera: MapCamera, content: MapContent): CameraTarget {
  const { market, lines, visibleHeight } = content;
  const revision = camera.revision ?? 0;
  if (camera.kind === 'center') {
    return { center: toLngLat(camera.center), zoom: camera.zoom ?? MAP_ZOOM.street, revision };
  }
  const bounds = getFitBounds(camera.coordinates, camera.shouldFitLines === false ? [] : lines);
  return bounds
    ? { bounds, margin: getFitMargin(content), visibleHeight, revision }
    : { center: toLngLat(market.center), zoom: MAP_ZOOM.city, revision };
}

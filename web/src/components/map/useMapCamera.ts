import { getFitBounds, MAP_ZOOM, type RouteLine } from '@oriole/client/map';
import { toLngLat, type Coordinate, type Market } from '@oriole/domain';
import type { MapRef } from '@vis.gl/react-maplibre';
import { useEffect, useEffectEvent, useRef } from 'react';

const MOVE_DURATION_MS = 700;
/** The share of the map's width or height that the padding on both sides may take. */
const MAX_PADDING_RATIO = 0.7;

export type MapCamera =
  | { kind: 'fit'; coordinates: readonly Coordinate[]; lines?: readonly RouteLine[]; isInstant?: boolean }
  | { kind: 'center'; center: Coordinate; zoom?: number }
  /** Leaves the view where it is. Restoring it shows the city. */
  | { kind: 'free' };

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

function limitPadding(map: MapRef, { top, right, bottom, left }: MapPadding): MapPadding {
  const { clientWidth, clientHeight } = map.getContainer();
  const scaleX = Math.min(1, (clientWidth * MAX_PADDING_RATIO) / (left + right));
  const scaleY = Math.min(1, (clientHeight * MAX_PADDING_RATIO) / (top + bottom));
  return { top: top * scaleY, right: right * scaleX, bottom: bottom * scaleY, left: left * scaleX };
}

/**
 * Moves the map when the view that `camera` describes changes, so a re-render never undoes the user's panning.
 * A fitted view follows the map's size until the user moves it. Returns a function that restores that view.
 */
export function useMapCamera(map: MapRef | null, market: Market, camera: MapCamera, padding: MapPadding): () => void {
  const hasInitialView = useRef(false);
  const isMovedByUser = useRef(false);
  const bounds = camera.kind === 'fit' ? getFitBounds(camera.coordinates, camera.lines) : null;
  const center = toLngLat(camera.kind === 'center' ? camera.center : market.center);
  const zoom = camera.kind === 'center' ? (camera.zoom ?? MAP_ZOOM.street) : MAP_ZOOM.city;
  const viewKey = JSON.stringify([bounds, center, zoom, padding]);

  function moveCamera(duration: number): void {
    if (!map) {
      return;
    }
    hasInitialView.current = true;
    isMovedByUser.current = false;
    if (bounds) {
      map.fitBounds(bounds, { padding: limitPadding(map, padding), duration, linear: true });
    } else {
      map.easeTo({ center, zoom, duration });
    }
  }

  const handleViewChange = useEffectEvent(() => {
    if (camera.kind !== 'free') {
      const isInstant = !hasInitialView.current || (camera.kind === 'fit' && camera.isInstant);
      moveCamera(isInstant ? 0 : MOVE_DURATION_MS);
    }
  });
  useEffect(() => handleViewChange(), [map, viewKey]);

  const handleResize = useEffectEvent(() => bounds && !isMovedByUser.current && moveCamera(0));
  useEffect(() => {
    const subscriptions = [
      map?.on('resize', () => handleResize()),
      map?.on('movestart', ({ originalEvent }) => {
        isMovedByUser.current ||= originalEvent !== undefined;
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription?.unsubscribe());
  }, [map]);

  return () => moveCamera(MOVE_DURATION_MS);
}

import { useEffect, useEffectEvent, useRef } from 'react';
import type { MapViewProps } from './types';

const CAMERA_TRANSITION_MS = 600;

/** Calls `moveCamera` once the map is ready, without animation, and then whenever `camera` or `padding` changes by value. */
export function useCameraUpdates(
  { camera, padding, isAnimated }: MapViewProps,
  isMapReady: boolean,
  moveCamera: (durationMs: number) => void,
): void {
  const hasMoved = useRef(false);
  const cameraKey = JSON.stringify([camera, padding]);
  const applyCamera = useEffectEvent(() => {
    moveCamera(isAnimated && hasMoved.current ? CAMERA_TRANSITION_MS : 0);
    hasMoved.current = true;
  });

  useEffect(() => {
    if (isMapReady) {
      applyCamera();
    }
  }, [cameraKey, isMapReady]);
}

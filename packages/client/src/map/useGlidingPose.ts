import { getDistanceM, type Coordinate } from '@oriole/domain';
import { useEffect, useRef, useState } from 'react';
import { interpolatePose, type VehiclePose } from './vehiclePose';

const GLIDE_DURATION_MS = 2000;
/** A longer move follows a gap in the updates, and gliding it would cut across blocks. */
const MAX_GLIDE_DISTANCE_M = 1000;

/**
 * Animates from the displayed pose to each new position. A null `headingDeg` keeps the last heading.
 * It sets state on every frame, so call it in the marker's own component.
 */
export function useGlidingPose({ lat, lng }: Coordinate, headingDeg: number | null, isAnimated: boolean): VehiclePose {
  const [pose, setPose] = useState<VehiclePose>({ lat, lng, headingDeg: headingDeg ?? 0 });
  const displayedPose = useRef(pose);

  useEffect(() => {
    const from = displayedPose.current;
    const to = { lat, lng, headingDeg: headingDeg ?? from.headingDeg };
    const distanceM = getDistanceM(from, to);
    const shouldGlide = isAnimated && distanceM > 0 && distanceM <= MAX_GLIDE_DISTANCE_M;
    const startedAt = performance.now();
    let frameId = requestAnimationFrame(function renderFrame() {
      const progress = shouldGlide ? Math.min(1, (performance.now() - startedAt) / GLIDE_DURATION_MS) : 1;
      displayedPose.current = progress < 1 ? interpolatePose(from, to, progress) : to;
      setPose(displayedPose.current);
      if (progress < 1) {
        frameId = requestAnimationFrame(renderFrame);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [lat, lng, headingDeg, isAnimated]);

  return pose;
}

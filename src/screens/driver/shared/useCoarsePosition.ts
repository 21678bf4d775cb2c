import { getDistanceM, type Coordinate } from '@oriole/domain';
import { useState } from 'react';

const MIN_MOVEMENT_M = 200;

/**
 * Follows `position` in large steps, so that the camera does not undo the driver's gestures every second.
 * A new `cameraRevision` takes the exact position.
 */
export function useCoarsePosition(position: Coordinate | undefined, cameraRevision: number): Coordinate | undefined {
  const [sample, setSample] = useState({ position, cameraRevision });
  const hasMoved = position && (!sample.position || getDistanceM(sample.position, position) > MIN_MOVEMENT_M);
  if (hasMoved || cameraRevision !== sample.cameraRevision) {
    setSample({ position, cameraRevision });
  }
  return sample.position;
}

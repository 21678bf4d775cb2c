import { getDistanceM, type Coordinate } from '@oriole/domain';
import { useState } from 'react';

const MIN_MOVEMENT_M = 200;

/** Follows `position` in large steps, so that the camera does not undo the driver's gestures every second. */
export function useCoarsePosition(position: Coordinate | undefined): Coordinate | undefined {
  const [coarsePosition, setCoarsePosition] = useState(position);
  if (position && (!coarsePosition || getDistanceM(coarsePosition, position) > MIN_MOVEMENT_M)) {
    setCoarsePosition(position);
  }
  return coarsePosition;
}

import type { Coordinate } from '@oriole/domain';

export interface VehiclePose extends Coordinate {
  /** Degrees clockwise from north. */
  headingDeg: number;
}

/** The share of a glide in which the vehicle completes its turn. */
const TURN_PROGRESS = 0.25;

/** The pose at `progress` (0 to 1) of a straight glide. The heading turns through the smaller angle. */
export function interpolatePose(from: VehiclePose, to: VehiclePose, progress: number): VehiclePose {
  const turnDeg = ((((to.headingDeg - from.headingDeg) % 360) + 540) % 360) - 180;
  return {
    lat: from.lat + (to.lat - from.lat) * progress,
    lng: from.lng + (to.lng - from.lng) * progress,
    headingDeg: from.headingDeg + turnDeg * Math.min(1, progress / TURN_PROGRESS),
  };
}

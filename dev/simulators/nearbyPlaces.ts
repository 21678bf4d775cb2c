import type { Coordinate, Place } from '@oriole/domain';
import { findStopPlace } from '../seed/findStopPlace';
import { marketDatasets } from '../seed/markets';
import { offsetPosition } from '../seed/samplePlaces';

const MAX_ATTEMPT_COUNT = 60;

/** A random place by a road, between half of `radiusM` and `radiusM` from `center`. */
export function findNearbyPlace(marketId: string, center: Coordinate, radiusM: number): Place {
  const dataset = marketDatasets.getDataset(marketId);
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const point = offsetPosition(center, (radiusM * (1 + Math.random())) / 2, Math.random() * 360);
    const place = findStopPlace(dataset, point);
    if (place) {
      return place;
    }
  }
  throw new Error(`market ${marketId} has no road within ${radiusM} m of ${center.lat}, ${center.lng}`);
}

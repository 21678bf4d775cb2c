import { DomainError, type Coordinate, type Place } from '@oriole/domain';
import { marketDatasets } from '../seed/markets';
import { offsetPosition } from '../seed/samplePlaces';

const MAX_ATTEMPT_COUNT = 60;

/** A random place by a road, between half of `radiusM` and `radiusM` from `center`. */
export function findNearbyPlace(marketId: string, center: Coordinate, radiusM: number): Place {
  const dataset = marketDatasets.getDataset(marketId);
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const point = offsetPosition(center, (radiusM * (1 + Math.random())) / 2, Math.random() * 360);
    try {
      return dataset.reverseGeocode(point, 'en');
    } catch (error) {
      // Water, or outside the service area.
      if (!(error instanceof DomainError)) {
        throw error;
      }
    }
  }
  throw new Error(`market ${marketId} has no road within ${radiusM} m of ${center.lat}, ${center.lng}`);
}

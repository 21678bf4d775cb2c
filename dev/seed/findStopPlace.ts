import { DomainError, type Coordinate, type Place } from '@oriole/domain';
import type { MarketDataset } from '@oriole/geo';

/** Names `point`, or returns null when it is outside the service area or far from a road. */
export function findStopPlace(dataset: MarketDataset, point: Coordinate): Place | null {
  try {
    return dataset.reverseGeocode(point, 'en');
  } catch (error) {
    if (error instanceof DomainError) {
      return null;
    }
    throw error;
  }
}

import { getDistanceM, type Coordinate, type DomainError, type Market, type Place } from '@oriole/domain';
import { useDebounce } from 'use-debounce';
import { useLanguage } from '../formatting';
import { useOnlineQuery } from './useOnlineQuery';

const DEBOUNCE_MS = 200;
/** About the distance from a large building's centre to its loading bay. */
const MAX_PIN_ADJUSTMENT_M = 150;

export interface PlaceLookup {
  /** Undefined while the point is moving or loading, and when it cannot be a stop. */
  place: Place | undefined;
  isLoading: boolean;
  error: DomainError | null;
  refetch: () => unknown;
}

function areCoordinatesEqual(a: Coordinate | null, b: Coordinate | null): boolean {
  return a?.lat === b?.lat && a?.lng === b?.lng;
}

/** Names the point under a pin once it stops moving. */
export function usePlaceAt(market: Market, point: Coordinate | null): PlaceLookup {
  const language = useLanguage();
  const [debouncedPoint] = useDebounce(point, DEBOUNCE_MS, { equalityFn: areCoordinatesEqual });
  const isMoving = !areCoordinatesEqual(point, debouncedPoint);
  const { data, error, isLoading, refetch } = useOnlineQuery(
    'reverseGeocode',
    point && !isMoving ? { marketId: market.id, point: { lat: point.lat, lng: point.lng }, language } : null,
  );
  return { place: data, isLoading: isMoving || isLoading, error, refetch };
}

/** A small adjustment keeps the address that the user chose. A larger move takes the address under the pin. */
export function resolvePinnedPlace(pinnedPlace: Place, originalPlace: Place | undefined): Place {
  const isAdjustment = originalPlace && getDistanceM(originalPlace, pinnedPlace) <= MAX_PIN_ADJUSTMENT_M;
  return isAdjustment ? { ...originalPlace, lat: pinnedPlace.lat, lng: pinnedPlace.lng } : pinnedPlace;
}

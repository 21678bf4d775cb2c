import { resolvePinnedPlace, usePlaceAt, type PlaceLookup } from '@oriole/client/booking';
import { getDistanceM, type Coordinate, type Market, type Place } from '@oriole/domain';
import { useState } from 'react';

/** Zooming reports the same centre with a rounding error. */
const MIN_PIN_MOVE_M = 2;

export interface PinnedPlace extends PlaceLookup {
  /** Where the map is sent. Dragging the map does not change it. */
  cameraCenter: Coordinate;
  isChanged: boolean;
  selectPlace: (place: Place) => void;
  movePin: (point: Coordinate) => void;
}

/** A stop's location: the place that was searched for, or the point under the pin once the map is dragged. */
export function usePinnedPlace(market: Market, initialPlace: Place | null, fallbackPoint: Coordinate): PinnedPlace {
  const [selectedPlace, setSelectedPlace] = useState(initialPlace);
  const [initialPoint] = useState(initialPlace ?? fallbackPoint);
  const [movedPoint, setMovedPoint] = useState<Coordinate | null>(null);
  const cameraCenter = selectedPlace ?? initialPoint;
  const lookupPoint = movedPoint ?? (selectedPlace ? null : initialPoint);
  const lookup = usePlaceAt(market, lookupPoint);
  const placeAtPin = lookup.place && resolvePinnedPlace(lookup.place, selectedPlace ?? undefined);

  return {
    ...lookup,
    place: lookupPoint ? placeAtPin : (selectedPlace ?? undefined),
    cameraCenter,
    isChanged: movedPoint !== null || cameraCenter !== initialPoint,
    selectPlace: (place) => {
      setSelectedPlace(place);
      setMovedPoint(null);
    },
    movePin: (point) => setMovedPoint(getDistanceM(point, cameraCenter) < MIN_PIN_MOVE_M ? null : point),
  };
}

import { getDistanceM, type Coordinate, type Language, type Place } from '@oriole/domain';
import type { AddressIndex } from './AddressIndex';
import { EntryKind, formatEntry, localizeText } from './entry';

/** Further away, an address would send the driver to the wrong door, and the street's name is more useful. */
const MAX_ADDRESS_DISTANCE_M = 80;

/** A house number helps a driver more than the name of a shop that is slightly closer. */
const PLACE_PENALTY_M = 30;

/** Names `point` after the nearest address, or else after its street, or else by its coordinates. */
export function describePoint(index: AddressIndex, point: Coordinate, streetId: number, language: Language): Place {
  const { lat, lng } = point;
  const [nearest] = index
    .listEntriesAround(point)
    .filter(({ kind }) => kind === EntryKind.ADDRESS || kind === EntryKind.PLACE)
    .map((entry) => ({
      entry,
      distanceM: getDistanceM(point, entry) + (entry.kind === EntryKind.PLACE ? PLACE_PENALTY_M : 0),
    }))
    .sort((a, b) => a.distanceM - b.distanceM);
  const street = index.getStreetName(streetId);
  const streetName = localizeText(street.name, street.nameZh, language);

  if (nearest && (nearest.distanceM <= MAX_ADDRESS_DISTANCE_M || !streetName)) {
    return { ...formatEntry(nearest.entry, language, false), lat, lng };
  }
  const coordinates = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  return { title: streetName || coordinates, subtitle: streetName ? coordinates : '', lat, lng };
}

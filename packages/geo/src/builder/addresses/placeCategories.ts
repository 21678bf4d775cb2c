import { EntryKind, type Entry } from '../../search/entry';
import type { OsmTags } from '../sources/readOsmExtract';

const PLACE_KEYS = ['amenity', 'shop', 'office', 'tourism', 'leisure', 'historic', 'landuse', 'building', 'craft'];
const STREET_FURNITURE = ['atm', 'bench', 'bicycle_parking', 'post_box', 'shelter', 'vending_machine'];
const DISTRICT_TYPES = ['city', 'town', 'borough', 'suburb'];

const LANDMARK_VALUES: Record<string, string[]> = {
  aeroway: ['aerodrome', 'terminal'],
  amenity: ['hospital', 'university', 'ferry_terminal', 'townhall'],
  leisure: ['stadium'],
  shop: ['mall', 'department_store'],
  tourism: ['attraction', 'museum', 'theme_park', 'zoo', 'hotel'],
};

export function isStation(tags: OsmTags): boolean {
  return tags.railway === 'station' || tags.aerialway === 'station';
}

/** Returns null for a named feature that nobody delivers to, such as a river or a bus stop. */
export function categorizePlace(tags: OsmTags): Pick<Entry, 'kind' | 'prominence'> | null {
  if (tags.place) {
    return { kind: EntryKind.AREA, prominence: DISTRICT_TYPES.includes(tags.place) ? 3 : 1 };
  }
  if (isStation(tags) || Object.entries(LANDMARK_VALUES).some(([key, values]) => values.includes(tags[key] ?? ''))) {
    return { kind: EntryKind.PLACE, prominence: 2 };
  }
  const isPlace = PLACE_KEYS.some((key) => tags[key]) && !STREET_FURNITURE.includes(tags.amenity ?? '');
  return isPlace ? { kind: EntryKind.PLACE, prominence: 0 } : null;
}

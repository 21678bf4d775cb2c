import { getDistanceM, type Bounds, type Coordinate } from '@oriole/domain';
import Flatbush from 'flatbush';
import { isInBounds } from '../../dataset/serviceArea';
import { SegmentFlag } from '../../routing/roadGraph';
import { EntryKind, type Entry } from '../../search/entry';
import type { RoadSegment } from '../roads/splitRoads';
import { getBilingualName, type BilingualName } from '../sources/osmNames';
import type { AddressRow } from '../sources/readAddresses';
import type { OsmPlace } from '../sources/readOsmExtract';
import { expandNumberRanges, listNamelessRows } from './derivedAddresses';
import { categorizePlace, isStation } from './placeCategories';

interface EntrySources {
  addresses: AddressRow[];
  places: OsmPlace[];
  segments: RoadSegment[];
  bounds: Bounds;
}

type NamedFeature = Pick<Entry, 'kind' | 'prominence' | 'name' | 'nameZh' | 'lat' | 'lng'>;

const MAX_BORROWED_ADDRESS_DISTANCE_M = 70;
const MAX_BORROWED_DISTRICT_DISTANCE_M = 600;

/** Segments with one name that are further apart than this are listed as separate streets. */
const STREET_RADIUS_M = 2500;

export function listCityNames(places: OsmPlace[]): string[] {
  const cities = places.filter(({ tags }) => tags.place === 'city');
  return cities.flatMap(({ tags }) => Object.values(getBilingualName(tags))).filter(Boolean);
}

export function collectEntries({ addresses, places, segments, bounds }: EntrySources): Entry[] {
  const findNearestAddress = createAddressFinder(addresses);
  const features = [...listPlaces(places), ...listStreets(segments)].filter((feature) => isInBounds(bounds, feature));

  const featureEntries = features.map((feature): Entry => {
    const nearest = findNearestAddress(feature);
    const distanceM = nearest ? getDistanceM(feature, nearest) : Infinity;
    const isAtAddress = feature.kind === EntryKind.PLACE && distanceM <= MAX_BORROWED_ADDRESS_DISTANCE_M;
    const addressRow = isAtAddress ? nearest : undefined;
    const districtRow = distanceM <= MAX_BORROWED_DISTRICT_DISTANCE_M ? nearest : undefined;
    return {
      ...feature,
      address: addressRow?.address ?? '',
      addressZh: addressRow?.addressZh ?? '',
      district: districtRow?.district ?? '',
      districtZh: districtRow?.districtZh ?? '',
      postcode: '',
    };
  });
  const addressRows = [...listNamelessRows(addresses), ...addresses, ...expandNumberRanges(addresses)];
  return [...addressRows.map((row) => ({ kind: EntryKind.ADDRESS, prominence: 0, ...row })), ...featureEntries];
}

function createAddressFinder(addresses: AddressRow[]): (point: Coordinate) => AddressRow | undefined {
  if (addresses.length === 0) {
    return () => undefined;
  }
  const tree = new Flatbush(addresses.length);
  addresses.forEach(({ lng, lat }) => tree.add(lng, lat));
  tree.finish();
  return ({ lng, lat }) => addresses[tree.neighbors(lng, lat, 1)[0]!];
}

function listPlaces(places: OsmPlace[]): NamedFeature[] {
  return places.flatMap(({ tags, lat, lng }) => {
    const category = categorizePlace(tags);
    const names = getBilingualName(tags);
    const hasLetter = /\p{L}/u.test(names.name + names.nameZh);
    return category && hasLetter
      ? { ...category, ...(isStation(tags) ? addStationSuffix(names) : names), lat, lng }
      : [];
  });
}

/** OpenStreetMap names a station after its district alone. */
function addStationSuffix({ name, nameZh }: BilingualName): BilingualName {
  return {
    name: name && !/station/i.test(name) ? `${name} Station` : name,
    nameZh: nameZh && !nameZh.includes('站') ? `${nameZh}站` : nameZh,
  };
}

function listStreets(segments: RoadSegment[]): NamedFeature[] {
  const streetsByName = new Map<string, { names: BilingualName; points: Coordinate[] }[]>();
  for (const { street, profile, path } of segments) {
    const key = street.nameZh || street.name;
    if (!key || profile.flags & SegmentFlag.NO_STOPPING) {
      continue;
    }
    const [lng, lat] = path[Math.floor(path.length / 2)]!;
    const streets = streetsByName.get(key) ?? [];
    streetsByName.set(key, streets);
    const nearbyStreet = streets.find(({ points }) => getDistanceM(points[0]!, { lat, lng }) <= STREET_RADIUS_M);
    if (nearbyStreet) {
      nearbyStreet.points.push({ lat, lng });
    } else {
      streets.push({ names: street, points: [{ lat, lng }] });
    }
  }

  return [...streetsByName.values()].flat().map(({ names, points }) => {
    const middlePoint = points.sort((a, b) => a.lng + a.lat - b.lng - b.lat)[Math.floor(points.length / 2)]!;
    return { kind: EntryKind.STREET, prominence: 0, ...names, ...middlePoint };
  });
}

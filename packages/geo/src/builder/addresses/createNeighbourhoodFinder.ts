import { getDistanceM, type Coordinate } from '@oriole/domain';
import { FINE_CELL_DEGREES, getCell } from '../../search/grid';
import { getBilingualName } from '../sources/osmNames';
import type { AddressRow } from '../sources/readAddresses';
import type { OsmPlace } from '../sources/readOsmExtract';
import { isStation } from './placeCategories';

const NEIGHBOURHOOD_TYPES = ['town', 'suburb'];
const PLACE_RADIUS_M = 1000;

/** Some neighbourhoods, such as Causeway Bay, are mapped only as a station. */
const STATION_RADIUS_M = 500;

const MAX_NEIGHBOURHOOD_COUNT = 3;

/**
 * People write "700 Nathan Road, Mong Kok", where the address file has only the district, Yau Tsim Mong. OpenStreetMap
 * maps a neighbourhood as a point, so the returned function gives the names of the nearest few.
 */
export function createNeighbourhoodFinder(
  places: OsmPlace[],
  addresses: AddressRow[],
): (point: Coordinate) => string[] {
  // An address has its own district. A neighbouring one would let a query with the wrong district match it.
  const districtNames = new Set(addresses.flatMap(({ district, districtZh }) => [district, districtZh]));
  districtNames.delete('');
  const neighbourhoods = places
    .filter(({ tags }) => NEIGHBOURHOOD_TYPES.includes(tags.place ?? '') || isStation(tags))
    .map(({ tags, lat, lng }) => ({
      lat,
      lng,
      radiusM: tags.place ? PLACE_RADIUS_M : STATION_RADIUS_M,
      names: Object.values(getBilingualName(tags)).filter(Boolean),
    }))
    .filter(({ names }) => !names.some((name) => districtNames.has(name) || districtNames.has(`${name}區`)));
  const namesByCell = new Map<number, string[]>();

  function findNames(point: Coordinate): string[] {
    return neighbourhoods
      .filter((neighbourhood) => getDistanceM(point, neighbourhood) <= neighbourhood.radiusM)
      .sort((a, b) => getDistanceM(point, a) - getDistanceM(point, b))
      .slice(0, MAX_NEIGHBOURHOOD_COUNT)
      .flatMap(({ names }) => names);
  }

  return (point) => {
    const cell = getCell(point, FINE_CELL_DEGREES);
    const names = namesByCell.get(cell) ?? findNames(point);
    namesByCell.set(cell, names);
    return names;
  };
}

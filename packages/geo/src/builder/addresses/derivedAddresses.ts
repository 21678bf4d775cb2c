import type { AddressRow } from '../sources/readAddresses';
import { splitLocality } from './createEntryTokenizer';

const NUMBER_RANGE_PATTERN = /^(\d+)[A-Z]?-(\d+)[A-Z]?(?= )/;

/** A longer range gets rows for its two ends only. */
const MAX_RANGE_NUMBER_COUNT = 12;

/** A row without a name for each address that has several, so that it is not shown under one tenant's name. */
export function listNamelessRows(rows: AddressRow[]): AddressRow[] {
  const rowsByAddress = new Map<string, AddressRow[]>();
  for (const row of rows.filter((candidate) => hasName(candidate) && (candidate.address || candidate.addressZh))) {
    const key = getAddressKey(row);
    rowsByAddress.set(key, [...(rowsByAddress.get(key) ?? []), row]);
  }
  return [...rowsByAddress.values()]
    .filter((namedRows) => namedRows.length > 1)
    .map(([firstRow]) => ({ ...firstRow!, name: '', nameZh: '' }));
}

/** People give one number of a building at "19-25 Village Terrace", so 19, 21, 23 and 25 each get a row. */
export function expandNumberRanges(rows: AddressRow[]): AddressRow[] {
  const knownKeys = new Set(rows.filter((row) => row.address).map(getStreetAddressKey));
  return rows.flatMap((row) => {
    const [range, first, last] = NUMBER_RANGE_PATTERN.exec(row.address) ?? [];
    if (!range) {
      return [];
    }
    const expandedRows = listHouseNumbers(Number(first), Number(last))
      .map((houseNumber) => ({
        ...row,
        name: '',
        nameZh: '',
        address: row.address.replace(range, String(houseNumber)),
        addressZh: row.addressZh.replace(range, String(houseNumber)),
      }))
      .filter((expandedRow) => !knownKeys.has(getStreetAddressKey(expandedRow)));
    expandedRows.forEach((expandedRow) => knownKeys.add(getStreetAddressKey(expandedRow)));
    return expandedRows;
  });
}

function listHouseNumbers(first: number, last: number): number[] {
  if (last <= first) {
    return [];
  }
  // Odd and even numbers are on opposite sides of a street.
  const step = (last - first) % 2 === 0 ? 2 : 1;
  const count = (last - first) / step + 1;
  return count > MAX_RANGE_NUMBER_COUNT ? [first, last] : Array.from({ length: count }, (_, i) => first + i * step);
}

function hasName({ name, nameZh }: AddressRow): boolean {
  return name !== '' || nameZh !== '';
}

function getAddressKey({ address, addressZh, district, postcode }: AddressRow): string {
  return [address, addressZh, district, postcode].join('\n');
}

function getStreetAddressKey({ address, district }: AddressRow): string {
  return `${splitLocality(address)[0]}\n${district}`;
}

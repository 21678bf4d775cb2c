import type { Coordinate } from '@oriole/domain';
import { EntryKind, type Entry } from '../../search/entry';
import { normalizeText } from '../../search/normalizeText';
import { tokenize } from '../../search/tokenize';

export interface EntryTokens {
  /** In the order of `Field`. */
  fields: string[][];
  /** The Chinese address with its locality, where `fields` has the two apart. A query runs from one into the other. */
  chineseAddressTokens: string[];
}

export function createEntryTokenizer(
  entries: Entry[],
  findNeighbourhoods: (point: Coordinate) => string[],
): (entry: Entry) => EntryTokens {
  const chineseLocalities = findChineseLocalities(entries);
  const areaTokens = new Map<string, string[]>();

  function tokenizeArea(areaName: string): string[] {
    const tokens = areaTokens.get(areaName) ?? tokenizeField(areaName);
    areaTokens.set(areaName, tokens);
    return tokens;
  }

  return (entry) => {
    const [streetAddress, locality] = splitLocality(entry.address);
    const localityZh = chineseLocalities.get(locality) ?? '';
    const hasLocalityZh = localityZh !== '' && entry.addressZh.startsWith(localityZh);
    const streetAddressZh = hasLocalityZh ? entry.addressZh.slice(localityZh.length) : entry.addressZh;

    const names = [entry.name, entry.nameZh].map(tokenizeField);
    const addresses = [streetAddress, streetAddressZh].map(tokenizeField);
    const neighbourhoods = entry.kind === EntryKind.AREA ? [] : findNeighbourhoods(entry);
    const areaNames = [entry.district, entry.districtZh, locality, hasLocalityZh ? localityZh : '', ...neighbourhoods];
    const areas = [...new Set(areaNames)].filter(Boolean).map(tokenizeArea);
    // A borrowed address is only context, so that a search for that address finds its own row.
    const fields =
      entry.kind === EntryKind.ADDRESS
        ? [...names, ...addresses, tokenizeField(entry.postcode), ...areas]
        : [...names, [], [], [], ...addresses.map(removeHouseNumber), ...areas];
    return { fields, chineseAddressTokens: hasLocalityZh ? tokenizeField(entry.addressZh) : [] };
  };
}

function tokenizeField(text: string): string[] {
  return text ? tokenize(normalizeText(text)) : [];
}

function removeHouseNumber(tokens: string[]): string[] {
  return tokens.filter((token) => !/^\d+$/.test(token));
}

/** "4 On Wing Street, Tsuen Wan" is complete without "Tsuen Wan". */
export function splitLocality(address: string): [streetAddress: string, locality: string] {
  const commaIndex = address.lastIndexOf(', ');
  return commaIndex === -1 ? [address, ''] : [address.slice(0, commaIndex), address.slice(commaIndex + 2)];
}

/** A Chinese address starts with its locality and has no separator, so the locality is what its addresses share. */
function findChineseLocalities(entries: Entry[]): Map<string, string> {
  const prefixes = new Map<string, string>();
  for (const { address, addressZh } of entries) {
    const [, locality] = splitLocality(address);
    if (locality && addressZh) {
      prefixes.set(locality, getCommonPrefix(prefixes.get(locality) ?? addressZh, addressZh));
    }
  }
  const maxLocalityLength = 3;
  return new Map([...prefixes].filter(([, prefix]) => prefix.length >= 2 && prefix.length <= maxLocalityLength));
}

function getCommonPrefix(first: string, second: string): string {
  let length = 0;
  while (length < first.length && first[length] === second[length]) {
    length++;
  }
  return first.slice(0, length);
}

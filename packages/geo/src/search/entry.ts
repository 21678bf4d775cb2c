import { TEXT_LIMITS, type Coordinate, type Language, type Place } from '@oriole/domain';
import { toSimplifiedChinese } from './normalizeText';

export const EntryKind = {
  /** A row of the address file. */
  ADDRESS: 0,
  /** A named shop, station or building. Its address, if any, is that of its nearest neighbour. */
  PLACE: 1,
  STREET: 2,
  /** A district or a neighbourhood. */
  AREA: 3,
} as const;

/** One searchable record. Unknown text is an empty string. */
export interface Entry extends Coordinate {
  kind: number;
  /** From 0 for an ordinary address to 3 for an entry that most people in the city know. */
  prominence: number;
  name: string;
  nameZh: string;
  address: string;
  addressZh: string;
  district: string;
  districtZh: string;
  postcode: string;
}

/** Indexes into an entry's token fields. Those from `CONTEXT` on narrow a search, but cannot identify an entry. */
export const Field = { NAME: 0, NAME_ZH: 1, ADDRESS: 2, ADDRESS_ZH: 3, POSTCODE: 4, CONTEXT: 5 } as const;

export function encodeTokenFields(fields: string[][]): string {
  return fields.map((tokens) => tokens.join(' ')).join('|');
}

export function decodeTokenFields(text: string): string[][] {
  return text.split('|').map((field) => (field ? field.split(' ') : []));
}

/** Falls back to the other language where the data has no text in the user's. */
export function localizeText(english: string, chinese: string, language: Language): string {
  if (language === 'en') {
    return english || chinese;
  }
  return language === 'zh-Hans' && chinese ? toSimplifiedChinese(chinese) : chinese || english;
}

export function formatEntry(entry: Entry, language: Language, isNameFirst: boolean): Place {
  const name = localizeText(entry.name, entry.nameZh, language);
  const address = localizeText(entry.address, entry.addressZh, language);
  const district = localizeText(entry.district, entry.districtZh, language);
  const lines = isNameFirst || entry.kind !== EntryKind.ADDRESS ? [name, address] : [address, name];
  const [title = '', ...details] = new Set(lines.filter(Boolean));
  const isDistrictRepeated = [title, ...details].some((line) => line === district || line.endsWith(`, ${district}`));
  const area = `${isDistrictRepeated ? '' : district} ${entry.postcode}`.trim();
  return {
    title: title.slice(0, TEXT_LIMITS.address),
    subtitle: [...details, area].filter(Boolean).join(', ').slice(0, TEXT_LIMITS.address),
    lat: entry.lat,
    lng: entry.lng,
  };
}

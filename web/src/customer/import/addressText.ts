import type { CountryCode } from '@oriole/domain';

const UNIT_PATTERNS = [
  // #04-12, #B1-05A
  /(unit )?# ?B?\d+[A-Z]? ?- ?[\dA-Z]+(\/\d+)*/,
  // Flat A, Unit 12, Level 3
  /\b(flat|unit|room|rm|shop|suite|level|floor)\.? ?([A-Z]?\d+[A-Z]?(-\d+)?|(?<= )[A-Z])\b/,
  // 12/F, G/F, 3rd floor
  /\b(\d+\/F|[LU]?G\/F|\d+(st|nd|rd|th) floor)\b/,
  // 5樓之2, 十二樓, A室, 號5F
  /(\d+|[一二三四五六七八九十]+)[樓楼層层](之\d+)?|[\dA-Z]+室|(?<=[號号] ?)\d+F(-\d+)?/,
];
const UNIT_PATTERN = new RegExp(UNIT_PATTERNS.map(({ source }) => source).join('|'), 'gi');

/** A matched address names only the building, so the floor and unit in a typed address would otherwise be lost. */
export function findUnit(address: string): string {
  return address.match(UNIT_PATTERN)?.join(' ') ?? '';
}

/** Singapore's postcodes have six digits, and a spreadsheet drops a leading zero. */
export function restorePostcode(address: string, countryCode: CountryCode): string {
  return countryCode === 'SG' ? address.replace(/(?<!\d)\d{5}(?!\d)/, '0$&') : address;
}

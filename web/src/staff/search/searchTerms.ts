import { getPlateKey, normalizePhone, type CountryCode } from '@oriole/domain';

const MIN_PREFIX_LENGTH = 3;
const REFERENCE_LENGTH = 8;

/** Each way in which a text can be read. `9123` may start a reference and a plate, so several can be set. */
export interface SearchTerms {
  referencePrefix: string | null;
  platePrefix: string;
  phone: string | null;
}

function parseReferencePrefix(key: string): string | null {
  // References contain no O, I or L, so those letters can only be misread digits.
  const code = key.replace(/^OR/, '').replaceAll('O', '0').replace(/[IL]/g, '1');
  return code.length >= MIN_PREFIX_LENGTH && code.length <= REFERENCE_LENGTH ? `OR-${code}` : null;
}

/** Returns null when `text` is too short to search for. */
export function parseSearchTerms(text: string, countryCode: CountryCode): SearchTerms | null {
  const key = getPlateKey(text);
  if (key.length < MIN_PREFIX_LENGTH) {
    return null;
  }
  return { referencePrefix: parseReferencePrefix(key), platePrefix: key, phone: normalizePhone(text, countryCode) };
}

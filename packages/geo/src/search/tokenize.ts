import { expandAbbreviation } from './abbreviations';

/** A Taiwanese section, lane or alley such as 225巷, an ordinal, a number, a Han character or a word. */
const TOKEN_PATTERN = /\d+(?:[段巷弄]|(?:st|nd|rd|th)\b)?|\p{Script=Han}|[^\P{L}\p{Script=Han}]+/gu;

/** 76之3號, 76號之3 and 76-3 are the same house number. */
const HOUSE_NUMBER_MARKER_PATTERN = /(?<=\d[a-z]?)(?:号之|号|之)/g;

/** Splits text from `normalizeText`, and leaves abbreviations as they were typed. */
export function splitTokens(normalizedText: string): string[] {
  return normalizedText.replace(HOUSE_NUMBER_MARKER_PATTERN, ' ').match(TOKEN_PATTERN) ?? [];
}

/** Entries and queries both go through this function, so equal tokens mean equal text. */
export function tokenize(normalizedText: string): string[] {
  // "MRT Station" expands to "station station".
  return splitTokens(normalizedText)
    .flatMap(expandAbbreviation)
    .filter((token, index, tokens) => token !== 'station' || tokens[index - 1] !== token);
}

export function isNumberToken(token: string): boolean {
  return /^\d/.test(token);
}

export function isHanToken(token: string): boolean {
  return /^\p{Script=Han}/u.test(token);
}

export function isWordToken(token: string): boolean {
  return !isNumberToken(token) && !isHanToken(token);
}

/** The terms that the full-text index holds. Chinese has no spaces, so each adjacent pair of characters is a term. */
export function listIndexTerms(tokens: string[]): string[] {
  const terms: string[] = [];
  let previousHanToken = '';
  for (const token of tokens) {
    const isHan = isHanToken(token);
    if (!isHan || previousHanToken) {
      terms.push(isHan ? previousHanToken + token : token);
    }
    previousHanToken = isHan ? token : '';
  }
  return terms;
}

/** A term for a complete name. It finds "Lentor Villas" however many entries have both words. */
export function getWholeNameTerm(tokens: string[]): string {
  return `0name${tokens.join('')}`;
}

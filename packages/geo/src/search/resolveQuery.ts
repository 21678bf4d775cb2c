import type { AddressIndex } from './AddressIndex';
import type { ParsedToken } from './parseQuery';
import { findCorrections } from './spelling';
import { isHanToken, isNumberToken, listIndexTerms } from './tokenize';

export interface QueryToken extends ParsedToken {
  /** How much the token narrows the search. Leaving it unmatched lowers a score by this much. */
  weight: number;
  corrections: string[];
  completions: string[];
}

/** A parsed query, with what the index knows about its tokens. */
export interface Query {
  tokens: QueryToken[];
  termCounts: Map<string, number>;
}

const WEIGHTS = { optional: 0.5, genericHan: 1, han: 2.5, number: 5, postcode: 12, minWord: 2, maxWord: 8 };
const GENERIC_HAN_CHARACTERS = '路街道区市座第期站';
const MAX_COMPLETION_COUNT = 30;

/** Takes every token as it was typed. */
export function resolveQuery(index: AddressIndex, tokens: ParsedToken[]): Query {
  const termCounts = index.getTermCounts(listIndexTerms(tokens.map(({ text }) => text)));
  return {
    termCounts,
    tokens: tokens.map((token) => ({
      ...token,
      weight: getWeight(token, index.entryCount / (termCounts.get(token.text) ?? 1)),
      corrections: [],
      completions: [],
    })),
  };
}

/** Lets each word also match its corrections, and the last token its completions. */
export function addAlternatives(index: AddressIndex, query: Query, scope: 'unknown_words' | 'all_words'): Query {
  const tokens = query.tokens.map((token) => {
    const isCorrected = !token.isOptional && (scope === 'all_words' || !query.termCounts.has(token.text));
    return {
      ...token,
      corrections: isCorrected ? findCorrections(index, token.text) : [],
      completions: token.prefix === null ? [] : listCompletions(index, token.prefix),
    };
  });
  return { ...query, tokens };
}

function listCompletions(index: AddressIndex, prefix: string): string[] {
  // 12 may be the start of 12巷, but it is never taken for the start of the house number 123.
  const isShortNumber = /^\d{1,3}$/.test(prefix);
  return isShortNumber
    ? [...index.getTermCounts([...'段巷弄'].map((unit) => prefix + unit)).keys()]
    : index.listCompletions(prefix, MAX_COMPLETION_COUNT);
}

function getWeight({ text, isOptional }: ParsedToken, inverseFrequency: number): number {
  if (isOptional) {
    return WEIGHTS.optional;
  }
  if (isHanToken(text)) {
    return GENERIC_HAN_CHARACTERS.includes(text) ? WEIGHTS.genericHan : WEIGHTS.han;
  }
  if (isNumberToken(text)) {
    return /^\d{5,6}$/.test(text) ? WEIGHTS.postcode : WEIGHTS.number;
  }
  return Math.min(WEIGHTS.maxWord, Math.max(WEIGHTS.minWord, Math.log(inverseFrequency)));
}

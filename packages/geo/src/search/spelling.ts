import { expandAbbreviation } from './abbreviations';
import type { AddressIndex } from './AddressIndex';
import type { ParsedToken } from './parseQuery';
import { isWordToken } from './tokenize';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MIN_CORRECTED_LENGTH = 3;
const MAX_CORRECTED_LENGTH = 24;
const MIN_EXPANDED_LENGTH = 4;
const MAX_SPLIT_LENGTH = 16;
const MAX_RESPACED_VARIANT_COUNT = 3;
const MAX_HAN_COMPLETION_COUNT = 100;

/** Indexed terms that are one insertion, deletion, substitution or transposition away from `token`. */
export function findCorrections(index: AddressIndex, token: string): string[] {
  // A spreadsheet drops the leading zero of a postcode. Other digits are never corrected: they name another address.
  if (/^\d{5}$/.test(token)) {
    return [...index.getTermCounts([`0${token}`]).keys()];
  }
  if (!isWordToken(token) || token.length < MIN_CORRECTED_LENGTH || token.length > MAX_CORRECTED_LENGTH) {
    return [];
  }
  const edits = new Set<string>();
  for (let position = 0; position <= token.length; position++) {
    const head = token.slice(0, position);
    const tail = token.slice(position);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) {
      edits.add(head + letter + tail);
      edits.add(head + letter + tail.slice(1));
    }
  }
  // The index holds "gardens" as "garden". A short edit is not expanded, since it equals an abbreviation by chance.
  const terms = [...edits].map((edit) =>
    edit.length >= MIN_EXPANDED_LENGTH ? expandAbbreviation(edit).join(' ') : edit,
  );
  return [...index.getTermCounts(terms.filter((term) => term !== token)).keys()];
}

/** The Han characters that the index has between `previous` and `next`. */
export function findHanCorrections(index: AddressIndex, previous: string, next: string): string[] {
  const characters = index
    .listCompletions(previous, MAX_HAN_COMPLETION_COUNT)
    .map((term) => term.slice(previous.length));
  const knownTerms = index.getTermCounts(characters.map((character) => character + next));
  return characters.filter((character) => knownTerms.has(character + next));
}

/** The query with one space added or removed, where that gives indexed words: "Mongkok" and "Vivo City". */
export function listRespacedVariants(index: AddressIndex, tokens: ParsedToken[]): ParsedToken[][] {
  const replacements = tokens.flatMap(({ text, isOptional }, position) => {
    if (isOptional || !isWordToken(text)) {
      return [];
    }
    const nextText = tokens[position + 1]?.text;
    const joins = nextText && isWordToken(nextText) ? [{ position, tokenCount: 2, words: [text + nextText] }] : [];
    return [...joins, ...listSplits(text).map((words) => ({ position, tokenCount: 1, words }))];
  });
  const termCounts = index.getTermCounts([
    ...new Set([...tokens.map(({ text }) => text), ...replacements.flatMap(({ words }) => words)]),
  ]);
  const getRarestCount = (words: string[]): number => Math.min(...words.map((word) => termCounts.get(word) ?? 0));

  return replacements
    .filter(({ words }) => getRarestCount(words) > 0)
    .filter(
      ({ position, words }) => words.length === 1 || getRarestCount(words) > getRarestCount([tokens[position]!.text]),
    )
    .sort((a, b) => a.words.length - b.words.length || getRarestCount(b.words) - getRarestCount(a.words))
    .slice(0, MAX_RESPACED_VARIANT_COUNT)
    .map(({ position, tokenCount, words }) =>
      tokens.toSpliced(position, tokenCount, ...words.map((text) => ({ ...tokens[position]!, text, prefix: null }))),
    );
}

/** Every split into two or three parts of at least two letters. */
function listSplits(word: string): string[][] {
  const splits: string[][] = [];
  for (let first = 2; first <= word.length - 2 && word.length <= MAX_SPLIT_LENGTH; first++) {
    splits.push([word.slice(0, first), word.slice(first)]);
    for (let second = first + 2; second <= word.length - 2; second++) {
      splits.push([word.slice(0, first), word.slice(first, second), word.slice(second)]);
    }
  }
  return splits;
}

import type { AddressIndex } from './AddressIndex';
import type { Query, QueryToken } from './resolveQuery';
import { findHanCorrections } from './spelling';
import { getWholeNameTerm, isHanToken } from './tokenize';

/** An FTS5 expression, or null for one that is known to match nothing. */
export type FtsExpression = string | null;

/** A street or district name ends at one of these, so the next character probably starts another name. */
const HAN_NAME_SUFFIXES = '区市路街道';

/** This many terms match so few entries that a further, costly clause gains nothing. */
const SELECTIVE_CLAUSE_COUNT = 4;

/** Quoting keeps a token such as AND or NEAR from being read as syntax. Tokens hold only letters and digits. */
export function matchAnyTerm(terms: string[]): FtsExpression {
  return terms.length === 0 ? null : `(${[...new Set(terms)].map((term) => `"${term}"`).join(' OR ')})`;
}

export function matchAll(clauses: FtsExpression[]): FtsExpression {
  return clauses.length === 0 || clauses.includes(null) ? null : [...new Set(clauses)].join(' AND ');
}

/** Matches the entries that contain every token that `isIncluded` selects. */
export function matchTokens(query: Query, isIncluded: (token: QueryToken) => boolean): FtsExpression {
  const clauses = listClauses(query, isIncluded);
  const isSingleHanCharacter = query.tokens.length === 1 && clauses.length === 0;
  return isSingleHanCharacter ? matchAnyTerm(query.tokens[0]!.completions) : matchAll(clauses);
}

export function matchWholeName({ tokens }: Query): FtsExpression {
  const readings = [tokens, tokens.filter((token) => !token.isOptional)];
  return matchAnyTerm(readings.map((reading) => getWholeNameTerm(reading.map(({ text }) => text))));
}

/** For each required token, an expression that matches without it. */
export function listExpressionsWithoutOneToken(index: AddressIndex, query: Query): FtsExpression[] {
  return query.tokens.flatMap((omittedToken, position) => {
    if (omittedToken.isOptional) {
      return [];
    }
    const clauses = listClauses(query, (token) => token !== omittedToken && !token.isOptional);
    const [beforePrevious, previous, next] = [-2, -1, 1].map((offset) => query.tokens[position + offset]);
    // Without its second character, a Chinese name has no term for its first. Likely replacements restore one.
    const isSecondHanCharacter =
      isHanPair(previous, omittedToken) &&
      isHanPair(omittedToken, next) &&
      !continuesHanName(beforePrevious, previous!);
    if (!isSecondHanCharacter || clauses.includes(null) || clauses.length >= SELECTIVE_CLAUSE_COUNT) {
      return [matchAll(clauses)];
    }
    const replacements = findHanCorrections(index, previous!.text, next!.text);
    const leadingTerms = matchAnyTerm(replacements.map((character) => previous!.text + character));
    const trailingTerms = matchAnyTerm(replacements.map((character) => character + next!.text));
    return [matchAll([...clauses, leadingTerms, trailingTerms]), matchAll(clauses)];
  });
}

/** The longest runs of consecutive tokens that match an entry. They find an address amid other pasted text. */
export function listLongestMatchingRuns(index: AddressIndex, query: Query): FtsExpression[] {
  const clauses = listClauses(query, (token) => !token.isOptional);
  const hasMatch = (expression: FtsExpression): boolean =>
    expression !== null && index.findIds(expression, 1).length > 0;
  const expressions: FtsExpression[] = [];
  let end = 0;
  for (let start = 0; start < clauses.length; start++) {
    const previousEnd = Math.max(end, start);
    end = previousEnd;
    while (end < clauses.length && hasMatch(matchAll(clauses.slice(start, end + 1)))) {
      end++;
    }
    if (end > previousEnd) {
      expressions.push(matchAll(clauses.slice(start, end)));
    }
  }
  return expressions;
}

function listClauses({ tokens, termCounts }: Query, isIncluded: (token: QueryToken) => boolean): FtsExpression[] {
  const includedTokens = tokens.map((token) => (isIncluded(token) ? token : undefined));
  // pairTerms[i] joins token i to token i + 1.
  const pairTerms = includedTokens.map((token, position) => {
    const nextToken = includedTokens[position + 1];
    const endsName = isHanPair(includedTokens[position - 1], token) && HAN_NAME_SUFFIXES.includes(token!.text);
    return isHanPair(token, nextToken) && !endsName ? token!.text + nextToken!.text : undefined;
  });

  return includedTokens.flatMap((token, position): FtsExpression[] => {
    if (!token) {
      return [];
    }
    if (!isHanToken(token.text)) {
      const exactTerms = termCounts.has(token.text) ? [token.text] : [];
      return [matchAnyTerm([...exactTerms, ...token.corrections, ...token.completions])];
    }
    // An unknown pair spans two names, unless it leaves a character in no known pair: then that character is wrong.
    const ownPairs = [pairTerms[position - 1], pairTerms[position]].filter((term) => term !== undefined);
    if (ownPairs.length > 0 && !ownPairs.some((term) => termCounts.has(term))) {
      return [null];
    }
    const pairTerm = pairTerms[position];
    return pairTerm && termCounts.has(pairTerm) ? [matchAnyTerm([pairTerm])] : [];
  });
}

function isHanPair(first: QueryToken | undefined, second: QueryToken | undefined): boolean {
  return !!first && !!second && isHanToken(first.text) && isHanToken(second.text) && !second.isAfterSeparator;
}

function continuesHanName(first: QueryToken | undefined, second: QueryToken | undefined): boolean {
  return isHanPair(first, second) && !first!.isOptional && !HAN_NAME_SUFFIXES.includes(first!.text);
}

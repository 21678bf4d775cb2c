import type { Coordinate } from '@oriole/domain';
import type { AddressIndex } from './AddressIndex';
import {
  listExpressionsWithoutOneToken,
  listLongestMatchingRuns,
  matchAll,
  matchAnyTerm,
  matchTokens,
  matchWholeName,
  type FtsExpression,
} from './ftsExpressions';
import { COARSE_CELL_DEGREES, getCellTerm, listSurroundingCells } from './grid';
import type { ParsedToken } from './parseQuery';
import { addAlternatives, resolveQuery, type Query } from './resolveQuery';
import { scoreCandidate, type Match } from './scoreCandidate';
import { listRespacedVariants } from './spelling';

const CANDIDATE_LIMIT = 40;
const RELAXED_CANDIDATE_LIMIT = 12;

/** A match must explain most of the query, or have a whole field that weighs more than any single word. */
const MIN_MATCHED_SHARE = 0.6;
const MIN_WHOLE_FIELD_WEIGHT = 9;
const NEARLY_ALL_SHARE = 0.85;

/** Relaxes the query step by step, and stops at the first step that explains it. Most queries need only the first. */
export function findMatches(index: AddressIndex, tokens: ParsedToken[], near: Coordinate | null): Match[] {
  const matches = new MatchCollector(index, near);

  const exactQuery = resolveQuery(index, tokens);
  matches.add(exactQuery, [matchWholeName(exactQuery)], CANDIDATE_LIMIT);
  matches.addMatchesOfAllTokens(exactQuery);
  if (matches.has(isFullMatch)) {
    return matches.list();
  }

  const correctedQuery = addAlternatives(index, exactQuery, 'unknown_words');
  matches.addMatchesOfAllTokens(correctedQuery);
  if (matches.has(isFullMatch)) {
    return matches.list();
  }

  for (const variant of listRespacedVariants(index, tokens)) {
    matches.addMatchesOfAllTokens(resolveQuery(index, variant), 'respaced');
  }
  if (matches.has((match) => match.matchedShare === 1 && match.runCount <= 2)) {
    return matches.list();
  }

  // A typo may spell another indexed word.
  matches.addMatchesOfAllTokens(addAlternatives(index, exactQuery, 'all_words'));
  if (matches.has(isFullMatch)) {
    return matches.list();
  }

  matches.add(correctedQuery, listExpressionsWithoutOneToken(index, correctedQuery), RELAXED_CANDIDATE_LIMIT);
  if (!matches.has((match) => match.wholeFieldWeight > 0 || match.matchedShare >= NEARLY_ALL_SHARE)) {
    matches.add(correctedQuery, listLongestMatchingRuns(index, correctedQuery), RELAXED_CANDIDATE_LIMIT);
  }
  return matches.list();
}

function isFullMatch({ matchedShare, wholeFieldWeight }: Match): boolean {
  return matchedShare === 1 && wholeFieldWeight > 0;
}

class MatchCollector {
  private readonly matchesById = new Map<number, Match>();
  private readonly usedExpressions = new Set<FtsExpression>([null]);
  private readonly nearbyCells: FtsExpression;

  constructor(
    private readonly index: AddressIndex,
    near: Coordinate | null,
  ) {
    this.nearbyCells = near && matchAnyTerm(listSurroundingCells(near, COARSE_CELL_DEGREES).map(getCellTerm));
  }

  addMatchesOfAllTokens(query: Query, spacing: 'as_typed' | 'respaced' = 'as_typed'): void {
    const expressions = [matchTokens(query, () => true), matchTokens(query, (token) => !token.isOptional)];
    this.add(query, expressions, CANDIDATE_LIMIT, spacing);
  }

  add(query: Query, expressions: FtsExpression[], limit: number, spacing: 'as_typed' | 'respaced' = 'as_typed'): void {
    const ids = expressions
      .flatMap((expression) => this.findIds(expression, limit))
      .filter((id) => !this.matchesById.get(id)?.isExact);
    for (const candidate of ids.length > 0 ? this.index.getCandidates(ids) : []) {
      const match = scoreCandidate(query.tokens, candidate);
      const isPlausible = match.matchedShare >= MIN_MATCHED_SHARE || match.wholeFieldWeight >= MIN_WHOLE_FIELD_WEIGHT;
      if (isPlausible && match.score > (this.matchesById.get(candidate.id)?.score ?? -Infinity)) {
        this.matchesById.set(candidate.id, { ...match, isExact: match.isExact && spacing === 'as_typed' });
      }
    }
  }

  has(predicate: (match: Match) => boolean): boolean {
    return this.list().some(predicate);
  }

  list(): Match[] {
    return [...this.matchesById.values()];
  }

  private findIds(expression: FtsExpression, limit: number): number[] {
    if (this.usedExpressions.has(expression)) {
      return [];
    }
    this.usedExpressions.add(expression);
    const ids = this.index.findIds(expression!, limit);
    // When the limit cuts the list, the entries close to the user may be among those left out.
    const nearbyExpression = ids.length === limit ? matchAll([expression, this.nearbyCells]) : null;
    return nearbyExpression ? [...ids, ...this.index.findIds(nearbyExpression, limit)] : ids;
  }
}

import type { Candidate } from './AddressIndex';
import { alignTokens, type TokenRun } from './alignTokens';
import { decodeTokenFields, Field } from './entry';
import type { QueryToken } from './resolveQuery';

export interface Match {
  candidate: Candidate;
  /** Higher is better. It depends on the text only. */
  score: number;
  /** The share of the required tokens' weight that the entry matches, exactly or not. */
  matchedShare: number;
  /** True when the entry has every required token as it was typed. */
  isExact: boolean;
  /** The weight of the query tokens that spell out a whole name, address or postcode of the entry; else 0. */
  wholeFieldWeight: number;
  isNameMatched: boolean;
  runCount: number;
}

interface FieldMatch {
  coverage: number;
  weight: number;
  isWhole: boolean;
}

const RUN_PENALTY = 1.5;
const COVERAGE_BONUS = 5;
const WHOLE_FIELD_BONUS = 2;

/** "Bedok Avenue 3, Block 10" has two runs. With three, the house number and the street's number may be swapped. */
const MAX_WHOLE_FIELD_RUN_COUNT = 2;

export function scoreCandidate(queryTokens: QueryToken[], candidate: Candidate): Match {
  const fields = decodeTokenFields(candidate.tokens);
  const allRuns = alignTokens(queryTokens, fields);
  // A lone "Singapore" is the country at the end of an address, even if the building's name has that word too.
  const runs = allRuns.filter((run) => getRunTokens(queryTokens, run).some((token) => !token.isOptional));

  const similarities = queryTokens.map(() => 0);
  for (const run of runs) {
    similarities.splice(run.queryStart, run.similarities.length, ...run.similarities);
  }
  const requiredTokens = queryTokens.filter((token) => !token.isOptional);
  const matchedTokens = queryTokens.filter((token, position) => !token.isOptional && similarities[position]! > 0);
  const lostWeight = queryTokens.reduce(
    (sum, token, position) => sum + token.weight * (1 - similarities[position]!),
    0,
  );

  const fieldMatches = fields.slice(0, Field.CONTEXT).map((fieldTokens, field) => {
    const fieldRuns = runs.some((run) => run.field === field) ? allRuns.filter((run) => run.field === field) : [];
    return matchField(queryTokens, fieldTokens, fieldRuns);
  });
  const getCoverage = (...fieldIndexes: number[]): number =>
    Math.max(...fieldIndexes.map((field) => fieldMatches[field]!.coverage));
  const nameCoverage = getCoverage(Field.NAME, Field.NAME_ZH);
  const addressCoverage = getCoverage(Field.ADDRESS, Field.ADDRESS_ZH);
  const wholeFieldWeight = Math.max(...fieldMatches.map(({ isWhole, weight }) => (isWhole ? weight : 0)));
  const fieldBonus =
    COVERAGE_BONUS * Math.max(nameCoverage, addressCoverage, getCoverage(Field.POSTCODE)) +
    (wholeFieldWeight > 0 ? WHOLE_FIELD_BONUS : 0);

  return {
    candidate,
    score: fieldBonus - lostWeight - RUN_PENALTY * runs.length,
    matchedShare: sumWeights(matchedTokens) / sumWeights(requiredTokens),
    isExact: queryTokens.every((token, position) => token.isOptional || similarities[position] === 1),
    wholeFieldWeight,
    isNameMatched: nameCoverage > 0 && nameCoverage >= addressCoverage,
    runCount: runs.length,
  };
}

function matchField(queryTokens: QueryToken[], fieldTokens: string[], runs: TokenRun[]): FieldMatch {
  const tokens = runs.flatMap((run) => getRunTokens(queryTokens, run));
  // People leave out the article of "The Sail".
  const unmatchedCount = fieldTokens.length - tokens.length - Number(fieldTokens[0] === 'the');
  const coverage = tokens.length === 0 ? 0 : tokens.length / (tokens.length + Math.max(0, unmatchedCount));
  return { coverage, weight: sumWeights(tokens), isWhole: coverage === 1 && runs.length <= MAX_WHOLE_FIELD_RUN_COUNT };
}

function getRunTokens(queryTokens: QueryToken[], { queryStart, similarities }: TokenRun): QueryToken[] {
  return queryTokens.slice(queryStart, queryStart + similarities.length);
}

function sumWeights(tokens: QueryToken[]): number {
  return tokens.reduce((sum, token) => sum + token.weight, 0);
}

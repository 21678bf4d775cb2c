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
  /** True when the entry has every required token as it was typed, and its address's tokens in their order. */
  isExact: boolean;
  /** The weight of the query tokens that spell out a whole name, address or postcode of the entry; else 0. */
  wholeFieldWeight: number;
  isNameMatched: boolean;
  runCount: number;
}

interface RunSummary {
  field: number;
  tokenCount: number;
  requiredCount: number;
  exactRequiredCount: number;
  requiredWeight: number;
  similaritySum: number;
  /** The tokens' weights, each multiplied by its similarity. */
  earnedWeight: number;
}

interface FieldMatch {
  coverage: number;
  wholeWeight: number;
}

const RUN_PENALTY = 1.5;
const COVERAGE_BONUS = 5;
const WHOLE_FIELD_BONUS = 2;

/** A word that matches only the district earns this share of its weight. */
const CONTEXT_WEIGHT_SHARE = 0.7;

/** "Bedok Avenue 3, Block 10" has two runs. With three, the house number and the street's number may be swapped. */
const MAX_WHOLE_FIELD_RUN_COUNT = 2;

const NO_FIELD_MATCH: FieldMatch = { coverage: 0, wholeWeight: 0 };

export function scoreCandidate(queryTokens: QueryToken[], candidate: Candidate): Match {
  const fields = decodeTokenFields(candidate.tokens);
  const allRuns = alignTokens(queryTokens, fields).map((run) => summarizeRun(queryTokens, run));
  // A lone "Singapore" is the country at the end of an address, even if the building's name has that word too.
  const runs = allRuns.filter((run) => run.requiredCount > 0);
  const requiredTokens = queryTokens.filter((token) => !token.isOptional);

  const fieldMatches = fields.slice(0, Field.CONTEXT).map((fieldTokens, field) => {
    const isInField = (run: RunSummary): boolean => run.field === field;
    return runs.some(isInField) ? matchField(fieldTokens, allRuns.filter(isInField)) : NO_FIELD_MATCH;
  });
  const getCoverage = (field: number): number => fieldMatches[field]!.coverage;
  const nameCoverage = Math.max(getCoverage(Field.NAME), getCoverage(Field.NAME_ZH));
  const addressCoverage = Math.max(getCoverage(Field.ADDRESS), getCoverage(Field.ADDRESS_ZH));
  const wholeFieldWeight = Math.max(...fieldMatches.map(({ wholeWeight }) => wholeWeight));

  const fieldBonus =
    COVERAGE_BONUS * Math.max(nameCoverage, addressCoverage, getCoverage(Field.POSTCODE)) +
    (wholeFieldWeight > 0 ? WHOLE_FIELD_BONUS : 0);
  const lostWeight =
    sumBy(queryTokens, (token) => token.weight) -
    sumBy(runs, (run) => run.earnedWeight * (run.field >= Field.CONTEXT ? CONTEXT_WEIGHT_SHARE : 1));
  const isAddressScrambled = [Field.ADDRESS, Field.ADDRESS_ZH].some(
    (field) => runs.filter((run) => run.field === field).length > MAX_WHOLE_FIELD_RUN_COUNT,
  );
  const isEveryTokenMatched = sumBy(runs, (run) => run.requiredCount) === requiredTokens.length;

  return {
    candidate,
    score: fieldBonus - lostWeight - RUN_PENALTY * runs.length,
    matchedShare: isEveryTokenMatched
      ? 1
      : sumBy(runs, (run) => run.requiredWeight) / sumBy(requiredTokens, (token) => token.weight),
    isExact: sumBy(runs, (run) => run.exactRequiredCount) === requiredTokens.length && !isAddressScrambled,
    wholeFieldWeight,
    isNameMatched: nameCoverage > 0 && nameCoverage >= addressCoverage,
    runCount: runs.length,
  };
}

function summarizeRun(queryTokens: QueryToken[], { field, queryStart, similarities }: TokenRun): RunSummary {
  const summary = {
    field,
    tokenCount: similarities.length,
    requiredCount: 0,
    exactRequiredCount: 0,
    requiredWeight: 0,
    similaritySum: 0,
    earnedWeight: 0,
  };
  similarities.forEach((similarity, offset) => {
    const { isOptional, weight } = queryTokens[queryStart + offset]!;
    summary.similaritySum += similarity;
    summary.earnedWeight += weight * similarity;
    if (!isOptional) {
      summary.requiredCount++;
      summary.exactRequiredCount += Number(similarity === 1);
      summary.requiredWeight += weight;
    }
  });
  return summary;
}

function matchField(fieldTokens: string[], runs: RunSummary[]): FieldMatch {
  const matchedCount = sumBy(runs, (run) => run.tokenCount);
  // People leave out the article of "The Sail".
  const expectedCount = Math.max(matchedCount, fieldTokens.length - Number(fieldTokens[0] === 'the'));
  const isBareNumber = fieldTokens.length === 1 && /^\d{1,4}$/.test(fieldTokens[0]!);
  const isWhole = matchedCount === expectedCount && runs.length <= MAX_WHOLE_FIELD_RUN_COUNT && !isBareNumber;
  return {
    coverage: sumBy(runs, (run) => run.similaritySum) / expectedCount,
    wholeWeight: isWhole ? sumBy(runs, (run) => run.requiredWeight) : 0,
  };
}

function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

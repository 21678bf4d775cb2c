import type { QueryToken } from './resolveQuery';

/** Consecutive query tokens that match consecutive tokens of one field. */
export interface TokenRun {
  field: number;
  queryStart: number;
  fieldStart: number;
  /** One for each token: 1 for an exact match, and less for a completion or a correction. */
  similarities: number[];
}

const SIMILARITY = { exact: 1, minCompletion: 0.5, maxCompletion: 0.95, correction: 0.75, none: 0 };

/**
 * Pairs query tokens with an entry's tokens, longest run first (greedy string tiling). Parts may come in any order,
 * while the order within a part still tells "10 Bedok Avenue 3" from "3 Bedok Avenue 10".
 */
export function alignTokens(queryTokens: QueryToken[], fields: string[][]): TokenRun[] {
  const runs: TokenRun[] = [];
  const matchedCounts = fields.map(() => 0);
  let remainingRuns = listRuns(queryTokens, fields);

  // Between equally long runs, the field that is closer to being fully matched wins.
  const getPriority = ({ field, similarities }: TokenRun): number =>
    similarities.reduce((sum, similarity) => sum + similarity, 0) +
    (0.1 * (matchedCounts[field]! + similarities.length)) / fields[field]!.length -
    0.001 * field;

  while (remainingRuns.length > 0) {
    const bestRun = remainingRuns.reduce((best, run) => (getPriority(run) > getPriority(best) ? run : best));
    runs.push(bestRun);
    matchedCounts[bestRun.field]! += bestRun.similarities.length;
    remainingRuns = remainingRuns.map((run) => truncateRun(run, bestRun)).filter((run) => run.similarities.length > 0);
  }
  return runs;
}

/** The longest run from every matching pair of tokens, so the suffixes of a run are listed too. */
function listRuns(queryTokens: QueryToken[], fields: string[][]): TokenRun[] {
  const runs: TokenRun[] = [];
  fields.forEach((fieldTokens, field) => {
    for (let fieldStart = 0; fieldStart < fieldTokens.length; fieldStart++) {
      for (let queryStart = 0; queryStart < queryTokens.length; queryStart++) {
        let length = 0;
        while (getSimilarity(queryTokens[queryStart + length], fieldTokens[fieldStart + length]) > 0) {
          length++;
        }
        if (length > 0) {
          const tokens = queryTokens.slice(queryStart, queryStart + length);
          const similarities = tokens.map((token, offset) => getSimilarity(token, fieldTokens[fieldStart + offset]));
          runs.push({ field, queryStart, fieldStart, similarities });
        }
      }
    }
  });
  return runs;
}

/** Cuts `run` before its first token that `takenRun` uses. */
function truncateRun(run: TokenRun, takenRun: TokenRun): TokenRun {
  const isTaken = (position: number, takenStart: number): boolean =>
    position >= takenStart && position < takenStart + takenRun.similarities.length;
  const length = run.similarities.findIndex(
    (_, offset) =>
      isTaken(run.queryStart + offset, takenRun.queryStart) ||
      (run.field === takenRun.field && isTaken(run.fieldStart + offset, takenRun.fieldStart)),
  );
  return length === -1 ? run : { ...run, similarities: run.similarities.slice(0, length) };
}

function getSimilarity(queryToken: QueryToken | undefined, fieldToken: string | undefined): number {
  if (queryToken === undefined || fieldToken === undefined) {
    return SIMILARITY.none;
  }
  if (queryToken.text === fieldToken) {
    return SIMILARITY.exact;
  }
  if (queryToken.completions.includes(fieldToken)) {
    const typedShare = queryToken.prefix!.length / fieldToken.length;
    return SIMILARITY.minCompletion + (SIMILARITY.maxCompletion - SIMILARITY.minCompletion) * typedShare;
  }
  return queryToken.corrections.includes(fieldToken) ? SIMILARITY.correction : SIMILARITY.none;
}

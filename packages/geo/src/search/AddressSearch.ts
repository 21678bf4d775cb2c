import { getDistanceM, type AddressMatch, type Coordinate } from '@oriole/domain';
import type { AddressQuery } from '../dataset/marketDataset';
import type { AddressIndex } from './AddressIndex';
import { decodeTokenFields, EntryKind, Field, formatEntry } from './entry';
import { findMatches } from './findMatches';
import { createQueryParser, type ParsedToken } from './parseQuery';
import type { Match } from './scoreCandidate';

const MAX_RESULT_COUNT = 8;

/** A result that scores this much below the best is noise. */
const MAX_SCORE_GAP = 10;

const PROMINENCE_BONUS = 0.5;
const MAX_PROXIMITY_BONUS = 3;
const HALF_PROXIMITY_BONUS_DISTANCE_M = 2000;

/** Two records of one building may be this far apart. */
const SAME_SITE_DISTANCE_M = 120;
const SAME_LANDMARK_DISTANCE_M = 400;

export class AddressSearch {
  private readonly parseQuery: (query: string) => ParsedToken[];

  constructor(
    private readonly index: AddressIndex,
    cityNames: string[],
  ) {
    this.parseQuery = createQueryParser(cityNames);
  }

  search({ query, near, language }: AddressQuery): AddressMatch[] {
    const matches = rankMatches(findMatches(this.index, this.parseQuery(query), near), near);
    return selectDistinctMatches(matches).map((match, rank) => ({
      ...formatEntry(this.index.getEntry(match.candidate.id), language, match.isNameMatched),
      isCertain: rank === 0 && isCertain(match, matches),
    }));
  }
}

function rankMatches(matches: Match[], near: Coordinate | null): Match[] {
  const minScore = Math.max(...matches.map(({ score }) => score)) - MAX_SCORE_GAP;
  return matches
    .filter(({ score }) => score >= minScore)
    .map((match) => {
      const distanceM = near ? getDistanceM(near, match.candidate) : Infinity;
      const proximityBonus = MAX_PROXIMITY_BONUS / (1 + distanceM / HALF_PROXIMITY_BONUS_DISTANCE_M);
      return { match, rankScore: match.score + PROMINENCE_BONUS * match.candidate.prominence + proximityBonus };
    })
    .sort((a, b) => b.rankScore - a.rankScore || a.match.candidate.id - b.match.candidate.id)
    .map(({ match }) => match);
}

/** One address has a row for each of its names. It is listed once, unless the query asks for those names. */
function selectDistinctMatches(matches: Match[]): Match[] {
  const selected: Match[] = [];
  for (const match of matches) {
    const isDuplicate = selected.some(
      (other) => isSameSite(match, other) && (!match.isNameMatched || getNameKey(match) === getNameKey(other)),
    );
    if (!isDuplicate) {
      selected.push(match);
    }
    if (selected.length === MAX_RESULT_COUNT) {
      break;
    }
  }
  return selected;
}

function isCertain(match: Match, allMatches: Match[]): boolean {
  const { kind } = match.candidate;
  const isWholeAndExact = ({ isExact, wholeFieldWeight }: Match): boolean => isExact && wholeFieldWeight > 0;
  const rivals = allMatches.filter(
    (other) =>
      (isWholeAndExact(other) && other.runCount === match.runCount) ||
      (other.isExact && other.runCount < match.runCount),
  );
  return (
    (kind === EntryKind.ADDRESS || kind === EntryKind.PLACE) &&
    isWholeAndExact(match) &&
    rivals.every((rival) => isSameSite(match, rival))
  );
}

/** True for two close entries, unless they have different addresses of their own. */
function isSameSite(first: Match, second: Match): boolean {
  const isOneLandmark =
    first.candidate.prominence + second.candidate.prominence > 0 && getNameKey(first) === getNameKey(second);
  const maxDistanceM = isOneLandmark ? SAME_LANDMARK_DISTANCE_M : SAME_SITE_DISTANCE_M;
  if (getDistanceM(first.candidate, second.candidate) > maxDistanceM) {
    return false;
  }
  const hasOwnAddresses = [first, second].every(({ candidate }) => candidate.kind === EntryKind.ADDRESS);
  return !hasOwnAddresses || getAddressKey(first) === getAddressKey(second);
}

function getNameKey({ candidate }: Match): string {
  const fields = decodeTokenFields(candidate.tokens);
  return fields[Field.NAME]!.join('') || fields[Field.NAME_ZH]!.join('');
}

function getAddressKey(match: Match): string {
  const fields = decodeTokenFields(match.candidate.tokens);
  return fields[Field.ADDRESS]!.join(' ') || fields[Field.ADDRESS_ZH]!.join(' ') || getNameKey(match);
}

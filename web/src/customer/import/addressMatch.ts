import type { AddressMatch, Place } from '@oriole/domain';

export type MatchState =
  | { status: 'missing' | 'searching' | 'no_match' }
  | { status: 'failed'; error: unknown; retry: () => unknown }
  | { status: 'certain'; place: Place }
  /** `place` stays null until the customer chooses a candidate. */
  | { status: 'uncertain'; candidates: Place[]; place: Place | null };

/** Only a match that the server calls certain is accepted without the customer's choice. */
export function resolveMatch(results: AddressMatch[], chosenIndex: number | null): MatchState {
  const [bestResult] = results;
  if (!bestResult) {
    return { status: 'no_match' };
  }
  if (bestResult.isCertain) {
    return { status: 'certain', place: bestResult };
  }
  return {
    status: 'uncertain',
    candidates: results,
    place: chosenIndex === null ? null : (results[chosenIndex] ?? null),
  };
}

export function getMatchedPlace(match: MatchState): Place | null {
  return 'place' in match ? match.place : null;
}

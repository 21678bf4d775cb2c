import { isDeepStrictEqual } from 'node:util';
import {
  countFreeOfferSlots,
  getNextRoundAt,
  getSearchRadiusM,
  type EpochMs,
  type Job,
  type Market,
  type MatchingState,
} from '@oriole/domain';
import { runInTransaction, type ServerContext } from '../core';
import { findCandidates } from './findCandidates';
import { getMatchingStates, saveMatchingState } from './matchingStore';
import { filterOfferableDrivers, listDriverReferences } from './offerableDrivers';
import { sendOffers } from './sendOffers';

export interface MatchingRound extends Job {
  market: Market;
  state: MatchingState;
}

/** Searches without locks, then sends the offers in one transaction. Returns the stored state afterwards. */
export async function runMatchingRound(
  context: ServerContext,
  round: MatchingRound,
  startedAt: EpochMs,
): Promise<MatchingState | null> {
  const { order, state } = round;
  const { pickupPosition: pickup, matchingStartedAt } = order;
  if (pickup === null || matchingStartedAt === null) {
    throw new Error(`order ${order.id} with state ${order.state} has no pickupPosition or matchingStartedAt`);
  }
  const slotCount = countFreeOfferSlots(state);
  const search = { ...round, pickup, radiusM: getSearchRadiusM(startedAt - matchingStartedAt), now: startedAt };
  const candidates = slotCount > 0 ? (await findCandidates(context, search)).slice(0, slotCount) : [];

  return runInTransaction(context, async (context) => {
    const [stateSnapshot, ...driverSnapshots] = await context.transaction.getAll(
      getMatchingStates(context).doc(order.id),
      ...listDriverReferences(context, candidates),
    );
    const storedState = (stateSnapshot?.data() as MatchingState | undefined) ?? null;
    // Every accept, decline, cancellation and other round writes the state, and makes this search obsolete.
    if (!isDeepStrictEqual(storedState, state)) {
      return storedState;
    }
    const now = Math.max(startedAt, context.clock.now());
    const offerableCandidates = filterOfferableDrivers(candidates, driverSnapshots, round);
    // When another order took a candidate during the search, the round stays due and searches again.
    const isComplete = offerableCandidates.length === candidates.length;
    const nextRoundAt = isComplete ? getNextRoundAt(matchingStartedAt, now) : state.nextRoundAt;
    return saveMatchingState(context, { ...sendOffers(context, round, offerableCandidates, now), nextRoundAt });
  });
}

import { SECOND_MS, type EpochMs } from '../common/time';
import { MATCHING_ROUND_INTERVAL_MS, MATCHING_TIMEOUT_MS } from './matchingPolicy';

export const MAX_PENDING_OFFER_COUNT = 3;

/** A driver who let an offer expire can get the order again this long after the expiry. */
export const REOFFER_DELAY_MS = 60 * SECOND_MS;

export interface PendingOffer {
  offerId: string;
  driverId: string;
  expiresAt: EpochMs;
}

/** The server's record of one active order's offers. It outlives a matching attempt, so exclusions are permanent. */
export interface MatchingState {
  orderId: string;
  /** The result of `getMatchingDueAt`, stored so that overdue orders can be queried. */
  dueAt: EpochMs | null;
  /** When the next round, or the first round of a scheduled order, is due. Null while a driver holds the order. */
  nextRoundAt: EpochMs | null;
  pendingOffers: PendingOffer[];
  /** The number of offers ever sent, which makes the next offer id. */
  offerCount: number;
  /** Drivers who declined the order, released it, or were taken off it by staff. */
  excludedDriverIds: string[];
  expiredAtByDriverId: Record<string, EpochMs>;
}

export function createMatchingState(orderId: string, firstRoundAt: EpochMs): MatchingState {
  return {
    orderId,
    dueAt: firstRoundAt,
    nextRoundAt: firstRoundAt,
    pendingOffers: [],
    offerCount: 0,
    excludedDriverIds: [],
    expiredAtByDriverId: {},
  };
}

export function hasMatchingTimedOut(matchingStartedAt: EpochMs, now: EpochMs): boolean {
  return now >= matchingStartedAt + MATCHING_TIMEOUT_MS;
}

/** Rounds keep to a grid from `matchingStartedAt`, so a late task delays neither later rounds nor the timeout. */
export function getNextRoundAt(matchingStartedAt: EpochMs, now: EpochMs): EpochMs {
  const elapsedRoundCount = Math.floor((now - matchingStartedAt) / MATCHING_ROUND_INTERVAL_MS);
  return matchingStartedAt + Math.min((elapsedRoundCount + 1) * MATCHING_ROUND_INTERVAL_MS, MATCHING_TIMEOUT_MS);
}

/** When the server must next act on the order: the earlier of the next round and the next offer expiry. */
export function getMatchingDueAt({ nextRoundAt, pendingOffers }: MatchingState): EpochMs | null {
  return nextRoundAt === null ? null : Math.min(nextRoundAt, ...pendingOffers.map(({ expiresAt }) => expiresAt));
}

export function countFreeOfferSlots({ pendingOffers }: MatchingState): number {
  return MAX_PENDING_OFFER_COUNT - pendingOffers.length;
}

/** Moves the offers whose `expiresAt` has passed from `pendingOffers` to the history. */
export function expireDueOffers(
  state: MatchingState,
  now: EpochMs,
): { state: MatchingState; expiredOffers: PendingOffer[] } {
  const expiredOffers = state.pendingOffers.filter(({ expiresAt }) => expiresAt <= now);
  const expiries = Object.fromEntries(expiredOffers.map(({ driverId, expiresAt }) => [driverId, expiresAt]));
  return {
    expiredOffers,
    state: {
      ...state,
      pendingOffers: state.pendingOffers.filter(({ expiresAt }) => expiresAt > now),
      expiredAtByDriverId: { ...state.expiredAtByDriverId, ...expiries },
    },
  };
}

/** Drops the driver's pending offer, and makes a round due at once to fill the slot. */
export function freeOfferSlot(state: MatchingState, driverId: string, now: EpochMs): MatchingState {
  const pendingOffers = state.pendingOffers.filter((offer) => offer.driverId !== driverId);
  return { ...state, pendingOffers, nextRoundAt: now };
}

/** Frees the driver's slot, and keeps the order from that driver permanently. */
export function excludeDriver(state: MatchingState, driverId: string, now: EpochMs): MatchingState {
  return { ...freeOfferSlot(state, driverId, now), excludedDriverIds: [...state.excludedDriverIds, driverId] };
}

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
  /** When the server must next act on the order. Null while a driver holds it. */
  dueAt: EpochMs | null;
  /** When the next round, or the first round of a scheduled order, is due. */
  nextRoundAt: EpochMs;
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

/** The earlier of the next round and the next offer expiry. */
export function getMatchingDueAt({ nextRoundAt, pendingOffers }: MatchingState): EpochMs {
  return Math.min(nextRoundAt, ...pendingOffers.map(({ expiresAt }) => expiresAt));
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

/** Frees the driver's slot, and keeps the order from that driver for good. */
export function excludeDriver(state: MatchingState, driverId: string): MatchingState {
  return {
    ...state,
    pendingOffers: state.pendingOffers.filter((offer) => offer.driverId !== driverId),
    excludedDriverIds: [...state.excludedDriverIds, driverId],
  };
}

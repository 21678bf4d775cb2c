import {
  DomainError,
  getMatchingDueAt,
  type MatchingState,
  type Offer,
  type OfferResult,
  type PendingOffer,
} from '@oriole/domain';
import { getCollection, requireData, type Collection, type ServerContext, type TransactionContext } from '../core';

/** `offerLocks/{driverId}`. It exists exactly while the driver has a pending offer, which limits a driver to one. */
export interface OfferLock {
  offerId: string;
}

/** `matchingStates/{orderId}`, from placement until the order ends. No client can read it. */
export function getMatchingStates({ firestore }: ServerContext): Collection<MatchingState> {
  return getCollection(firestore, 'matchingStates');
}

export function getOfferLocks({ firestore }: ServerContext): Collection<OfferLock> {
  return getCollection(firestore, 'offerLocks');
}

/** Null once the order has ended. */
export async function readMatchingState(context: TransactionContext, orderId: string): Promise<MatchingState | null> {
  return (await context.transaction.get(getMatchingStates(context).doc(orderId))).data() ?? null;
}

export async function requireMatchingState(context: TransactionContext, orderId: string): Promise<MatchingState> {
  return requireData(await context.transaction.get(getMatchingStates(context).doc(orderId)));
}

/** Stores the state with the `dueAt` that follows from it, and returns what it stored. */
export function saveMatchingState(context: TransactionContext, state: MatchingState): MatchingState {
  const storedState = { ...state, dueAt: getMatchingDueAt(state) };
  context.transaction.set(getMatchingStates(context).doc(state.orderId), storedState);
  return storedState;
}

export function deleteMatchingState(context: TransactionContext, orderId: string): void {
  context.transaction.delete(getMatchingStates(context).doc(orderId));
}

export async function readDriverOffer(
  { transaction, collections }: TransactionContext,
  offerId: string,
  driverId: string,
): Promise<Offer> {
  const offer = requireData(await transaction.get(collections.offers.doc(offerId)));
  if (offer.driverId !== driverId) {
    throw new DomainError('permission_denied', `offer ${offerId} does not belong to driver ${driverId}`);
  }
  return offer;
}

/** Gives pending offers their result and unlocks their drivers. The caller removes them from the matching state. */
export function closeOffers(
  context: TransactionContext,
  offers: readonly Pick<PendingOffer, 'offerId' | 'driverId'>[],
  result: Exclude<OfferResult, 'pending'>,
): void {
  for (const { offerId, driverId } of offers) {
    context.transaction.update(context.collections.offers.doc(offerId), { result });
    context.transaction.delete(getOfferLocks(context).doc(driverId));
  }
}

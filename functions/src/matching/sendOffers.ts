import {
  calculateDriverEarning,
  DAY_MS,
  OFFER_LIFETIME_MS,
  type Candidate,
  type EpochMs,
  type MatchingState,
  type Offer,
} from '@oriole/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { TransactionContext } from '../core';
import { notifyUser } from '../notifications/notifyUser';
import type { MatchingRound } from './matchingRound';
import { getOfferLocks } from './matchingStore';

const OFFER_RETENTION_MS = 30 * DAY_MS;

/** Names each field, so that no contact detail can reach a driver who has not accepted. */
function buildOffer(id: string, round: MatchingRound, { driverId, approach }: Candidate, now: EpochMs): Offer {
  const { order, stops, market } = round;
  return {
    id,
    orderId: order.id,
    driverId,
    matchingAttempt: order.matchingAttempt,
    sentAt: now,
    expiresAt: now + OFFER_LIFETIME_MS,
    result: 'pending',
    earning: calculateDriverEarning(order.fareSubtotal, market),
    purchaseBudget: order.purchaseRequest?.budget ?? null,
    stops: stops.map(({ title, address, lat, lng, leg }) => ({ title, address, lat, lng, leg: leg ?? approach })),
    marketId: order.marketId,
    vehicleName: order.vehicleName,
    vehicleClass: order.vehicleClass,
    category: order.category,
    addOns: order.addOns,
    podRequired: order.podRequired,
    paymentMethod: order.paymentMethod,
    fareSubtotal: order.fareSubtotal,
    total: order.total,
    codAmount: order.codAmount,
    hours: order.hours,
    scheduledAt: order.scheduledAt,
    distanceM: order.distanceM,
    durationS: order.durationS,
  };
}

/** Offers the order to `candidates`, whom this transaction has found offerable. Returns the new state. */
export function sendOffers(
  context: TransactionContext,
  round: MatchingRound,
  candidates: readonly Candidate[],
  now: EpochMs,
): MatchingState {
  const { transaction, collections } = context;
  const { order, state } = round;
  const offers = candidates.map((candidate, offerIndex) =>
    buildOffer(`${order.id}-${state.offerCount + offerIndex}`, round, candidate, now),
  );
  for (const offer of offers) {
    const deleteAt = Timestamp.fromMillis(now + OFFER_RETENTION_MS);
    transaction.create(collections.offers.doc(offer.id), { ...offer, deleteAt });
    transaction.set(getOfferLocks(context).doc(offer.driverId), { offerId: offer.id });
    notifyUser(context, offer.driverId, { type: 'new_offer', order, createdAt: now });
  }
  const sentOffers = offers.map(({ id, driverId, expiresAt }) => ({ offerId: id, driverId, expiresAt }));
  return {
    ...state,
    offerCount: state.offerCount + offers.length,
    pendingOffers: [...state.pendingOffers, ...sentOffers],
  };
}

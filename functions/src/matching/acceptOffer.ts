import {
  DomainError,
  estimateStopArrivals,
  findAssignmentRefusal,
  SECOND_MS,
  throwIfRefused,
  type CallableOutput,
  type EpochMs,
  type Offer,
  type Order,
  type Refusal,
  type Stop,
  type User,
} from '@oriole/domain';
import {
  awaitReads,
  readMarket,
  runInTransaction,
  type CallableRequest,
  type ServerContext,
  type TransactionContext,
} from '../core';
import { assignDriver, readDriver } from '../jobs/driverAssignment';
import { notifyUser } from '../notifications/notifyUser';
import { readJob, recordEvent, saveStop, updateOrder } from '../orders/orderStore';
import { closeOffers, readDriverOffer, requireMatchingState, saveMatchingState } from './matchingStore';

function findOfferRefusal({ id, result, expiresAt }: Offer, now: EpochMs): Refusal | null {
  if (result === 'withdrawn') {
    return { code: 'offer_taken', message: `offer ${id} was withdrawn` };
  }
  if (result !== 'pending' || now >= expiresAt) {
    return { code: 'offer_expired', message: `offer ${id} has result ${result} and expiresAt ${expiresAt}` };
  }
  return null;
}

/** Adds the driver's approach to the pickup, and plans every arrival from it. */
function planAcceptedStops(order: Order, stops: Stop[], offer: Offer, now: EpochMs): Stop[] {
  const routedStops = stops.map((stop) => ({ ...stop, leg: stop.leg ?? offer.stops[stop.seq]?.leg ?? null }));
  const arrivals = estimateStopArrivals(order, routedStops, null, now);
  return routedStops.map((stop) => ({ ...stop, plannedArrivalAt: arrivals[stop.seq] ?? stop.plannedArrivalAt }));
}

async function assignOrder(context: TransactionContext, offer: Offer, user: User): Promise<void> {
  const [{ order, stops }, state, driver, market] = await awaitReads([
    readJob(context, offer.orderId),
    requireMatchingState(context, offer.orderId),
    readDriver(context, user.id),
    readMarket(context, offer.marketId),
  ]);
  if (order.state !== 'matching') {
    throw new DomainError('offer_taken', `order ${order.id} has state ${order.state}`);
  }
  throwIfRefused(findAssignmentRefusal(driver, order, market));
  const now = context.clock.now();

  const losingOffers = state.pendingOffers.filter(({ offerId }) => offerId !== offer.id);
  closeOffers(context, [{ offerId: offer.id, driverId: user.id }], 'accepted');
  closeOffers(context, losingOffers, 'withdrawn');
  saveMatchingState(context, { ...state, pendingOffers: [], nextRoundAt: null });
  const assignedOrder = updateOrder(context, order, {
    state: 'assigned',
    driverId: user.id,
    driver: { name: user.name, plate: driver.plate, rating: driver.rating, phone: user.phone },
    driverEarning: offer.earning,
    assignedAt: now,
    matchDurationS: order.matchDurationS ?? Math.round((now - (order.matchingStartedAt ?? now)) / SECOND_MS),
  });
  planAcceptedStops(assignedOrder, stops, offer, now).forEach((stop) => saveStop(context, stop));
  assignDriver(context, driver, order);
  recordEvent(context, order.id, { id: offer.id, type: 'assigned', actorId: user.id, receivedAt: now });
  notifyUser(context, order.customerId, { type: 'driver_assigned', order, createdAt: now });
}

export function acceptOffer(
  context: ServerContext,
  { input, user }: CallableRequest<'acceptOffer'>,
): Promise<CallableOutput<'acceptOffer'>> {
  // A retry after contention must not turn an accept that arrived in time into an expired one.
  const receivedAt = context.clock.now();
  return runInTransaction(context, async (context) => {
    const offer = await readDriverOffer(context, input.offerId, user.id);
    if (offer.result !== 'accepted') {
      throwIfRefused(findOfferRefusal(offer, receivedAt));
      await assignOrder(context, offer, user);
    }
    return { orderId: offer.orderId };
  });
}

import {
  calculateFare,
  DomainError,
  fitsDeliveryPromise,
  getStopId,
  listSelectedAddOnIds,
  planStopArrivals,
  SCHEDULED_MATCHING_LEAD_MS,
  sumCodAmounts,
  summarizeStops,
  type Booking,
  type EpochMs,
  type Job,
  type MarketCatalog,
  type Order,
  type PromoTerms,
  type Route,
  type Stop,
  type User,
} from '@oriole/domain';
import { deriveShortReference } from '../core';

const REFERENCE_PREFIX = 'OR-';
const REFERENCE_LENGTH = REFERENCE_PREFIX.length + 8;

/** A booking that `findBookingRefusal` has accepted, with everything that prices it. */
export interface Placement {
  orderId: string;
  booking: Booking;
  customer: User;
  catalog: MarketCatalog;
  route: Route;
  now: EpochMs;
}

export function getFirstRoundAt({ booking: { scheduledAt }, now }: Placement): EpochMs {
  return scheduledAt === null ? now : scheduledAt - SCHEDULED_MATCHING_LEAD_MS;
}

function buildStops({ orderId, booking, route, now }: Placement): Stop[] {
  const arrivals = planStopArrivals(booking, route, now);
  return booking.stops.map((stop, seq) => ({
    ...stop,
    id: getStopId(orderId, seq),
    orderId,
    seq,
    kind: seq === 0 ? 'pickup' : 'dropoff',
    leg: route.legs[seq - 1] ?? null,
    plannedArrivalAt: arrivals[seq] ?? now,
    arrivedAt: null,
    doneAt: null,
    failure: null,
  }));
}

/** Builds the documents of a new order. An immediate order starts in `matching`, a scheduled one in `draft`. */
export function buildOrder(placement: Placement, promo: PromoTerms | null): Job {
  const { orderId, booking, customer, catalog, route, now } = placement;
  const { stops: bookingStops, ...bookingFields } = booking;
  const [pickup, ...dropoffs] = bookingStops;
  const vehicleType = catalog.vehicleTypes.find(({ id }) => id === booking.vehicleTypeId);
  if (!pickup || !vehicleType) {
    throw new DomainError('invalid_input', `booking has no pickup, or no vehicle type ${booking.vehicleTypeId}`);
  }
  const addOnIds = listSelectedAddOnIds(booking);
  const fare = calculateFare({
    market: catalog.market,
    vehicleType,
    distanceM: route.distanceM,
    dropoffCount: dropoffs.length,
    selectedAddOns: addOnIds.flatMap((addOnId) => catalog.addOns.filter(({ id }) => id === addOnId)),
    hours: booking.hours,
    promo,
  });
  const stops = buildStops(placement);
  const isImmediate = booking.scheduledAt === null;
  const order: Order = {
    ...bookingFields,
    ...fare,
    id: orderId,
    reference: deriveShortReference(REFERENCE_PREFIX, orderId).slice(0, REFERENCE_LENGTH),
    promoCode: promo?.code ?? null,
    customerId: customer.id,
    customerName: customer.name,
    driverId: null,
    driver: null,
    driverEarning: null,
    vehicleName: vehicleType.name,
    vehicleClass: vehicleType.vehicleClass,
    state: isImmediate ? 'matching' : 'draft',
    addOns: addOnIds,
    currency: catalog.market.currency,
    distanceM: route.distanceM,
    durationS: route.durationS,
    codAmount: sumCodAmounts(bookingStops),
    stopSummaries: summarizeStops(stops),
    pickupPosition: { lat: pickup.lat, lng: pickup.lng },
    purchase: null,
    refundedAmount: 0,
    fitsDeliveryPromise: fitsDeliveryPromise(booking, route, now),
    isWithinPromise: false,
    alerts: [],
    ratingStars: null,
    matchingAttempt: isImmediate ? 1 : 0,
    matchingStartedAt: isImmediate ? now : null,
    matchDurationS: null,
    createdAt: now,
    assignedAt: null,
    pickedUpAt: null,
    endedAt: null,
    cancelledBy: null,
    cancelReason: null,
  };
  return { order, stops };
}

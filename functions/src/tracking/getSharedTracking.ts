import {
  DomainError,
  estimateStopArrivals,
  findCurrentStop,
  getDistanceM,
  HOUR_MS,
  isActiveState,
  type CallableOutput,
  type Coordinate,
  type Job,
  type Order,
  type SharedTracking,
  type SharedTrackingStatus,
  type Stop,
} from '@oriole/domain';
import { readMarket, requireData, type CallableRequest, type ServerContext } from '../core';
import { ENDED_EVENT_ID, fetchStops, isCustomerErased } from '../orders/orderStore';
import { getTrackingLinks } from './trackingLinks';

/** Long enough for the recipient to see how the order ended. */
const LINK_LIFETIME_AFTER_END_MS = HOUR_MS;

/** Closer than this to the previous drop-off, the driver's position would reveal that address. */
const PREVIOUS_STOP_PRIVACY_RADIUS_M = 200;

type DriverPosition = SharedTracking['driverPosition'];

function getTrackingStatus({ state }: Order, stop: Stop): SharedTrackingStatus {
  if (stop.doneAt !== null) {
    return stop.failure ? 'failed' : 'delivered';
  }
  switch (state) {
    case 'draft':
      return 'scheduled';
    case 'matching':
      return 'finding_driver';
    case 'assigned':
    case 'at_pickup':
      return 'picking_up';
    case 'in_transit':
      return stop.arrivedAt === null ? 'on_the_way' : 'arrived';
    default:
      return 'cancelled';
  }
}

function canShowPosition({ stops }: Job, stop: Stop, position: Coordinate): boolean {
  const previousStop = stops[stop.seq - 1];
  const isNearOtherDropoff =
    previousStop?.kind === 'dropoff' && getDistanceM(previousStop, position) < PREVIOUS_STOP_PRIVACY_RADIUS_M;
  return findCurrentStop(stops) === stop && !isNearOtherDropoff;
}

async function readDriverPosition({ collections }: ServerContext, { driverId }: Order): Promise<DriverPosition> {
  const location = driverId === null ? undefined : (await collections.driverLocations.doc(driverId).get()).data();
  const { lastLat: lat, lastLng: lng, heading = null, lastSeenAt } = location ?? {};
  if (lat === undefined || lng === undefined || !lastSeenAt) {
    return null;
  }
  return { lat, lng, heading, lastSeenAt: lastSeenAt.toMillis() };
}

async function hasLinkExpired({ collections, clock }: ServerContext, order: Order): Promise<boolean> {
  if (isActiveState(order.state)) {
    return false;
  }
  // `endedAt` can be a phone's timestamp, so the lifetime counts from when the server learned of the end.
  const endedEvent = (await collections.orderEvents(order.id).doc(ENDED_EVENT_ID).get()).data();
  return isCustomerErased(order) || clock.now() - (endedEvent?.receivedAt ?? 0) >= LINK_LIFETIME_AFTER_END_MS;
}

export async function getSharedTracking(
  context: ServerContext,
  { input }: CallableRequest<'getSharedTracking'>,
): Promise<CallableOutput<'getSharedTracking'>> {
  const { collections, clock } = context;
  const link = (await getTrackingLinks(context).doc(input.token).get()).data();
  if (!link) {
    throw new DomainError('tracking_link_expired', 'token matches no tracking link');
  }
  const order = requireData(await collections.orders.doc(link.orderId).get());
  const stops = await fetchStops(context, order);
  const stop = stops[link.stopSeq];
  if (!stop || (await hasLinkExpired(context, order))) {
    throw new DomainError('tracking_link_expired', `order ${order.id} has ended`);
  }
  const isAwaited = isActiveState(order.state) && stop.doneAt === null;
  const [market, position] = await Promise.all([
    readMarket(context, order.marketId),
    isAwaited ? readDriverPosition(context, order) : null,
  ]);
  const now = clock.now();
  return {
    reference: order.reference,
    market,
    status: getTrackingStatus(order, stop),
    senderName: order.customerName,
    destination: { lat: stop.lat, lng: stop.lng, title: stop.title, address: stop.address },
    codAmount: stop.codAmount,
    vehicleName: order.vehicleName,
    vehicleClass: order.vehicleClass,
    driver: order.driver && { name: order.driver.name, plate: order.driver.plate, rating: order.driver.rating },
    driverPosition: position && canShowPosition({ order, stops }, stop, position) ? position : null,
    estimatedArrivalAt: isAwaited ? (estimateStopArrivals(order, stops, position, now)[stop.seq] ?? null) : null,
    doneAt: stop.doneAt,
    serverTime: now,
  };
}

import { randomUUID } from 'node:crypto';
import {
  calculateDriverEarning,
  DAY_MS,
  DomainError,
  getPlateKey,
  MINUTE_MS,
  summarizeStops,
  type Coordinate,
  type Driver,
  type Job,
  type MarketCatalog,
  type Order,
  type OrderState,
  type Place,
  type User,
} from '@oriole/domain';
import { Timestamp, type BulkWriter } from 'firebase-admin/firestore';
import { readMarketCatalog } from '../../functions/src/core/marketCatalog';
import { buildOrder } from '../../functions/src/orders/buildOrder';
import { findNearbyPlace } from '../simulators/nearbyPlaces';
import { getAdminContext } from '../stack/adminContext';
import { createBookingFixture, createStopFixture } from './bookings';
import { marketDatasets } from './markets';
import { generatePhone } from './users';

const CITY_RADIUS_M = 6000;
const TRIP_RADIUS_M = 3000;
const GIVEN_NAMES = ['Rizal', 'Mei', 'Kumar', 'Wei Jie', 'Hafiz', 'Grace', 'Arjun', 'Siti', 'Marcus', 'Hana', 'Ken'];
const FAMILY_NAMES = ['Ahmad', 'Tan', 'Selvam', 'Lim', 'Osman', 'Ong', 'Rao', 'Yusof', 'Teo'];
const ACTIVE_STATES: OrderState[] = ['in_transit', 'assigned', 'in_transit', 'matching', 'at_pickup', 'in_transit'];
const ENDED_STATES: OrderState[] = ['cancelled', 'unmatched', ...Array<OrderState>(11).fill('completed')];

export interface BusyMarketOptions {
  marketId: string;
  activeOrderCount: number;
  /** At least `activeOrderCount`, since each job takes one. */
  driverCount: number;
  /** Spread over the last 30 days. */
  endedOrderCount?: number;
}

interface FleetDriver {
  user: User;
  driver: Driver;
  position: Coordinate;
}

function pickItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error('items must not be empty');
  }
  return item;
}

function buildUser(index: number, role: User['role'], marketId: string, createdAt: number): User {
  const name = `${pickItem(GIVEN_NAMES, index)} ${pickItem(FAMILY_NAMES, index)}`;
  return {
    id: randomUUID(),
    phone: generatePhone(),
    name,
    role,
    language: 'en',
    marketId,
    status: 'active',
    createdAt,
  };
}

function findCityPlace({ market }: MarketCatalog): Place {
  return findNearbyPlace(market.id, market.center, 300 + Math.random() * CITY_RADIUS_M);
}

function buildDriver(index: number, catalog: MarketCatalog, now: number): FleetDriver {
  const user = buildUser(index, 'driver', catalog.market.id, now - index * MINUTE_MS - 30 * DAY_MS);
  const plate = `GBE ${1000 + ((index * 37) % 9000)} ${pickItem([...'ACKMT'], index)}`;
  const driver: Driver = {
    userId: user.id,
    marketId: user.marketId,
    vehicleTypeId: pickItem(catalog.vehicleTypes, index).id,
    plate,
    plateKey: getPlateKey(plate),
    status: 'approved',
    applicationState: 'accepted',
    reviewReason: null,
    docs: [],
    training: { correctCount: 5, questionCount: 5, hasPassed: true, submittedAt: user.createdAt },
    online: true,
    activeOrderId: null,
    rating: 5 - (index % 6) / 10,
    ratingCount: 20 + ((index * 53) % 400),
    balance: 0,
    createdAt: user.createdAt,
    submittedAt: user.createdAt,
  };
  return { user, driver, position: findCityPlace(catalog) };
}

function buildPlacedJob(customer: User, vehicleTypeId: string, catalog: MarketCatalog, placedAt: number): Job {
  const marketId = catalog.market.id;
  for (;;) {
    const pickup = findCityPlace(catalog);
    const stops = [pickup, findNearbyPlace(marketId, pickup, TRIP_RADIUS_M)].map((place) => createStopFixture(place));
    try {
      const route = marketDatasets.getDataset(marketId).planRoute(stops);
      const booking = createBookingFixture({ marketId, vehicleTypeId, stops });
      return buildOrder({ orderId: randomUUID(), booking, customer, catalog, route, now: placedAt }, null);
    } catch (error) {
      // Two places can lie on islands that no road connects.
      if (!(error instanceof DomainError && error.code === 'no_route')) {
        throw error;
      }
    }
  }
}

/** Moves a new job to `state`, with the fields that the console shows. */
function advanceJob(
  { order, stops }: Job,
  state: OrderState,
  { user, driver }: FleetDriver,
  { market }: MarketCatalog,
): Job {
  const getTime = (minutes: number): number => order.createdAt + minutes * MINUTE_MS;
  const stepCount = ['assigned', 'at_pickup', 'in_transit', 'at_dropoff', 'completed'].indexOf(state);
  const advancedStops = stops.map((stop) => ({
    ...stop,
    arrivedAt: stepCount > stop.seq * 2 ? getTime(4 + stop.seq * 20) : null,
    doneAt: stepCount > stop.seq * 2 + 1 ? getTime(6 + stop.seq * 20) : null,
  }));
  const isEnded = ENDED_STATES.includes(state);
  const assignment: Partial<Order> = {
    driverId: user.id,
    driver: { name: user.name, plate: driver.plate, rating: driver.rating, phone: isEnded ? null : user.phone },
    driverEarning: calculateDriverEarning(order.fareSubtotal, market),
    assignedAt: getTime(1),
    matchDurationS: 5 + Math.round(Math.random() * 40),
  };
  return {
    stops: advancedStops,
    order: {
      ...order,
      ...(stepCount >= 0 && assignment),
      state,
      stopSummaries: summarizeStops(advancedStops),
      pickedUpAt: advancedStops[0]?.doneAt ?? null,
      endedAt: isEnded ? getTime(26) : null,
      isWithinPromise: state === 'completed' && Math.random() < 0.93,
    },
  };
}

function writeJob(writer: BulkWriter, { order, stops }: Job): void {
  const { collections } = getAdminContext();
  const placement = { id: 'placed', type: 'placed', actorId: order.customerId, stopSeq: null } as const;
  writer.set(collections.orders.doc(order.id), order);
  writer.set(collections.orderEvents(order.id).doc(placement.id), {
    ...placement,
    occurredAt: order.createdAt,
    receivedAt: order.createdAt,
  });
  stops.forEach((stop) => writer.set(collections.stops(order.id).doc(stop.id), stop));
}

function writeDriver(writer: BulkWriter, { user, driver, position }: FleetDriver, activeJob: Job | undefined): void {
  const { collections, clock } = getAdminContext();
  const { lat, lng } = activeJob?.stops[0] ?? position;
  writer.set(collections.users.doc(user.id), user);
  writer.set(collections.drivers.doc(user.id), { ...driver, activeOrderId: activeJob?.order.id ?? null });
  // With no geohash, matching never finds these drivers, so they take no offer from a scenario's own.
  writer.set(collections.driverLocations.doc(user.id), {
    userId: user.id,
    marketId: user.marketId,
    vehicleTypeId: driver.vehicleTypeId ?? '',
    isOnline: true,
    isAvailable: !activeJob,
    activeCustomerId: activeJob?.order.customerId ?? null,
    lastLat: lat,
    lastLng: lng,
    heading: Math.round(Math.random() * 360),
    capturedAt: clock.now(),
    lastSeenAt: Timestamp.fromMillis(clock.now()),
  });
}

/**
 * Fills a market with drivers and orders for the staff console to show, and returns the active orders.
 * It writes documents directly, so no wallet, offer or task stands behind them.
 */
export async function seedBusyMarket({
  marketId,
  activeOrderCount,
  driverCount,
  endedOrderCount = 0,
}: BusyMarketOptions): Promise<Order[]> {
  const context = getAdminContext();
  const catalog = await readMarketCatalog(context, marketId);
  const now = context.clock.now();
  const fleet = Array.from({ length: driverCount }, (_, index) => buildDriver(index, catalog, now));
  const customers = FAMILY_NAMES.map((_, index) => buildUser(index * 4 + 50, 'customer', marketId, now));

  function buildJob(index: number, state: OrderState, placedAt: number): Job {
    const fleetDriver = pickItem(fleet, index);
    const job = buildPlacedJob(pickItem(customers, index), fleetDriver.driver.vehicleTypeId ?? '', catalog, placedAt);
    return advanceJob(job, state, fleetDriver, catalog);
  }

  const activeJobs = Array.from({ length: activeOrderCount }, (_, index) => {
    const state = pickItem(ACTIVE_STATES, index);
    return buildJob(
      index,
      state,
      now - Math.round((state === 'matching' ? Math.random() : 6 + Math.random() * 6) * MINUTE_MS),
    );
  });
  const endedJobs = Array.from({ length: endedOrderCount }, (_, index) =>
    // The exponent makes recent days busier.
    buildJob(
      index,
      pickItem(ENDED_STATES, index),
      now - 30 * MINUTE_MS - Math.round(Math.random() ** 1.3 * 30 * DAY_MS),
    ),
  );

  const writer = context.firestore.bulkWriter({ throttling: false });
  customers.forEach((customer) => writer.set(context.collections.users.doc(customer.id), customer));
  [...activeJobs, ...endedJobs].forEach((job) => writeJob(writer, job));
  fleet.forEach((fleetDriver) =>
    writeDriver(
      writer,
      fleetDriver,
      activeJobs.find(({ order }) => order.driverId === fleetDriver.user.id),
    ),
  );
  await writer.close();
  return activeJobs.map(({ order }) => order);
}

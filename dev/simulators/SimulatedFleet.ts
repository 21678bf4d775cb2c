import { setTimeout as sleep } from 'node:timers/promises';
import {
  getDistanceM,
  getErrorCode,
  getSearchRadiusM,
  SECOND_MS,
  type MarketCatalog,
  type Offer,
  type Order,
} from '@oriole/domain';
import type { Query } from 'firebase-admin/firestore';
import { listData, requireData } from '../../functions/src/core/collections';
import { createDriver, refreshDriverPosition } from '../seed/drivers';
import { getAdminContext } from '../stack/adminContext';
import { startPolling } from '../stack/startPolling';
import { findNearbyPlace } from './nearbyPlaces';
import { SimulatedDriver } from './SimulatedDriver';

const DRIVERS_PER_VEHICLE_TYPE = 2;
const DRIVER_NAMES = [
  'Wei Jie Lim',
  'Arjun Pillai',
  'Ka Ming Chan',
  'Siti Rahman',
  'Chih-Hao Lin',
  'Grace Ho',
  'Marcus Teo',
  'Farid Osman',
];

const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;
const START_RADIUS_M = 2500;
const NEARBY_RADIUS_M = 2000;

const ACCEPT_DELAY_MS = 4 * SECOND_MS;
/** When a person holds an offer for the same order, they get most of its 15 s to accept first. */
const ACCEPT_DELAY_BEHIND_PERSON_MS = 12 * SECOND_MS;

async function createMarketDrivers({ market, vehicleTypes }: MarketCatalog): Promise<SimulatedDriver[]> {
  const vehicleTypeIds = vehicleTypes.flatMap(({ id }) => Array<string>(DRIVERS_PER_VEHICLE_TYPE).fill(id));
  return Promise.all(
    vehicleTypeIds.map(async (vehicleTypeId, index) => {
      const position = findNearbyPlace(market.id, market.center, START_RADIUS_M);
      const user = await createDriver({
        name: DRIVER_NAMES[index % DRIVER_NAMES.length],
        marketId: market.id,
        vehicleTypeId,
        position,
        driver: { plate: `SIM ${market.callingCode}${index}`, rating: 4.9 - (index % 3) / 10, ratingCount: 120 },
      });
      return new SimulatedDriver(user, market, vehicleTypeId, position);
    }),
  );
}

/** A few drivers of every vehicle type in every market. */
export class SimulatedFleet {
  private readonly abortController = new AbortController();

  private constructor(
    private readonly drivers: SimulatedDriver[],
    private readonly isSimulatedCustomer: (userId: string) => boolean,
  ) {}

  /** The fleet leaves the orders of simulated customers to people. */
  static async create(
    catalogs: MarketCatalog[],
    isSimulatedCustomer: (userId: string) => boolean,
  ): Promise<SimulatedFleet> {
    const drivers = await Promise.all(catalogs.map(createMarketDrivers));
    return new SimulatedFleet(drivers.flat(), isSimulatedCustomer);
  }

  hasDriver(userId: string): boolean {
    return this.drivers.some(({ user }) => user.id === userId);
  }

  /** Returns a function that stops the fleet. */
  start(): () => Promise<void> {
    const { collections } = getAdminContext();
    const stopOrders = this.handleAdded(collections.orders.where('state', '==', 'matching'), this.placeDriverNear);
    const stopOffers = this.handleAdded(collections.offers.where('result', '==', 'pending'), this.answerOffer);
    const stopHeartbeat = startPolling('simulated drivers', HEARTBEAT_INTERVAL_MS, async () => {
      await Promise.all(this.drivers.map(({ user }) => refreshDriverPosition(user)));
    });
    return async () => {
      this.abortController.abort();
      stopOrders();
      stopOffers();
      await stopHeartbeat();
    };
  }

  private handleAdded<Data>(query: Query<Data>, handle: (data: Data) => Promise<void>): () => void {
    return query.onSnapshot((snapshot) => {
      for (const { doc } of snapshot.docChanges().filter(({ type }) => type === 'added')) {
        handle(doc.data()).catch((error: Error) => {
          const isLostRace = ['offer_taken', 'offer_expired'].includes(getErrorCode(error));
          if (!isLostRace && !this.abortController.signal.aborted) {
            console.error(`simulated drivers: ${error.message}`);
          }
        });
      }
    });
  }

  /** So few drivers cannot cover a city, so an idle one turns up near the pickup for the next matching round. */
  private readonly placeDriverNear = async (order: Order): Promise<void> => {
    const { marketId, vehicleTypeId, pickupPosition, customerId } = order;
    if (!pickupPosition || this.isSimulatedCustomer(customerId)) {
      return;
    }
    const idleDrivers = this.drivers.filter(
      (driver) => !driver.isBusy && driver.market.id === marketId && driver.vehicleTypeId === vehicleTypeId,
    );
    if (idleDrivers.every(({ position }) => getDistanceM(position, pickupPosition) > getSearchRadiusM(0))) {
      await idleDrivers[0]?.moveTo(findNearbyPlace(marketId, pickupPosition, NEARBY_RADIUS_M));
    }
  };

  private readonly answerOffer = async (offer: Offer): Promise<void> => {
    const { collections } = getAdminContext();
    const driver = this.drivers.find(({ user }) => user.id === offer.driverId);
    if (!driver) {
      return;
    }
    const order = requireData(await collections.orders.doc(offer.orderId).get());
    if (this.isSimulatedCustomer(order.customerId)) {
      await driver.declineOffer(offer);
      return;
    }
    const offers = listData(await collections.offers.where('orderId', '==', offer.orderId).get());
    const isOfferedToPerson = offers.some(({ result, driverId }) => result === 'pending' && !this.hasDriver(driverId));
    const { signal } = this.abortController;
    await sleep(isOfferedToPerson ? ACCEPT_DELAY_BEHIND_PERSON_MS : ACCEPT_DELAY_MS, null, { signal });
    await driver.acceptAndDrive(offer, signal);
  };
}

import {
  calculateWalletCharge,
  floorToMultiple,
  SECOND_MS,
  STALE_POSITION_MS,
  type Booking,
  type BookingStop,
  type Coordinate,
  type Market,
  type User,
} from '@oriole/domain';
import { listData, requireData, type StoredDriverLocation } from '../../functions/src/core/collections';
import { readMarket } from '../../functions/src/core/marketCatalog';
import { createBookingFixture, createStopFixture, estimateTotal, placeOrder } from '../seed/bookings';
import { fundWallet, signInUser } from '../seed/users';
import { getAdminContext } from '../stack/adminContext';
import { startPolling } from '../stack/startPolling';
import { findNearbyPlace } from './nearbyPlaces';

const POLL_INTERVAL_MS = 5 * SECOND_MS;
/** An order that the person let pass is replaced after this long. */
const ORDER_INTERVAL_MS = 40 * SECOND_MS;
const PICKUP_RADIUS_M = 900;
const DROPOFF_RADIUS_M = 2500;

/** Successive orders take turns: a signed delivery, a cash order with two drop-offs, and a purchase. */
function createBooking(market: Market, vehicleTypeId: string, position: Coordinate, orderIndex: number): Booking {
  const pickup = findNearbyPlace(market.id, position, PICKUP_RADIUS_M);
  const createDropoff = (contactName: string, codAmount: number | null = null): BookingStop =>
    createStopFixture(findNearbyPlace(market.id, pickup, DROPOFF_RADIUS_M), { contactName, codAmount });
  const amount = floorToMultiple(market.maxPurchaseBudget / 10, market.roundingUnit);
  const stops = [createStopFixture(pickup, { unit: '#02-11' }), createDropoff('Aisha Karim')];
  const variants: Partial<Booking>[] = [
    { podRequired: true },
    { paymentMethod: 'cash', stops: [...stops, createDropoff('Kenneth Yeo', amount)] },
    { category: 'food', purchaseRequest: { items: 'Two boxes of egg tarts', budget: amount } },
  ];
  return createBookingFixture({ marketId: market.id, vehicleTypeId, stops, ...variants[orderIndex % variants.length] });
}

/** Places an order near each person who is online as a driver and has no job. */
export class SimulatedCustomer {
  private orderCount = 0;
  private readonly lastOrdersByDriverId = new Map<string, { orderId: string | null; placedAt: number }>();

  constructor(
    private readonly user: User,
    private readonly isSimulatedDriver: (userId: string) => boolean,
  ) {}

  /** Returns a function that stops the customer. */
  start(): () => Promise<void> {
    const { collections } = getAdminContext();
    return startPolling('simulated customer', POLL_INTERVAL_MS, async () => {
      const locations = listData(await collections.driverLocations.where('isAvailable', '==', true).get());
      for (const location of locations.filter(({ userId }) => !this.isSimulatedDriver(userId))) {
        await this.placeOrderIfDue(location);
      }
    });
  }

  private async placeOrderIfDue(location: StoredDriverLocation): Promise<void> {
    const context = getAdminContext();
    const now = context.clock.now();
    const { userId, marketId, vehicleTypeId, lastLat: lat, lastLng: lng, lastSeenAt } = location;
    const lastOrder = this.lastOrdersByDriverId.get(userId);
    const isReporting = lastSeenAt !== undefined && now - lastSeenAt.toMillis() < STALE_POSITION_MS;
    const isDue = !lastOrder || now - lastOrder.placedAt >= ORDER_INTERVAL_MS;
    if (!isReporting || !isDue || lat === undefined || lng === undefined) {
      return;
    }
    // Recorded first, so that a driver outside the service area causes one message per interval.
    this.lastOrdersByDriverId.set(userId, { orderId: null, placedAt: now });

    const customer = await signInUser(this.user);
    const lastOrderId = lastOrder?.orderId;
    if (lastOrderId && requireData(await context.collections.orders.doc(lastOrderId).get()).state === 'matching') {
      await customer.api.cancelOrder({ orderId: lastOrderId, reason: 'wait_too_long' });
    }
    const booking = createBooking(await readMarket(context, marketId), vehicleTypeId, { lat, lng }, this.orderCount);
    this.orderCount += 1;
    await fundWallet({ id: customer.id, marketId }, calculateWalletCharge(booking, await estimateTotal(booking)));
    this.lastOrdersByDriverId.set(userId, { orderId: await placeOrder(customer, booking), placedAt: now });
  }
}

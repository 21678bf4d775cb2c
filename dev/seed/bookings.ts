import { randomUUID } from 'node:crypto';
import {
  calculateFare,
  getPromoId,
  listSelectedAddOnIds,
  normalizePromoCode,
  type Booking,
  type BookingStop,
  type Place,
  type PromoTerms,
} from '@oriole/domain';
import { readMarketCatalog } from '../../functions/src/core/marketCatalog';
import { getAdminContext } from '../stack/adminContext';
import { DEFAULT_BOOKING_OPTIONS } from './defaultBookingOptions';
import { marketDatasets, SAMPLE_MARKET } from './markets';
import { SAMPLE_PLACES } from './samplePlaces';
import type { SignedInUser } from './users';

export function createStopFixture(
  { lat, lng, title, subtitle }: Place,
  overrides: Partial<BookingStop> = {},
): BookingStop {
  return {
    lat,
    lng,
    title,
    address: subtitle,
    unit: '',
    contactName: 'Daniel Wong',
    contactPhone: '+6591234567',
    note: '',
    codAmount: null,
    requestedDeliveryAt: null,
    ...overrides,
  };
}

/** By default a van for now in the sample market, with one drop-off and wallet payment. */
export function createBookingFixture(overrides: Partial<Booking> = {}): Booking {
  return {
    ...DEFAULT_BOOKING_OPTIONS,
    marketId: SAMPLE_MARKET.id,
    stops: [createStopFixture(SAMPLE_PLACES.pickup), createStopFixture(SAMPLE_PLACES.firstDropoff)],
    ...overrides,
  };
}

async function readPromoTerms({ marketId, promoCode }: Booking): Promise<PromoTerms | null> {
  if (promoCode === null) {
    return null;
  }
  const promoId = getPromoId(marketId, normalizePromoCode(promoCode));
  return (await getAdminContext().collections.promos.doc(promoId).get()).data() ?? null;
}

/** The total that the booking screen would show. */
export async function estimateTotal(booking: Booking): Promise<number> {
  const { market, vehicleTypes, addOns } = await readMarketCatalog(getAdminContext(), booking.marketId);
  const vehicleType = vehicleTypes.find(({ id }) => id === booking.vehicleTypeId);
  if (!vehicleType) {
    throw new Error(`market ${market.id} has no vehicle type ${booking.vehicleTypeId}`);
  }
  const selectedAddOnIds = listSelectedAddOnIds(booking);
  return calculateFare({
    market,
    vehicleType,
    distanceM: marketDatasets.getDataset(market.id).planRoute(booking.stops).distanceM,
    dropoffCount: booking.stops.length - 1,
    selectedAddOns: addOns.filter(({ id }) => selectedAddOnIds.includes(id)),
    hours: booking.hours,
    promo: await readPromoTerms(booking),
  }).total;
}

/** Places the order through `createOrder` at its current price, and returns its id. */
export async function placeOrder(
  { api }: Pick<SignedInUser, 'api'>,
  overrides: Partial<Booking> = {},
): Promise<string> {
  const booking = createBookingFixture(overrides);
  const { orderId } = await api.createOrder({
    orderId: randomUUID(),
    booking,
    expectedTotal: await estimateTotal(booking),
  });
  return orderId;
}

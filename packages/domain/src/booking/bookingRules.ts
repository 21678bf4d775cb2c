import type { Refusal } from '../common/errors';
import type { Route } from '../common/geometry';
import type { EpochMs } from '../common/time';
import type { Market, MarketCatalog } from '../market/market';
import { findRoundingRefusal } from '../market/money';
import { listSelectedAddOnIds, sumCodAmounts, type Booking, type BookingStop } from './booking';
import { findDeliveryTimeRefusal, findPickupTimeRefusal } from './schedule';

function findVehicleRefusal(booking: Booking, { vehicleTypes, addOns }: MarketCatalog): Refusal | null {
  const vehicleType = vehicleTypes.find(({ id, active }) => active && id === booking.vehicleTypeId);
  if (!vehicleType) {
    return { code: 'vehicle_unavailable', message: `vehicleTypeId ${booking.vehicleTypeId} is not active` };
  }
  const unavailableId = listSelectedAddOnIds(booking).find(
    (addOnId) => !vehicleType.addOnIds.includes(addOnId) || !addOns.some(({ id }) => id === addOnId),
  );
  if (unavailableId) {
    return { code: 'add_on_unavailable', message: `add-on ${unavailableId} is not offered with ${vehicleType.id}` };
  }
  return null;
}

export function findCodRefusal(stops: readonly Pick<BookingStop, 'codAmount'>[], market: Market): Refusal | null {
  for (const [stopIndex, { codAmount }] of stops.entries()) {
    const refusal = findRoundingRefusal(codAmount ?? 0, market);
    if (refusal) {
      return { ...refusal, details: { ...refusal.details, stopIndex } };
    }
  }
  const codAmount = sumCodAmounts(stops) ?? 0;
  if (codAmount > market.maxCodAmount) {
    return {
      code: 'cod_limit_exceeded',
      message: `codAmount must be at most ${market.maxCodAmount}, received ${codAmount}`,
      details: { limit: market.maxCodAmount },
    };
  }
  return null;
}

export function findPurchaseBudgetRefusal(budget: number, market: Market): Refusal | null {
  if (budget > market.maxPurchaseBudget) {
    return {
      code: 'purchase_limit_exceeded',
      message: `purchaseRequest.budget must be at most ${market.maxPurchaseBudget}, received ${budget}`,
      details: { limit: market.maxPurchaseBudget },
    };
  }
  return findRoundingRefusal(budget, market);
}

function findPurchaseRequestRefusal({ purchaseRequest, paymentMethod }: Booking, market: Market): Refusal | null {
  if (purchaseRequest === null) {
    return null;
  }
  if (paymentMethod !== 'wallet') {
    return { code: 'wallet_payment_required', message: 'purchaseRequest requires paymentMethod wallet' };
  }
  return findPurchaseBudgetRefusal(purchaseRequest.budget, market);
}

/** Every placement rule that needs neither the promo nor the wallet. */
export function findBookingRefusal(
  booking: Booking,
  catalog: MarketCatalog,
  route: Route,
  now: EpochMs,
): Refusal | null {
  return (
    findVehicleRefusal(booking, catalog) ??
    findCodRefusal(booking.stops, catalog.market) ??
    findPurchaseRequestRefusal(booking, catalog.market) ??
    findPickupTimeRefusal(booking.scheduledAt, now) ??
    findDeliveryTimeRefusal(booking, route, now)
  );
}

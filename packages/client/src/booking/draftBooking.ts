import {
  calculateFare,
  parseAmount,
  type AddOnId,
  type Booking,
  type BookingStop,
  type Fare,
  type Market,
  type MarketCatalog,
  type PromoTerms,
  type Route,
  type VehicleType,
} from '@oriole/domain';
import { listDraftStops, pickStopAddress, type BookingDraft, type DraftStop } from './draft';

export function selectVehicleType(draft: BookingDraft, { vehicleTypes }: MarketCatalog): VehicleType | undefined {
  const activeTypes = vehicleTypes.filter(({ active }) => active);
  return draft.vehicleTypeId === null ? activeTypes[0] : activeTypes.find(({ id }) => id === draft.vehicleTypeId);
}

/** Returns 0 for an empty field, and null for text that is not an amount. */
export function parseOptionalAmount(text: string, market: Market): number | null {
  return text.trim() === '' ? 0 : parseAmount(text, market);
}

/** A drop-off that was reordered to be the pickup keeps these values in the draft, but they no longer apply. */
export function getDropoffFields(
  draft: BookingDraft,
  stop: DraftStop,
  market: Market,
): Pick<BookingStop, 'codAmount' | 'requestedDeliveryAt'> {
  if (stop === draft.pickup) {
    return { codAmount: null, requestedDeliveryAt: null };
  }
  const codAmount = draft.addOnIds.includes('cod') ? parseAmount(stop.codAmountText, market) : null;
  return { codAmount: codAmount === 0 ? null : codAmount, requestedDeliveryAt: stop.requestedDeliveryAt };
}

/** Converts the draft without validating it. An unreadable amount counts as none: `listBookingIssues` reports it. */
export function toBooking(draft: BookingDraft, market: Market, vehicleTypeId: string): Booking {
  const isSelected = (addOnId: AddOnId): boolean => draft.addOnIds.includes(addOnId);
  const stops = listDraftStops(draft).map((stop) => ({
    ...pickStopAddress(stop),
    ...getDropoffFields(draft, stop, market),
  }));

  return {
    marketId: market.id,
    vehicleTypeId,
    category: draft.category,
    stops,
    scheduledAt: draft.scheduledAt,
    podRequired: draft.podRequired,
    paymentMethod: isSelected('help_buy') ? 'wallet' : draft.paymentMethod,
    promoCode: draft.promoCode,
    hours: isSelected('hourly') ? draft.hours : null,
    pet: isSelected('pet') ? draft.pet : null,
    moving: isSelected('moving') ? draft.moving : null,
    purchaseRequest: isSelected('help_buy')
      ? { items: draft.purchaseItems.trim(), budget: parseAmount(draft.purchaseBudgetText, market) ?? 0 }
      : null,
  };
}

interface DraftFareInput {
  draft: BookingDraft;
  catalog: MarketCatalog;
  vehicleType: VehicleType;
  route: Route;
  promo: PromoTerms | null;
}

export function calculateDraftFare({ draft, catalog, vehicleType, route, promo }: DraftFareInput): Fare {
  return calculateFare({
    market: catalog.market,
    vehicleType,
    distanceM: route.distanceM,
    dropoffCount: draft.dropoffs.length,
    selectedAddOns: catalog.addOns.filter(({ id }) => draft.addOnIds.includes(id)),
    hours: draft.addOnIds.includes('hourly') ? draft.hours : null,
    promo,
  });
}

/** The price on a vehicle card: by distance or by the hour, without add-on fees or a discount. */
export function calculateVehiclePrice(input: Omit<DraftFareInput, 'promo'>): number {
  return calculateDraftFare({ ...input, catalog: { ...input.catalog, addOns: [] }, promo: null }).total;
}

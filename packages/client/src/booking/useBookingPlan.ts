import {
  fitsDeliveryPromise,
  isTransientError,
  SECOND_MS,
  type AddOn,
  type Booking,
  type Market,
  type MarketCatalog,
  type PaymentMethod,
  type PromoTerms,
  type Refusal,
  type VehicleType,
} from '@oriole/domain';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../core';
import { useErrorMessage, type DescribedFare } from '../formatting';
import { listBookingIssues, type BookingIssue } from './bookingIssues';
import type { BookingDraft } from './draft';
import { calculateDraftFare, calculateVehiclePrice, selectVehicleType, toBooking } from './draftBooking';
import { getPickupTimeRange, listDeliveryTimeRanges, type TimeRange } from './timeRanges';
import { useBookingRoute, type BookingRoute } from './useBookingRoute';
import { useDraft } from './useDraft';
import { useOnlineQuery } from './useOnlineQuery';

const TIME_CHECK_INTERVAL_MS = 15 * SECOND_MS;

export interface VehicleQuote {
  vehicleType: VehicleType;
  /** Before add-on fees and the discount. Null without a route. */
  price: number | null;
}

export interface AddOnOption extends AddOn {
  isSelected: boolean;
  /** False when the selected vehicle does not offer the add-on. */
  isOffered: boolean;
}

/** The draft with everything that follows from it. */
export interface BookingPlan extends BookingRoute {
  draft: BookingDraft;
  market: Market;
  vehicleType: VehicleType | undefined;
  quotes: VehicleQuote[];
  addOns: AddOnOption[];
  promo: PromoTerms | null;
  /** Null while the route or the promo's terms are unknown. */
  fare: DescribedFare | null;
  paymentMethod: PaymentMethod;
  isCashAllowed: boolean;
  fitsPromise: boolean;
  pickupTimeRange: TimeRange;
  /** Indexed by `seq`. Empty without a route. */
  deliveryTimeRanges: TimeRange[];
  issues: BookingIssue[];
  /** Null unless the order can be placed as it stands. */
  booking: Booking | null;
}

interface PromoCheck {
  promo: PromoTerms | null;
  promoError: Refusal | null;
  isPromoLoading: boolean;
}

/** The draft stores only the code, so a restored draft is checked again. */
function usePromoCheck(marketId: string, code: string | null): PromoCheck {
  const { data, error, isLoading } = useOnlineQuery('checkPromo', code === null ? null : { marketId, code });
  const promoError = data && isTransientError(error) ? null : error;
  return { promo: promoError ? null : (data ?? null), promoError, isPromoLoading: isLoading };
}

export function useBookingPlan(catalog: MarketCatalog): BookingPlan {
  const { market } = catalog;
  const { t } = useTranslation();
  const describeError = useErrorMessage(market);
  const now = useServerTime(TIME_CHECK_INTERVAL_MS);
  const draft = useDraft(market.id);
  const bookingRoute = useBookingRoute(market);
  const { promo, promoError, isPromoLoading } = usePromoCheck(market.id, draft.promoCode);

  const { route } = bookingRoute;
  const vehicleType = selectVehicleType(draft, catalog);
  const offeredAddOnIds = vehicleType?.addOnIds ?? null;
  const booking = toBooking(draft, market, vehicleType?.id ?? '');
  const issueContext = { draft, booking, market, offeredAddOnIds, route, promoError, now, t, describeError };
  const issues = listBookingIssues(issueContext);
  const fare =
    route && vehicleType && !isPromoLoading
      ? {
          ...calculateDraftFare({ draft, catalog, vehicleType, route, promo }),
          vehicleName: vehicleType.name,
          promoCode: draft.promoCode,
        }
      : null;

  return {
    ...bookingRoute,
    draft,
    market,
    vehicleType,
    quotes: catalog.vehicleTypes
      .filter(({ active }) => active)
      .map((quotedType) => ({
        vehicleType: quotedType,
        price: route ? calculateVehiclePrice({ draft, catalog, vehicleType: quotedType, route }) : null,
      })),
    addOns: catalog.addOns.map((addOn) => ({
      ...addOn,
      isSelected: draft.addOnIds.includes(addOn.id),
      isOffered: offeredAddOnIds?.includes(addOn.id) ?? false,
    })),
    promo,
    fare,
    paymentMethod: booking.paymentMethod,
    isCashAllowed: booking.purchaseRequest === null,
    fitsPromise: route !== undefined && fitsDeliveryPromise(booking, route, now),
    pickupTimeRange: getPickupTimeRange(now),
    deliveryTimeRanges: route ? listDeliveryTimeRanges(booking, route, now) : [],
    issues,
    booking: fare && issues.length === 0 ? booking : null,
  };
}

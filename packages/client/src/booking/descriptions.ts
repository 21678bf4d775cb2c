import {
  MAX_RENTAL_HOURS,
  MIN_RENTAL_HOURS,
  type AddOnId,
  type Booking,
  type PromoTerms,
  type Route,
  type StopAddress,
  type VehicleType,
} from '@oriole/domain';
import type { TFunction } from 'i18next';
import { getStopLabel, joinDetails, type Formatters } from '../formatting';
import type { BookingField, BookingIssue } from './bookingIssues';
import type { LabelledStop } from './useBookingRoute';
import type { AddOnOption, BookingPlan } from './useBookingPlan';

const CM_PER_M = 100;

/** `#08-04 · Mei Ling` */
export function describeStop({ unit, contactName }: StopAddress): string {
  return joinDetails(unit, contactName);
}

/** `4.8 km · 15 min` */
export function describeRoute({ distanceM, durationS }: Route, formatters: Formatters): string {
  return joinDetails(formatters.formatDistance(distanceM), formatters.formatDuration(durationS));
}

/** `Up to 1,000 kg` and `3.0 × 1.6 × 1.6 m` */
export function describeCapacity({ maxKg, cargoSizeCm }: VehicleType, t: TFunction): { weight: string; size: string } {
  const sidesCm = [cargoSizeCm.length, cargoSizeCm.width, cargoSizeCm.height];
  const size = sidesCm.some((sideCm) => sideCm >= CM_PER_M)
    ? t('catalog.units.metres', { value: sidesCm.map((sideCm) => (sideCm / CM_PER_M).toFixed(1)).join(' × ') })
    : t('booking.options.centimetres', { value: sidesCm.join(' × ') });
  return { weight: t('booking.options.maxWeight', { weight: maxKg.toLocaleString('en') }), size };
}

/** The line under an add-on's name: its price, or that the vehicle does not offer it. */
export function describeAddOnPrice(
  { id, fee, isOffered }: AddOnOption,
  { draft, vehicleType }: Pick<BookingPlan, 'draft' | 'vehicleType'>,
  t: TFunction,
  { formatAmount, formatSignedAmount }: Formatters,
): string {
  if (!isOffered || !vehicleType) {
    return t('booking.options.notWithVehicle');
  }
  if (id === 'hourly') {
    const rate = formatAmount(vehicleType.hourlyRate);
    return t('booking.options.hourlyRate', { rate, min: MIN_RENTAL_HOURS, max: MAX_RENTAL_HOURS });
  }
  if (draft.addOnIds.includes('hourly')) {
    return t('catalog.fare.included');
  }
  return fee === 0 ? t('booking.options.free') : formatSignedAmount(fee);
}

export interface AddOnDetails {
  addOnId: AddOnId;
  text: string;
}

/** What the customer entered for each add-on. Cash on delivery is shown on its stops instead. */
export function describeAddOnDetails(
  { moving, purchaseRequest, pet, hours }: Pick<Booking, 'moving' | 'purchaseRequest' | 'pet' | 'hours'>,
  t: TFunction,
  { formatAmount }: Formatters,
): AddOnDetails[] {
  const details: AddOnDetails[] = [];
  if (moving) {
    const [pickup, dropoff] = [moving.pickup, moving.dropoff].map(({ floor, hasLift }) =>
      t(hasLift ? 'booking.addOns.floorWithLift' : 'booking.addOns.floorWithoutLift', { floor }),
    );
    details.push({ addOnId: 'moving', text: `${pickup} → ${dropoff}` });
  }
  if (purchaseRequest) {
    const budget = t('booking.addOns.budgetSummary', { budget: formatAmount(purchaseRequest.budget) });
    details.push({ addOnId: 'help_buy', text: joinDetails(budget, purchaseRequest.items) });
  }
  if (pet) {
    const text = joinDetails(t(`catalog.petAnimals.${pet.animal}`), t(`catalog.petCarriers.${pet.carrier}`));
    details.push({ addOnId: 'pet', text });
  }
  if (hours !== null) {
    details.push({ addOnId: 'hourly', text: t('booking.addOns.hourCount', { count: hours }) });
  }
  return details;
}

/** `20% off, up to S$5.00. You save S$5.00.` */
export function describePromo(promo: PromoTerms, discount: number, t: TFunction, { formatAmount }: Formatters): string {
  const saving = formatAmount(discount);
  if (promo.percentOff === null) {
    return t('booking.promo.amountOff', { saving });
  }
  return promo.maxDiscount === null
    ? t('booking.promo.percentOff', { percent: promo.percentOff, saving })
    : t('booking.promo.cappedPercentOff', { percent: promo.percentOff, cap: formatAmount(promo.maxDiscount), saving });
}

const FIELD_TITLE_KEYS = {
  vehicle: 'booking.options.vehicle',
  scheduledAt: 'booking.options.pickupTime',
  deliveryTime: 'booking.options.deliveryTime',
  cod: 'catalog.addOns.cod',
  codAmount: 'catalog.addOns.cod',
  moving: 'catalog.addOns.moving',
  help_buy: 'catalog.addOns.help_buy',
  purchaseItems: 'catalog.addOns.help_buy',
  purchaseBudget: 'catalog.addOns.help_buy',
  pet: 'catalog.addOns.pet',
  hourly: 'catalog.addOns.hourly',
  promo: 'booking.promo.title',
} as const satisfies Record<BookingField, string>;

/** Names the field of an issue that is shown away from it: `Cash on delivery · Drop-off 2`. */
export function getIssueTitle({ field, stopId }: BookingIssue, stops: LabelledStop[], t: TFunction): string {
  const stop = stops.find(({ id }) => id === stopId);
  return joinDetails(t(FIELD_TITLE_KEYS[field]), stop && getStopLabel(stop, t));
}

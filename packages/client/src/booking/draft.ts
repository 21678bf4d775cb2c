import {
  findPickupTimeRefusal,
  formatAmountInput,
  type AddOnId,
  type EpochMs,
  type GoodsCategory,
  type Job,
  type MovingDetails,
  type PaymentMethod,
  type PetDetails,
  type Place,
  type StopAddress,
} from '@oriole/domain';

/** Route, Options and Confirm. */
export const BOOKING_STEP_COUNT = 3;

export interface StopInput extends StopAddress {
  /** As typed, so that an invalid amount is kept and shown with its error. */
  codAmountText: string;
  requestedDeliveryAt: EpochMs | null;
}

export interface DraftStop extends StopInput {
  id: string;
}

/** An add-on's input is kept while the add-on is switched off. */
export interface DraftOptions {
  /** Null selects the smallest active vehicle. */
  vehicleTypeId: string | null;
  category: GoodsCategory;
  addOnIds: AddOnId[];
  hours: number;
  pet: PetDetails;
  moving: MovingDetails;
  purchaseItems: string;
  purchaseBudgetText: string;
  scheduledAt: EpochMs | null;
  podRequired: boolean;
  paymentMethod: PaymentMethod;
  promoCode: string | null;
}

export interface BookingDraft extends DraftOptions {
  pickup: DraftStop | null;
  dropoffs: DraftStop[];
}

export const EMPTY_DRAFT: BookingDraft = {
  pickup: null,
  dropoffs: [],
  vehicleTypeId: null,
  category: 'parcels',
  addOnIds: [],
  hours: 2,
  pet: { animal: 'dog', carrier: 'carrier' },
  moving: { pickup: { floor: 1, hasLift: true }, dropoff: { floor: 1, hasLift: true } },
  purchaseItems: '',
  purchaseBudgetText: '',
  scheduledAt: null,
  podRequired: false,
  paymentMethod: 'wallet',
  promoCode: null,
};

export function listDraftStops({ pickup, dropoffs }: BookingDraft): DraftStop[] {
  return pickup ? [pickup, ...dropoffs] : dropoffs;
}

/** Drops every field that is not part of a `StopAddress`. */
export function pickStopAddress(stop: StopAddress): StopAddress {
  const { lat, lng, title, address, unit, contactName, contactPhone, note } = stop;
  return { lat, lng, title, address, unit, contactName, contactPhone, note };
}

export function toPlace({ lat, lng, title, address }: StopAddress): Place {
  return { lat, lng, title, subtitle: address };
}

/** The draft that follows a placed order keeps what a regular sender repeats every time. */
export function createFollowUpDraft(placedDraft: BookingDraft): BookingDraft {
  const { pickup, vehicleTypeId, category, podRequired, paymentMethod } = placedDraft;
  return { ...EMPTY_DRAFT, pickup, vehicleTypeId, category, podRequired, paymentMethod };
}

/** Copies a past order, without the times that have passed and without a promo code that it consumed. */
export function createDraftFromJob({ order, stops }: Job, roundingUnit: number, now: EpochMs): BookingDraft {
  const formatInput = (amount: number | null): string =>
    amount === null ? '' : formatAmountInput(amount, roundingUnit);
  const [pickup = null, ...dropoffs] = stops
    .filter(({ kind }) => kind !== 'return')
    .map((stop): DraftStop => ({
      ...pickStopAddress(stop),
      id: stop.id,
      codAmountText: formatInput(stop.codAmount),
      requestedDeliveryAt: (stop.requestedDeliveryAt ?? 0) > now ? stop.requestedDeliveryAt : null,
    }));

  return {
    pickup,
    dropoffs,
    vehicleTypeId: order.vehicleTypeId,
    category: order.category,
    addOnIds: order.addOns,
    hours: order.hours ?? EMPTY_DRAFT.hours,
    pet: order.pet ?? EMPTY_DRAFT.pet,
    moving: order.moving ?? EMPTY_DRAFT.moving,
    purchaseItems: order.purchaseRequest?.items ?? '',
    purchaseBudgetText: formatInput(order.purchaseRequest?.budget ?? null),
    scheduledAt: findPickupTimeRefusal(order.scheduledAt, now) ? null : order.scheduledAt,
    podRequired: order.podRequired,
    paymentMethod: order.paymentMethod,
    promoCode: order.state === 'completed' ? null : order.promoCode,
  };
}

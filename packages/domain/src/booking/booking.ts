import { z } from 'zod';
import { coordinateSchema } from '../common/geometry';
import { e164PhoneSchema } from '../common/phone';
import {
  documentIdSchema,
  epochMsSchema,
  optionalNoteSchema,
  personNameSchema,
  positiveAmountSchema,
  requiredNoteSchema,
  TEXT_LIMITS,
} from '../common/schemas';
import { ADD_ON_IDS, type AddOnId } from '../market/market';
import { sumAmounts } from '../market/money';
import { typedPromoCodeSchema } from '../pricing/promo';

export const MAX_DROPOFF_COUNT = 9;
export const MIN_RENTAL_HOURS = 1;
export const MAX_RENTAL_HOURS = 12;
export const MAX_FLOOR = 120;

export const GOODS_CATEGORIES = ['parcels', 'food', 'furniture', 'pets', 'bulky', 'construction'] as const;
export type GoodsCategory = (typeof GOODS_CATEGORIES)[number];

export const PAYMENT_METHODS = ['wallet', 'cash'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PET_ANIMALS = ['dog', 'cat', 'bird', 'other'] as const;
export const PET_CARRIERS = ['carrier', 'crate', 'leash'] as const;

/** An address with its contact: the part of a stop that can be saved for later orders. */
export const stopAddressSchema = coordinateSchema.extend({
  /** The building or place name, or the first line of the address. */
  title: z.string().trim().min(1).max(TEXT_LIMITS.address),
  address: z.string().trim().max(TEXT_LIMITS.address),
  /** Floor and unit, as the customer writes them. */
  unit: z.string().trim().max(TEXT_LIMITS.unit),
  contactName: personNameSchema,
  contactPhone: e164PhoneSchema,
  note: optionalNoteSchema,
});
export type StopAddress = z.infer<typeof stopAddressSchema>;

export const bookingStopSchema = stopAddressSchema.extend({
  codAmount: positiveAmountSchema.nullable(),
  requestedDeliveryAt: epochMsSchema.nullable(),
});
export type BookingStop = z.infer<typeof bookingStopSchema>;

const floorAccessSchema = z.object({ floor: z.int().min(0).max(MAX_FLOOR), hasLift: z.boolean() });

export const petDetailsSchema = z.object({ animal: z.enum(PET_ANIMALS), carrier: z.enum(PET_CARRIERS) });
export const purchaseRequestSchema = z.object({ items: requiredNoteSchema, budget: positiveAmountSchema });
export const movingDetailsSchema = z.object({ pickup: floorAccessSchema, dropoff: floorAccessSchema });
export type PetDetails = z.infer<typeof petDetailsSchema>;
export type MovingDetails = z.infer<typeof movingDetailsSchema>;

/** An add-on is selected exactly when its input is present, so the two cannot disagree. */
export const bookingSchema = z.object({
  marketId: documentIdSchema,
  vehicleTypeId: documentIdSchema,
  category: z.enum(GOODS_CATEGORIES),
  /** The pickup, then the drop-offs in driving order. */
  stops: z
    .array(bookingStopSchema)
    .min(2)
    .max(MAX_DROPOFF_COUNT + 1)
    .refine(([pickup]) => pickup?.codAmount === null && pickup.requestedDeliveryAt === null, {
      error: 'stops[0] is the pickup, so its codAmount and requestedDeliveryAt must be null',
    }),
  /** The requested pickup time, or null for now. */
  scheduledAt: epochMsSchema.nullable(),
  podRequired: z.boolean(),
  paymentMethod: z.enum(PAYMENT_METHODS),
  promoCode: typedPromoCodeSchema.nullable(),
  hours: z.int().min(MIN_RENTAL_HOURS).max(MAX_RENTAL_HOURS).nullable(),
  pet: petDetailsSchema.nullable(),
  purchaseRequest: purchaseRequestSchema.nullable(),
  moving: movingDetailsSchema.nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

/** The sum over all drop-offs, or null when none has cash on delivery. */
export function sumCodAmounts(stops: readonly Pick<BookingStop, 'codAmount'>[]): number | null {
  return sumAmounts(stops.map(({ codAmount }) => codAmount ?? 0)) || null;
}

export function listSelectedAddOnIds(booking: Booking): AddOnId[] {
  const inputs: Record<AddOnId, unknown> = {
    cod: sumCodAmounts(booking.stops),
    moving: booking.moving,
    help_buy: booking.purchaseRequest,
    pet: booking.pet,
    hourly: booking.hours,
  };
  return ADD_ON_IDS.filter((addOnId) => inputs[addOnId] !== null);
}

/** What placement debits from the wallet: the total plus any purchase budget. */
export function calculateWalletCharge(
  { paymentMethod, purchaseRequest }: Pick<Booking, 'paymentMethod' | 'purchaseRequest'>,
  total: number,
): number {
  return paymentMethod === 'wallet' ? total + (purchaseRequest?.budget ?? 0) : 0;
}

import { isSupportedCountry, type CountryCode } from 'libphonenumber-js/max';
import { z } from 'zod';
import { coordinateSchema, type Bounds } from '../common/geometry';
import { localizedTextSchema } from '../common/language';
import { amountSchema, documentIdSchema, positiveAmountSchema } from '../common/schemas';

export const ADD_ON_IDS = ['cod', 'moving', 'help_buy', 'pet', 'hourly'] as const;
export const addOnIdSchema = z.enum(ADD_ON_IDS);
export type AddOnId = z.infer<typeof addOnIdSchema>;

/** `markets/{marketId}/addOns/{id}` */
export const addOnSchema = z.object({ id: addOnIdSchema, fee: amountSchema });
export type AddOn = z.infer<typeof addOnSchema>;

export const VEHICLE_CLASSES = ['motorcycle', 'van', 'truck', 'lorry'] as const;
export type VehicleClass = (typeof VEHICLE_CLASSES)[number];

const MOTORCYCLE_EXCLUDED_ADD_ONS: readonly AddOnId[] = ['moving', 'pet'];

export function canVehicleClassOffer(vehicleClass: VehicleClass, addOnId: AddOnId): boolean {
  return vehicleClass !== 'motorcycle' || !MOTORCYCLE_EXCLUDED_ADD_ONS.includes(addOnId);
}

const lengthCmSchema = z.int().min(1).max(2000);

/** `markets/{marketId}/vehicleTypes/{id}` */
export const vehicleTypeSchema = z
  .object({
    id: documentIdSchema,
    name: localizedTextSchema,
    /** Selects the artwork and the map marker. */
    vehicleClass: z.enum(VEHICLE_CLASSES),
    maxKg: z.int().min(1).max(100_000),
    cargoSizeCm: z.object({ length: lengthCmSchema, width: lengthCmSchema, height: lengthCmSchema }),
    baseFare: amountSchema,
    perKm: amountSchema,
    perStop: amountSchema,
    hourlyRate: amountSchema,
    addOnIds: z.array(addOnIdSchema).max(ADD_ON_IDS.length),
    active: z.boolean(),
  })
  .refine(({ vehicleClass, addOnIds }) => addOnIds.every((addOnId) => canVehicleClassOffer(vehicleClass, addOnId)), {
    path: ['addOnIds'],
    error: 'addOnIds of a motorcycle must not include moving or pet',
  });
export type VehicleType = z.infer<typeof vehicleTypeSchema>;

const marketSettingsSchema = z.object({
  id: documentIdSchema,
  name: localizedTextSchema,
  countryCode: z.custom<CountryCode>((value) => typeof value === 'string' && isSupportedCountry(value)),
  /** Without the plus sign, such as `65`. */
  callingCode: z.string().regex(/^\d{1,3}$/),
  timeZone: z.string().min(1),
  /** ISO 4217 code. Every amount is stored in hundredths of the currency unit. */
  currency: z.string().regex(/^[A-Z]{3}$/),
  currencySymbol: z.string().min(1),
  /** Prices and cash amounts are multiples of this many minor units. */
  roundingUnit: positiveAmountSchema,
  commissionPercent: z.int().min(0).max(100),
  maxCodAmount: positiveAmountSchema,
  maxPurchaseBudget: positiveAmountSchema,
  maxDriverCashBalance: positiveAmountSchema,
  minTopUp: positiveAmountSchema,
  maxTopUp: positiveAmountSchema,
  topUpPresets: z.array(positiveAmountSchema).length(3),
  center: coordinateSchema,
  /** The credits that the licences of the market's data require. */
  attributions: z.array(z.object({ text: z.string().min(1), url: z.url().nullable(), isShownOnMap: z.boolean() })),
});

/** What an operator writes to add a city. Staff edit the vehicle types and add-ons afterwards. */
export const marketDefinitionSchema = marketSettingsSchema.extend({
  vehicleTypes: z.array(vehicleTypeSchema).min(1),
  addOns: z.array(addOnSchema),
});
export type MarketDefinition = z.infer<typeof marketDefinitionSchema>;

/** `markets/{id}` */
export interface Market extends z.infer<typeof marketSettingsSchema> {
  /** The bounding box of the service area. */
  bounds: Bounds;
}

/** Everything needed to price an order in one market. */
export interface MarketCatalog {
  market: Market;
  vehicleTypes: VehicleType[];
  addOns: AddOn[];
}

export function createMarketCatalog(definition: MarketDefinition, bounds: Bounds): MarketCatalog {
  const { vehicleTypes, addOns, ...settings } = definition;
  return { market: { ...settings, bounds }, vehicleTypes, addOns };
}

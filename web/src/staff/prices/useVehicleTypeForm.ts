import { zodResolver } from '@hookform/resolvers/zod';
import {
  addOnIdSchema,
  canVehicleClassOffer,
  formatAmountInput,
  languageSchema,
  VEHICLE_CLASSES,
  vehicleTypeSchema,
  type AddOnId,
  type Market,
  type VehicleClass,
  type VehicleType,
} from '@oriole/domain';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useStaffTranslate } from '../locales';
import { useScopedMarket } from '../shared/MarketScope';
import { useFieldSchemas } from '../shared/useFieldSchemas';
import type { PricedVehicle } from './FarePreview';

export const PRICE_FIELDS = ['baseFare', 'perKm', 'perStop', 'hourlyRate'] as const;

interface VehicleTypeFields extends Record<(typeof PRICE_FIELDS)[number] | 'maxKg', string> {
  name: VehicleType['name'];
  vehicleClass: VehicleClass;
  cargoSizeCm: Record<keyof VehicleType['cargoSizeCm'], string>;
  addOnIds: AddOnId[];
  active: boolean;
}

export interface VehicleTypeForm {
  form: UseFormReturn<VehicleTypeFields, unknown, Omit<VehicleType, 'id'>>;
  vehicleClass: VehicleClass;
  /** The typed prices, or undefined while one of them is invalid. */
  pricedVehicle: PricedVehicle | undefined;
}

function createFields(vehicleType: VehicleType | null, { roundingUnit }: Market): VehicleTypeFields {
  const formatPrice = (price?: number): string => (price === undefined ? '' : formatAmountInput(price, roundingUnit));
  const { length = '', width = '', height = '' } = vehicleType?.cargoSizeCm ?? {};
  return {
    name: vehicleType?.name ?? { en: '', 'zh-Hant': '', 'zh-Hans': '' },
    vehicleClass: vehicleType?.vehicleClass ?? 'van',
    maxKg: String(vehicleType?.maxKg ?? ''),
    cargoSizeCm: { length: String(length), width: String(width), height: String(height) },
    baseFare: formatPrice(vehicleType?.baseFare),
    perKm: formatPrice(vehicleType?.perKm),
    perStop: formatPrice(vehicleType?.perStop),
    hourlyRate: formatPrice(vehicleType?.hourlyRate),
    addOnIds: vehicleType?.addOnIds ?? [],
    active: vehicleType?.active ?? true,
  };
}

/** `vehicleType` is null for a new one. */
export function useVehicleTypeForm(vehicleType: VehicleType | null): VehicleTypeForm {
  const t = useStaffTranslate();
  const { market } = useScopedMarket();
  const { createAmountField, createIntegerField } = useFieldSchemas();
  const { shape } = vehicleTypeSchema;
  const priceField = createAmountField();
  const sideField = createIntegerField(shape.cargoSizeCm.shape.length);

  const pricesSchema = z.object({
    name: z.record(languageSchema, z.string()),
    vehicleClass: z.enum(VEHICLE_CLASSES),
    baseFare: priceField,
    perKm: priceField,
    perStop: priceField,
    hourlyRate: priceField,
    addOnIds: z.array(addOnIdSchema),
  });
  const schema = pricesSchema.extend({
    name: shape.name,
    maxKg: createIntegerField(shape.maxKg),
    cargoSizeCm: z.object({ length: sideField, width: sideField, height: sideField }),
    active: z.boolean(),
  });

  const form = useForm({
    defaultValues: createFields(vehicleType, market),
    resolver: zodResolver(schema.transform(dropExcludedAddOns), { error: () => t('staff:prices.invalidName') }),
  });
  const values = useWatch({ control: form.control });
  return {
    form,
    vehicleClass: values.vehicleClass ?? 'van',
    pricedVehicle: pricesSchema.transform(dropExcludedAddOns).safeParse(values).data,
  };
}

/** The form hides the add-ons that the class cannot offer, and keeps their values in case the class changes back. */
function dropExcludedAddOns<Vehicle extends Pick<VehicleType, 'vehicleClass' | 'addOnIds'>>(vehicle: Vehicle): Vehicle {
  return { ...vehicle, addOnIds: vehicle.addOnIds.filter((id) => canVehicleClassOffer(vehicle.vehicleClass, id)) };
}

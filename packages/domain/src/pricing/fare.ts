import type { AddOn, AddOnId, Market, VehicleType } from '../market/market';
import { floorToMultiple, sumAmounts } from '../market/money';
import { calculateDiscount, type PromoTerms } from './promo';

export type FareLine =
  | { kind: 'base'; amount: number }
  | { kind: 'distance' | 'extra_stops' | 'hours'; amount: number; quantity: number; unitPrice: number }
  | { kind: 'add_on'; amount: number; addOnId: AddOnId; isIncluded: boolean };

export interface Fare {
  fareLines: FareLine[];
  fareSubtotal: number;
  discount: number;
  total: number;
}

export interface FareInput {
  market: Pick<Market, 'roundingUnit'>;
  vehicleType: Pick<VehicleType, 'baseFare' | 'perKm' | 'perStop' | 'hourlyRate'>;
  distanceM: number;
  dropoffCount: number;
  selectedAddOns: readonly AddOn[];
  /** Null unless the vehicle is rented by the hour. */
  hours: number | null;
  promo: PromoTerms | null;
}

function createQuantityLine(kind: 'distance' | 'extra_stops' | 'hours', quantity: number, unitPrice: number): FareLine {
  return { kind, quantity, unitPrice, amount: quantity * unitPrice };
}

function listHourlyLines({ vehicleType, selectedAddOns }: FareInput, hours: number): FareLine[] {
  const includedLines = selectedAddOns
    .filter(({ id }) => id !== 'hourly')
    .map(({ id }): FareLine => ({ kind: 'add_on', addOnId: id, amount: 0, isIncluded: true }));
  return [createQuantityLine('hours', hours, vehicleType.hourlyRate), ...includedLines];
}

function listDistanceLines({ vehicleType, distanceM, dropoffCount, selectedAddOns }: FareInput): FareLine[] {
  const extraStopCount = dropoffCount - 1;
  return [
    { kind: 'base', amount: vehicleType.baseFare },
    createQuantityLine('distance', Math.ceil(distanceM / 1000), vehicleType.perKm),
    ...(extraStopCount > 0 ? [createQuantityLine('extra_stops', extraStopCount, vehicleType.perStop)] : []),
    ...selectedAddOns.map(({ id, fee }): FareLine => ({ kind: 'add_on', addOnId: id, amount: fee, isIncluded: false })),
  ];
}

export function calculateFare(input: FareInput): Fare {
  const fareLines = input.hours === null ? listDistanceLines(input) : listHourlyLines(input, input.hours);
  const fareSubtotal = sumAmounts(fareLines.map(({ amount }) => amount));
  const discount = input.promo ? calculateDiscount(input.promo, fareSubtotal, input.market.roundingUnit) : 0;
  return { fareLines, fareSubtotal, discount, total: fareSubtotal - discount };
}

/** The platform funds promos, so the earning comes from the subtotal. The commission rounds down. */
export function calculateDriverEarning(
  fareSubtotal: number,
  { commissionPercent, roundingUnit }: Pick<Market, 'commissionPercent' | 'roundingUnit'>,
): number {
  return fareSubtotal - floorToMultiple((fareSubtotal * commissionPercent) / 100, roundingUnit);
}

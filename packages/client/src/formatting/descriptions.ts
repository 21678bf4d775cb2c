import type { Fare, FareLine, LocalizedText, Stop } from '@oriole/domain';
import type { TFunction } from 'i18next';
import type { Formatters } from './formatters';

/** One row of a price breakdown, ready to show. The total is not a row: each screen places it. */
export interface FareRow {
  kind: 'line' | 'subtotal' | 'discount';
  label: string;
  value: string;
}

export interface DescribedFare extends Fare {
  vehicleName: LocalizedText;
  promoCode: string | null;
}

function getFareLineLabel(line: FareLine, vehicleName: string, t: TFunction, { formatAmount }: Formatters): string {
  switch (line.kind) {
    case 'base':
      return t('catalog.fare.base', { vehicle: vehicleName });
    case 'add_on':
      return t(`catalog.addOns.${line.addOnId}`);
    default:
      return t(`catalog.fare.${line.kind}`, { count: line.quantity, unitPrice: formatAmount(line.unitPrice) });
  }
}

export function listFareRows(fare: DescribedFare, t: TFunction, formatters: Formatters): FareRow[] {
  const { formatAmount, localize } = formatters;
  const lineRows = fare.fareLines.map((line): FareRow => ({
    kind: 'line',
    label: getFareLineLabel(line, localize(fare.vehicleName), t, formatters),
    value: line.kind === 'add_on' && line.isIncluded ? t('catalog.fare.included') : formatAmount(line.amount),
  }));
  if (fare.discount === 0) {
    return lineRows;
  }
  return [
    ...lineRows,
    { kind: 'subtotal', label: t('catalog.fare.subtotal'), value: formatAmount(fare.fareSubtotal) },
    { kind: 'discount', label: t('catalog.fare.promo', { code: fare.promoCode }), value: formatAmount(-fare.discount) },
  ];
}

/** `Pickup`, `Drop-off 2` or `Return to sender`. */
export function getStopLabel({ kind, seq }: Pick<Stop, 'kind' | 'seq'>, t: TFunction): string {
  return t(`catalog.stopKinds.${kind}`, { number: seq });
}

/** Joins the parts that have text with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

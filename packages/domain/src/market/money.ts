import type { Refusal } from '../common/errors';
import type { Market } from './market';

const MINOR_UNITS_PER_UNIT = 100;

export type CurrencyFormat = Pick<Market, 'currencySymbol' | 'roundingUnit'>;

export function floorToMultiple(amount: number, roundingUnit: number): number {
  return Math.floor(amount / roundingUnit) * roundingUnit;
}

function isRoundedAmount(amount: number, roundingUnit: number): boolean {
  return amount % roundingUnit === 0;
}

export function findRoundingRefusal(amount: number, { roundingUnit }: Pick<Market, 'roundingUnit'>): Refusal | null {
  if (isRoundedAmount(amount, roundingUnit)) {
    return null;
  }
  return {
    code: 'amount_not_rounded',
    message: `amount must be a multiple of ${roundingUnit}, received ${amount}`,
    details: { limit: roundingUnit },
  };
}

export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

function getFractionDigits(roundingUnit: number): number {
  return isRoundedAmount(roundingUnit, MINOR_UNITS_PER_UNIT) ? 0 : 2;
}

/** `123450` becomes `S$1,234.50`; a market that rounds to whole units shows no decimals. */
export function formatMoney(amount: number, { currencySymbol, roundingUnit }: CurrencyFormat): string {
  const digits = formatAmountInput(Math.abs(amount), roundingUnit).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
  return `${amount < 0 ? '−' : ''}${currencySymbol}${digits}`;
}

/** The amount as it stands in an input field or a CSV cell: no symbol and no grouping. */
export function formatAmountInput(amount: number, roundingUnit: number): string {
  return (amount / MINOR_UNITS_PER_UNIT).toFixed(getFractionDigits(roundingUnit));
}

const GROUPED_AMOUNT_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d{0,2})?$/;
// A comma before one or two digits is the decimal separator of some keypads; it cannot be grouping.
const PLAIN_AMOUNT_PATTERN = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;

/**
 * Parses a typed amount, such as `S$1,234.50` or `１２`, into minor units.
 * Returns null for anything else, another currency's symbol and negative amounts included.
 */
export function parseAmount(text: string, market: Pick<Market, 'currency' | 'currencySymbol'>): number | null {
  const digits = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(market.currency, '')
    .replace(market.currencySymbol.toUpperCase(), '')
    .replace(/^\s*\$|元\s*$/g, '')
    .trim();
  if (GROUPED_AMOUNT_PATTERN.test(digits)) {
    return Math.round(Number(digits.replaceAll(',', '')) * MINOR_UNITS_PER_UNIT);
  }
  if (PLAIN_AMOUNT_PATTERN.test(digits)) {
    return Math.round(Number(digits.replace(',', '.')) * MINOR_UNITS_PER_UNIT);
  }
  return null;
}

import { useErrorMessage } from '@oriole/client/formatting';
import { amountSchema, findRoundingRefusal, parseAmount, requiredNoteSchema } from '@oriole/domain';
import { z } from 'zod';
import { useStaffTranslate } from '../locales';
import { useScopedMarket } from './MarketScope';
import { parseNumber } from './numberInput';

type NumberField = z.ZodType<number, string>;

/** Schemas that turn typed text into values, with translated error messages. */
export interface FieldSchemas {
  /** Minor units within `limits`, and a multiple of the market's rounding unit. */
  createAmountField: (limits?: z.ZodNumber) => NumberField;
  /** A whole number within `limits`. */
  createIntegerField: (limits: z.ZodNumber) => NumberField;
  reasonField: z.ZodType<string, string>;
}

function createNumberField(
  parse: (text: string) => number | null,
  findError: (value: number | null) => string | null,
): NumberField {
  return z.string().transform((text, context) => {
    const value = parse(text);
    const message = findError(value);
    if (message) {
      context.addIssue({ code: 'custom', message });
    }
    return value ?? z.NEVER;
  });
}

export function useFieldSchemas(): FieldSchemas {
  const t = useStaffTranslate();
  const { market, formatters } = useScopedMarket();
  const getErrorMessage = useErrorMessage(market);

  function findAmountError(amount: number | null, limits: z.ZodNumber): string | null {
    if (amount === null) {
      return t('staff:fields.amount');
    }
    if (amount < (limits.minValue ?? 0)) {
      return t('staff:fields.positiveAmount');
    }
    if (!limits.safeParse(amount).success) {
      return t('errors.amount_out_of_range', { limit: formatters.formatAmount(limits.maxValue ?? 0) });
    }
    const refusal = findRoundingRefusal(amount, market);
    return refusal && getErrorMessage(refusal);
  }

  function findIntegerError(value: number | null, limits: z.ZodNumber): string | null {
    const range = { min: limits.minValue, max: limits.maxValue?.toLocaleString('en') };
    return limits.safeParse(value).success ? null : t('staff:fields.integer', range);
  }

  return {
    createAmountField: (limits = amountSchema) =>
      createNumberField(
        (text) => parseAmount(text, market),
        (amount) => findAmountError(amount, limits),
      ),
    createIntegerField: (limits) => createNumberField(parseNumber, (value) => findIntegerError(value, limits)),
    reasonField: z.string().refine((text) => requiredNoteSchema.safeParse(text).success, t('staff:fields.reason')),
  };
}

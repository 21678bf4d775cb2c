import { zodResolver } from '@hookform/resolvers/zod';
import { useClient } from '@oriole/client/core';
import {
  DAY_MS,
  epochMsSchema,
  formatAmountInput,
  positiveAmountSchema,
  promoCodeSchema,
  promoSettingsSchema,
  type EpochMs,
  type Market,
  type Promo,
} from '@oriole/domain';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useStaffTranslate } from '../locales';
import { useScopedMarket } from '../shared/MarketScope';
import { useFieldSchemas } from '../shared/useFieldSchemas';

const DEFAULT_VALIDITY_MS = 30 * DAY_MS;

interface PromoFields extends Record<'code' | 'usesLeft' | 'perUserLimit', string> {
  discount: ({ kind: 'percent' } | { kind: 'amount' }) & Record<'percentOff' | 'maxDiscount' | 'amountOff', string>;
  validFrom: EpochMs | null;
  validTo: EpochMs | null;
}

function createFields(promo: Promo | null, { roundingUnit }: Market, now: EpochMs): PromoFields {
  const formatAmount = (amount?: number | null): string => (amount ? formatAmountInput(amount, roundingUnit) : '');
  return {
    code: promo?.code ?? '',
    discount: {
      kind: promo?.amountOff ? 'amount' : 'percent',
      percentOff: String(promo?.percentOff ?? ''),
      maxDiscount: formatAmount(promo?.maxDiscount),
      amountOff: formatAmount(promo?.amountOff),
    },
    validFrom: promo?.validFrom ?? now,
    validTo: promo?.validTo ?? now + DEFAULT_VALIDITY_MS,
    usesLeft: String(promo?.usesLeft ?? ''),
    perUserLimit: String(promo?.perUserLimit ?? 1),
  };
}

/** `promo` is null for a new code. */
export function usePromoSettingsForm(
  promo: Promo | null,
): UseFormReturn<PromoFields, unknown, Omit<Promo, 'useCount' | 'marketId'>> {
  const t = useStaffTranslate();
  const { connection } = useClient();
  const { market } = useScopedMarket();
  const { createAmountField, createIntegerField } = useFieldSchemas();
  const [defaultValues] = useState(() => createFields(promo, market, connection.getServerTime()));
  const { shape } = promoSettingsSchema;
  const amountField = createAmountField(positiveAmountSchema);
  const timeField = z.number().nullable().pipe(epochMsSchema);

  // The fields of the kind that is not selected keep their text, and are not validated.
  const discountFields = z.object({ percentOff: z.string(), maxDiscount: z.string(), amountOff: z.string() });
  const percentSchema = discountFields.extend({
    kind: z.literal('percent'),
    percentOff: createIntegerField(shape.percentOff.unwrap()),
    maxDiscount: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(amountField.nullable()),
  });
  const discountSchema = z.discriminatedUnion('kind', [
    percentSchema,
    discountFields.extend({ kind: z.literal('amount'), amountOff: amountField }),
  ]);
  const schema = z
    .object({
      code: promoCodeSchema,
      discount: discountSchema,
      validFrom: timeField,
      validTo: timeField,
      usesLeft: createIntegerField(shape.usesLeft),
      perUserLimit: createIntegerField(shape.perUserLimit),
    })
    .refine(({ validFrom, validTo }) => validFrom < validTo, {
      path: ['validTo'],
      error: t('staff:promos.invalidPeriod'),
    })
    .transform(({ discount, ...settings }) =>
      discount.kind === 'percent'
        ? { ...settings, percentOff: discount.percentOff, maxDiscount: discount.maxDiscount, amountOff: null }
        : { ...settings, percentOff: null, maxDiscount: null, amountOff: discount.amountOff },
    );

  return useForm({
    defaultValues,
    resolver: zodResolver(schema, {
      error: ({ path }) => t(path?.[0] === 'code' ? 'staff:promos.codeHint' : 'staff:promos.invalidTime'),
    }),
  });
}

import {
  formatInternationalPhone,
  formatNationalPhone,
  getPhoneCountry,
  normalizePhone,
  SAVED_ADDRESS_LABEL_LIMIT,
  TEXT_LIMITS,
  type CountryCode,
  type Market,
  type Place,
  type StopAddress,
} from '@oriole/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useErrorMessage } from '../formatting';
import { findCodAmountError, type AmountContext } from './bookingIssues';

export interface StopFormValues {
  unit: string;
  contactName: string;
  /** Applies when `contactPhone` has no calling code of its own. */
  countryCode: CountryCode;
  contactPhone: string;
  note: string;
  codAmountText: string;
  /** Whether to add the stop to the saved addresses, under `label`. */
  isSaved: boolean;
  label: string;
}

/** The values, trimmed, with `contactPhone` in E.164 form. */
export type StopFormOutput = StopFormValues;
export type StopFormSchema = z.ZodType<StopFormOutput, StopFormValues>;

export function createStopFormSchema(context: AmountContext): StopFormSchema {
  const { t } = context;
  const createTextSchema = (limit: number): z.ZodString =>
    z.string().trim().max(limit, t('booking.issues.textTooLong', { limit }));

  return z
    .object({
      unit: createTextSchema(TEXT_LIMITS.unit),
      contactName: createTextSchema(TEXT_LIMITS.name).min(1, t('booking.issues.contactNameMissing')),
      countryCode: z.custom<CountryCode>(),
      contactPhone: z.string(),
      note: createTextSchema(TEXT_LIMITS.note),
      codAmountText: z.string().trim(),
      isSaved: z.boolean(),
      label: createTextSchema(SAVED_ADDRESS_LABEL_LIMIT),
    })
    .superRefine(({ contactPhone, countryCode, codAmountText }, refinement) => {
      if (normalizePhone(contactPhone, countryCode) === null) {
        refinement.addIssue({ code: 'custom', path: ['contactPhone'], message: t('errors.invalid_phone') });
      }
      const codAmountError = findCodAmountError(codAmountText, context);
      if (codAmountError) {
        refinement.addIssue({ code: 'custom', path: ['codAmountText'], message: codAmountError });
      }
    })
    .transform((values) => ({
      ...values,
      contactPhone: normalizePhone(values.contactPhone, values.countryCode) ?? '',
    }));
}

export function useStopFormSchema(market: Market): StopFormSchema {
  const { t } = useTranslation();
  return createStopFormSchema({ market, t, describeError: useErrorMessage(market) });
}

/** `initial.contactPhone` is in E.164 form. A foreign number keeps its calling code. */
export function createStopFormValues(market: Market, initial: Partial<StopFormValues> = {}): StopFormValues {
  const { unit = '', contactName = '', contactPhone = '', note = '', codAmountText = '', label = '' } = initial;
  const isLocalPhone = getPhoneCountry(contactPhone) === market.countryCode;
  return {
    unit,
    contactName,
    countryCode: market.countryCode,
    contactPhone: isLocalPhone ? formatNationalPhone(contactPhone) : formatInternationalPhone(contactPhone),
    note,
    codAmountText,
    isSaved: false,
    label,
  };
}

export function toStopAddress({ lat, lng, title, subtitle }: Place, output: StopFormOutput): StopAddress {
  const { unit, contactName, contactPhone, note } = output;
  return { lat, lng, title, address: subtitle, unit, contactName, contactPhone, note };
}

import { parsePhoneNumberFromString, type CountryCode, type PhoneNumber } from 'libphonenumber-js/max';
import { z } from 'zod';

export type { CountryCode };

export const e164PhoneSchema = z.e164();

function parseValidPhone(text: string, defaultCountry?: CountryCode): PhoneNumber | null {
  const phone = parsePhoneNumberFromString(text.normalize('NFKC'), defaultCountry);
  return phone?.isValid() ? phone : null;
}

/** Returns the E.164 form of a typed number, or null when it is not a valid number. */
export function normalizePhone(text: string, defaultCountry?: CountryCode): string | null {
  return parseValidPhone(text, defaultCountry)?.number ?? null;
}

export function isMobilePhone(e164Phone: string): boolean {
  const type = parseValidPhone(e164Phone)?.getType();
  return type === 'MOBILE' || type === 'FIXED_LINE_OR_MOBILE';
}

export function getPhoneCountry(e164Phone: string): CountryCode | null {
  return parseValidPhone(e164Phone)?.country ?? null;
}

/** `+6591234567` becomes `+65 9123 4567`. Text that is not a valid number is returned unchanged. */
export function formatInternationalPhone(e164Phone: string): string {
  return parseValidPhone(e164Phone)?.formatInternational() ?? e164Phone;
}

/** `+886912345678` becomes `0912 345 678`. Text that is not a valid number is returned unchanged. */
export function formatNationalPhone(e164Phone: string): string {
  return parseValidPhone(e164Phone)?.formatNational() ?? e164Phone;
}

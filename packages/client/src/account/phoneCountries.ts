import { LAUNCH_MARKETS, type CountryCode, type LocalizedText } from '@oriole/domain';

export interface PhoneCountry {
  countryCode: CountryCode;
  callingCode: string;
  /** The name of the country's first market. */
  name: LocalizedText;
}

export const DEFAULT_PHONE_COUNTRY: CountryCode = 'SG';

/** Bundled, because the markets in Firestore are readable only after sign-in. */
export const PHONE_COUNTRIES: readonly PhoneCountry[] = LAUNCH_MARKETS.filter(
  (market) => LAUNCH_MARKETS.find(({ countryCode }) => countryCode === market.countryCode) === market,
).map(({ countryCode, callingCode, name }) => ({ countryCode, callingCode, name }));

/** The supported country of an ISO 3166 region code, such as the device's, or else the default. */
export function resolvePhoneCountry(regionCode: string | null | undefined): CountryCode {
  return PHONE_COUNTRIES.find(({ countryCode }) => countryCode === regionCode)?.countryCode ?? DEFAULT_PHONE_COUNTRY;
}

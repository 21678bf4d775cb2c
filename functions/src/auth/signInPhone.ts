import { DomainError, isMobilePhone, LAUNCH_MARKETS, normalizePhone, type Market } from '@oriole/domain';

type MarketCallingCode = Pick<Market, 'id' | 'callingCode'>;

function hasCallingCode(phone: string, { callingCode }: MarketCallingCode): boolean {
  // No calling code is a prefix of another.
  return phone.startsWith(`+${callingCode}`);
}

/** Returns the E.164 form of a typed number. */
export function parseSignInPhone(typedPhone: string): string {
  const phone = normalizePhone(typedPhone);
  if (phone === null) {
    throw new DomainError('invalid_phone', 'phone must be a valid number with its calling code');
  }
  return phone;
}

/** Landlines cannot receive the code, and foreign numbers are the usual means of SMS toll fraud. */
export function throwIfUnsupportedPhone(phone: string, publishedMarkets: MarketCallingCode[]): void {
  const isInMarket = [...LAUNCH_MARKETS, ...publishedMarkets].some((market) => hasCallingCode(phone, market));
  if (!isInMarket || !isMobilePhone(phone)) {
    throw new DomainError('unsupported_phone', 'phone must be a mobile number with the calling code of a market');
  }
}

/** A market with the number's calling code if one is published. Launch markets go before later ones. */
export function selectFirstMarketId(phone: string, publishedMarkets: MarketCallingCode[]): string {
  const launchMarkets = LAUNCH_MARKETS.filter(({ id }) => publishedMarkets.some((market) => market.id === id));
  const markets = [...launchMarkets, ...publishedMarkets];
  const market = markets.find((candidate) => hasCallingCode(phone, candidate)) ?? markets[0];
  if (!market) {
    throw new DomainError('market_unavailable', 'no market is published');
  }
  return market.id;
}

import { DAY_MS, floorToMultiple, type Market, type MarketCatalog, type MarketDefinition } from '@oriole/domain';
import { TEST_LOGINS, type TestLogin } from '../testLogins';
import { createDriver } from './drivers';
import { seedMarket } from './markets';
import { seedPromo } from './promos';
import { createCustomer, createStaff, fundWallet } from './users';

export const SEEDED_PROMO_CODES = { percentage: 'SAVE20', amount: 'WELCOME', expired: 'EXPIRED' };

/** Amounts scale with the market's smallest top-up preset, so that they suit its currency. */
function scaleAmount({ topUpPresets, minTopUp, roundingUnit }: Market, factor: number): number {
  return floorToMultiple((topUpPresets[0] ?? minTopUp) * factor, roundingUnit);
}

async function seedPromos(market: Market): Promise<void> {
  const common = { marketId: market.id, maxDiscount: scaleAmount(market, 0.1) };
  const welcomeTerms = { percentOff: null, amountOff: scaleAmount(market, 0.25), maxDiscount: null, perUserLimit: 1 };
  const pastWindow = { validFrom: Date.now() - 60 * DAY_MS, validTo: Date.now() - 30 * DAY_MS };
  await seedPromo({ ...common, code: SEEDED_PROMO_CODES.percentage });
  await seedPromo({ ...common, ...welcomeTerms, code: SEEDED_PROMO_CODES.amount });
  await seedPromo({ ...common, ...pastWindow, code: SEEDED_PROMO_CODES.expired });
}

async function seedTestLogin({ role, phone, name }: TestLogin, markets: Market[]): Promise<void> {
  const options = { phone, name, marketId: markets[0]?.id };
  if (role === 'staff') {
    await createStaff(options);
  } else if (role === 'driver') {
    await createDriver(options);
  } else {
    const { id } = await createCustomer(options);
    for (const market of new Map(markets.map((market) => [market.currency, market])).values()) {
      await fundWallet({ id, marketId: market.id }, scaleAmount(market, 10));
    }
  }
}

/** Publishes the markets with their promos, and creates the test logins in the first of them. */
export async function seedDevData(definitions: MarketDefinition[]): Promise<MarketCatalog[]> {
  // One at a time: run concurrently, these transactions sometimes fail on the emulator.
  const catalogs: MarketCatalog[] = [];
  for (const definition of definitions) {
    catalogs.push(await seedMarket(definition));
  }
  const markets = catalogs.map(({ market }) => market);
  await Promise.all(markets.map(seedPromos));
  await Promise.all(TEST_LOGINS.map((login) => seedTestLogin(login, markets)));
  return catalogs;
}

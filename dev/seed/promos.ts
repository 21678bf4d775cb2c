import { DAY_MS, getPromoId, type Promo } from '@oriole/domain';
import { getAdminContext } from '../stack/adminContext';
import { SAMPLE_MARKET } from './markets';

/** By default `SAVE20` in the sample market: 20% off, capped at 200, valid now. */
export async function seedPromo(overrides: Partial<Promo> = {}): Promise<Promo> {
  const { collections, clock } = getAdminContext();
  const promo: Promo = {
    code: 'SAVE20',
    marketId: SAMPLE_MARKET.id,
    percentOff: 20,
    amountOff: null,
    maxDiscount: 200,
    validFrom: clock.now() - DAY_MS,
    validTo: clock.now() + 90 * DAY_MS,
    usesLeft: 1000,
    perUserLimit: 10,
    useCount: 0,
    ...overrides,
  };
  await collections.promos.doc(getPromoId(promo.marketId, promo.code)).set(promo);
  return promo;
}
